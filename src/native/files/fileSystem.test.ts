import fs from 'node:fs'
import { expect, it } from 'vitest'
import { webCodec } from '../../../dev/standIns/cipher'
import { createFakeFileLibrary } from '../../../test/native/fakeFileLibrary'
import { createFileSystem } from './fileSystem'
import { createPathResolver } from './paths'

const BYTES = Uint8Array.of(0, 255, 128)

function setUp({ deviceInfoFreeBytes = 10 ** 11, isAndroid = false } = {}) {
  const { root, files, state } = createFakeFileLibrary()
  const fileSystem = createFileSystem({
    files,
    codec: webCodec,
    resolvePath: createPathResolver(`${root}/data`),
    // Like iOS, it resolves even when nothing could be written.
    async appendFile(destinationPath, sourcePath) {
      if (state.freeBytes === 0) return
      fs.appendFileSync(destinationPath, fs.readFileSync(sourcePath))
    },
    getFreeDiskStorage: async () => deviceInfoFreeBytes,
    isAndroid,
  })
  return { root, files, state, fileSystem }
}

it('creates the data directory and excludes it from backup on first use', async () => {
  const { root, state, fileSystem } = setUp()

  await fileSystem.getFileSize('settings')
  await fileSystem.listDirectory('')

  expect(state.excludedDirectories).toEqual([`${root}/data`])
})

it('reads back the bytes that it wrote', async () => {
  const { fileSystem } = setUp()
  await fileSystem.makeDirectory('notes/1')

  await fileSystem.writeFile('notes/1/audio', BYTES)

  expect(await fileSystem.readFile('notes/1/audio')).toEqual(BYTES)
})

it('treats an absent path as empty', async () => {
  const { fileSystem } = setUp()

  expect(await fileSystem.listDirectory('absent')).toEqual([])
  expect(await fileSystem.getFileSize('absent')).toBeNull()
  await expect(fileSystem.remove('absent')).resolves.toBeUndefined()
})

it('refuses to move onto an existing file, which Android would overwrite', async () => {
  const { fileSystem } = setUp()
  await fileSystem.writeFile('new', Uint8Array.of(9))
  await fileSystem.writeFile('old', BYTES)

  await expect(fileSystem.move('new', 'old')).rejects.toMatchObject({
    code: 'storageFailed',
  })

  expect(await fileSystem.readFile('old')).toEqual(BYTES)
})

it('appends to a file that it creates first', async () => {
  const { fileSystem } = setUp()
  await fileSystem.writeFile('chunk', BYTES)

  await fileSystem.appendFile('chunk', 'model')
  await fileSystem.appendFile('chunk', 'model')

  expect(await fileSystem.getFileSize('model')).toBe(6)
})

it('reports a full disk that the libraries misreport or ignore', async () => {
  const { fileSystem, state } = setUp()
  await fileSystem.writeFile('chunk', BYTES)
  state.freeBytes = 0

  const results = await Promise.allSettled([
    fileSystem.writeFile('note', BYTES),
    fileSystem.appendFile('chunk', 'model'),
  ])

  const rejection = { reason: { code: 'storageFull' } }
  expect(results).toMatchObject([rejection, rejection])
})

it('does not blame a full disk when space is free', async () => {
  const { fileSystem } = setUp()

  await expect(fileSystem.writeFile('absent/a', BYTES)).rejects.toMatchObject({
    code: 'storageFailed',
  })
})

it.each([
  [5, 5],
  [10 ** 11, 10 ** 10],
  [-1, 10 ** 10],
])(
  'given %d from device-info, has %d free on Android',
  async (reported, expected) => {
    const { fileSystem } = setUp({
      deviceInfoFreeBytes: reported,
      isAndroid: true,
    })

    expect(await fileSystem.getFreeBytes()).toBe(expected)
  }
)

it.each([
  [10 ** 11, 10 ** 11],
  [0, 10 ** 10],
])(
  'given %d with purgeable space, has %d free on iOS',
  async (reported, expected) => {
    const { fileSystem } = setUp({ deviceInfoFreeBytes: reported })

    expect(await fileSystem.getFreeBytes()).toBe(expected)
  }
)

it('removes leftover photos, imports and exports, and no system cache', async () => {
  const { files, fileSystem } = setUp()
  const { CachesDirectoryPath: caches, TemporaryDirectoryPath: tmp } = files
  for (const directory of [
    `${tmp}/0F8FAD5B-D9CB-469F-A165-70867728950E.jpeg`,
    `${tmp}/app.shinroku-Inbox`,
    `${caches}/VisionCamera_42.jpg`,
    `${caches}/7c9e6679-7425-40de-944b-e07fc1f90ae7`,
    `${caches}/export`,
    `${caches}/http-cache`,
  ]) {
    fs.mkdirSync(directory)
  }

  await fileSystem.removeTemporaryFiles()

  expect(fs.readdirSync(tmp)).toEqual([])
  expect(fs.readdirSync(caches)).toEqual(['http-cache'])
})
