import { createHash } from 'node:crypto'
import { createReadStream, createWriteStream, existsSync } from 'node:fs'
import {
  mkdir,
  readFile,
  readdir,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import type { FileSystem } from '@/services/fileSystem'
import { AppError } from '@/types/appError'

/** Translates an error of `node:fs` into the codes of the `FileSystem` interface. */
function throwStorageError(error: NodeJS.ErrnoException): never {
  const code = error.code === 'ENOSPC' ? 'storageFull' : 'storageFailed'
  throw new AppError(code, error.message)
}

/** Returns a rejection handler that resolves `fallback` for a path that does not exist. */
function recoverMissing<Fallback>(
  fallback: Fallback
): (error: NodeJS.ErrnoException) => Fallback {
  return (error) =>
    error.code === 'ENOENT' ? fallback : throwStorageError(error)
}

export function createNodeFileSystem(dataDirectory: string): FileSystem {
  const resolvePath = (path: string): string => join(dataDirectory, path)

  return {
    async makeDirectory(path) {
      await mkdir(resolvePath(path), { recursive: true }).catch(
        throwStorageError
      )
    },
    listDirectory: (path) =>
      readdir(resolvePath(path)).catch(recoverMissing([])),
    readFile: (path) => readFile(resolvePath(path)).catch(throwStorageError),
    writeFile: (path, bytes) =>
      writeFile(resolvePath(path), bytes).catch(throwStorageError),
    appendFile: (sourcePath, destinationPath) =>
      pipeline(
        createReadStream(resolvePath(sourcePath)),
        createWriteStream(resolvePath(destinationPath), { flags: 'a' })
      ).catch(throwStorageError),
    async move(sourcePath, destinationPath) {
      // `rename` would overwrite, where iOS refuses.
      if (existsSync(resolvePath(destinationPath))) {
        throw new AppError('storageFailed', `${destinationPath} already exists`)
      }
      await rename(resolvePath(sourcePath), resolvePath(destinationPath)).catch(
        throwStorageError
      )
    },
    remove: (path) =>
      rm(resolvePath(path), { recursive: true, force: true }).catch(
        throwStorageError
      ),
    getFileSize: (path) =>
      stat(resolvePath(path)).then(({ size }) => size, recoverMissing(null)),
    async hashFile(path) {
      const hash = createHash('sha256')
      await pipeline(createReadStream(resolvePath(path)), hash).catch(
        throwStorageError
      )
      return hash.digest('hex')
    },
    getFreeBytes: () =>
      statfs(dataDirectory).then(
        ({ bavail, bsize }) => bavail * bsize,
        throwStorageError
      ),
    // Nothing in Node writes photos, exports or imports to a temporary directory.
    removeTemporaryFiles: async () => {},
  }
}
