import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { onTestFinished } from 'vitest'
import type { FileLibrary } from '@/native/files/fileLibrary'

/**
 * Copies @dr.pogodin/react-native-fs over a temporary directory, with the worse of
 * the two platforms: `moveFile` overwrites, `unlink` and `readdir` reject for a
 * missing path, and a full disk is reported as `ENOENT`.
 */
export function createFakeFileLibrary() {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'shinroku native '))
  onTestFinished(() => fs.rmSync(root, { recursive: true }))
  const state = { freeBytes: 10 ** 10, excludedDirectories: [] as string[] }
  const getEncoding = (encoding: unknown) =>
    encoding === 'base64' ? 'base64' : 'utf8'

  const files: FileLibrary = {
    CachesDirectoryPath: path.join(root, 'Caches'),
    TemporaryDirectoryPath: path.join(root, 'tmp'),
    exists: async (filePath) => fs.existsSync(filePath),
    getFSInfo: async () => ({ freeSpace: state.freeBytes }),
    hash: async (filePath, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
    async mkdir(directory, options) {
      fs.mkdirSync(directory, { recursive: true })
      if (options?.NSURLIsExcludedFromBackupKey) {
        state.excludedDirectories.push(directory)
      }
    },
    moveFile: async (source, destination) => fs.renameSync(source, destination),
    readFile: async (filePath, encoding) =>
      fs.readFileSync(filePath, getEncoding(encoding)),
    readdir: async (directory) => fs.readdirSync(directory),
    stat: async (filePath) => fs.statSync(filePath),
    unlink: async (filePath) => fs.rmSync(filePath, { recursive: true }),
    async writeFile(filePath, content, encoding) {
      if (state.freeBytes === 0) {
        throw Object.assign(new Error('no such file'), { code: 'ENOENT' })
      }
      fs.writeFileSync(filePath, content, getEncoding(encoding))
    },
  }
  fs.mkdirSync(files.CachesDirectoryPath)
  fs.mkdirSync(files.TemporaryDirectoryPath)
  return { root, files, state }
}
