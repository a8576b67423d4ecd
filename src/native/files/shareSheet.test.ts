import fs from 'node:fs'
import { fileURLToPath } from 'node:url'
import { expect, it } from 'vitest'
import { createFakeFileLibrary } from '../../../test/native/fakeFileLibrary'
import { createShareSheet } from './shareSheet'

function setUp(options: { success: boolean; isAndroid: boolean }) {
  const { files } = createFakeFileLibrary()
  const sharedTexts: string[] = []
  const shareSheet = createShareSheet({
    files,
    isFileReadAfterResolving: options.isAndroid,
    share: {
      async open({ url = '', failOnCancel = true }) {
        if (!options.success && failOnCancel) throw new Error('Did not share')
        sharedTexts.push(fs.readFileSync(fileURLToPath(url), 'utf8'))
        return { success: options.success }
      },
    },
  })
  const listCache = () =>
    fs.readdirSync(files.CachesDirectoryPath, { recursive: true })
  return { shareSheet, sharedTexts, listCache }
}

it('shares the text and then removes the file', async () => {
  const { shareSheet, sharedTexts, listCache } = setUp({
    success: true,
    isAndroid: false,
  })

  expect(await shareSheet.shareJsonFile('a.json', '["咳"]')).toBe('shared')

  expect(sharedTexts).toEqual(['["咳"]'])
  expect(listCache()).toEqual([])
})

it('removes the file after a cancelled share', async () => {
  const { shareSheet, listCache } = setUp({ success: false, isAndroid: true })

  expect(await shareSheet.shareJsonFile('a.json', '[]')).toBe('cancelled')

  expect(listCache()).toEqual([])
})

it('keeps only the newest file for an Android target to read', async () => {
  const { shareSheet, listCache } = setUp({ success: true, isAndroid: true })

  await shareSheet.shareJsonFile('a.json', '[]')
  await shareSheet.shareJsonFile('b.json', '[]')

  expect(listCache()).toEqual(['export', 'export/b.json'])
})
