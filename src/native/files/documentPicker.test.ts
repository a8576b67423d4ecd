import fs from 'node:fs'
import { pathToFileURL } from 'node:url'
import { expect, it, vi } from 'vitest'
import { webCodec } from '../../../dev/standIns/cipher'
import { createFakeFileLibrary } from '../../../test/native/fakeFileLibrary'
import { createDocumentPicker } from './documentPicker'

function setUp(size: number | null) {
  const { files } = createFakeFileLibrary()
  const pickFile = vi.fn()
  pickFile.mockResolvedValue([{ uri: 'content://1', name: '../t.json', size }])
  const keepLocalCopy = vi.fn()
  keepLocalCopy.mockImplementation(async (options) => {
    const directory = fs.mkdtempSync(`${files.CachesDirectoryPath}/`)
    const path = `${directory}/${options.files[0].fileName}`
    fs.writeFileSync(path, '[1]')
    return [{ status: 'success', localUri: pathToFileURL(path).href }]
  })
  const libraries = { files, codec: webCodec, pickFile, keepLocalCopy }
  return {
    ...libraries,
    picker: createDocumentPicker(libraries),
    listCache: () => fs.readdirSync(files.CachesDirectoryPath),
  }
}

it('reads the picked file and leaves no copy', async () => {
  const { picker, listCache } = setUp(3)

  expect(await picker.pickJsonFile(10)).toEqual({
    status: 'picked',
    fileName: '../t.json',
    bytes: new TextEncoder().encode('[1]'),
  })
  expect(listCache()).toEqual([])
})

it('does not copy a file that is reported as too large', async () => {
  const { picker, keepLocalCopy } = setUp(11)

  expect(await picker.pickJsonFile(10)).toMatchObject({ status: 'tooLarge' })
  expect(keepLocalCopy).not.toHaveBeenCalled()
})

it('measures a file whose provider gives no size', async () => {
  const { picker, listCache } = setUp(null)

  expect(await picker.pickJsonFile(2)).toMatchObject({
    status: 'tooLarge',
    sizeBytes: 3,
  })
  expect(listCache()).toEqual([])
})

it('reports a dismissed picker, for which the library rejects', async () => {
  const { picker, pickFile } = setUp(3)
  pickFile.mockRejectedValue({ code: 'OPERATION_CANCELED' })

  expect(await picker.pickJsonFile(10)).toEqual({ status: 'cancelled' })
})

it('rejects a failed copy, for which the library resolves', async () => {
  const { picker, keepLocalCopy } = setUp(3)
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }])

  await expect(picker.pickJsonFile(10)).rejects.toMatchObject({
    code: 'storageFailed',
  })
})
