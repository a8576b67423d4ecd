import { existsSync } from 'node:fs'
import { mkdtemp, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { createNodeFileSystem } from './fileSystem'

async function setUp() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'shinroku-files-'))
  onTestFinished(() => rm(dataDirectory, { recursive: true }))
  return { dataDirectory, fileSystem: createNodeFileSystem(dataDirectory) }
}

it('refuses to move onto an existing file', async () => {
  const { fileSystem } = await setUp()
  await fileSystem.writeFile('source', Buffer.from('new'))
  await fileSystem.writeFile('destination', Buffer.from('old'))

  await expect(fileSystem.move('source', 'destination')).rejects.toMatchObject({
    code: 'storageFailed',
  })

  expect(await fileSystem.readFile('destination')).toEqual(Buffer.from('old'))
})

it('reports an absent path without failing', async () => {
  const { fileSystem } = await setUp()

  expect(await fileSystem.getFileSize('absent')).toBeNull()
  expect(await fileSystem.listDirectory('absent')).toEqual([])
  await expect(fileSystem.remove('absent')).resolves.toBeUndefined()
})

// Linux answers every write to this device with ENOSPC.
it.runIf(existsSync('/dev/full'))(
  'reports a full disk as storageFull',
  async () => {
    const { dataDirectory, fileSystem } = await setUp()
    await symlink('/dev/full', join(dataDirectory, 'full'))

    await expect(
      fileSystem.writeFile('full', Buffer.from('x'))
    ).rejects.toMatchObject({ code: 'storageFull' })
  }
)
