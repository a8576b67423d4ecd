import type { Codec } from '@/services/cipher'
import type { FileSystem } from '@/services/fileSystem'
import { AppError } from '@/types/appError'
import { callNative, toAppError } from '../nativeError'
import { removeIfPresent, type FileLibrary } from './fileLibrary'
import type { PathResolver } from './paths'
import { removeTemporaryFiles } from './temporaryFiles'

/**
 * The libraries report a full disk as a missing file, or not at all. A write that
 * fails with less than this free is reported as `storageFull`.
 */
const FULL_STORAGE_THRESHOLD_BYTES = 64 * 1024 * 1024

interface FileSystemLibraries {
  files: FileLibrary
  codec: Codec
  resolvePath: PathResolver
  /** Streams `sourcePath` onto `destinationPath`; iOS ignores write errors. */
  appendFile(destinationPath: string, sourcePath: string): Promise<unknown>
  /** On iOS it includes purgeable space. Resolves 0 on failure there, and -1 on Android. */
  getFreeDiskStorage(): Promise<number>
  isAndroid: boolean
}

export function createFileSystem(libraries: FileSystemLibraries): FileSystem {
  const { files, codec, resolvePath, isAndroid } = libraries
  let isDataDirectoryPrepared = false

  /** Restoring a device can drop the backup exclusion, so each launch sets it. */
  async function prepareDataDirectory(): Promise<void> {
    if (isDataDirectoryPrepared) return
    await files.mkdir(resolvePath(''), { NSURLIsExcludedFromBackupKey: true })
    isDataDirectoryPrepared = true
  }

  function runRead<Result>(
    operationName: string,
    operation: () => Promise<Result>
  ): Promise<Result> {
    return callNative('storageFailed', operationName, () =>
      prepareDataDirectory().then(operation)
    )
  }

  async function runWrite(
    operationName: string,
    operation: () => Promise<void>
  ): Promise<void> {
    try {
      await prepareDataDirectory()
      await operation()
    } catch (error) {
      const isFull = (await getUnusedBytes()) < FULL_STORAGE_THRESHOLD_BYTES
      const code = isFull ? 'storageFull' : 'storageFailed'
      throw toAppError(error, code, operationName)
    }
  }

  /** On Android one source counts reserved blocks and the other the root partition. */
  function getUnusedBytes(): Promise<number> {
    return callNative('storageFailed', 'getUnusedBytes', async () => {
      const { freeSpace } = await files.getFSInfo()
      if (!isAndroid) return freeSpace
      const availableBytes = await libraries.getFreeDiskStorage()
      return availableBytes < 0
        ? freeSpace
        : Math.min(freeSpace, availableBytes)
    })
  }

  /** iOS fills the disk with caches that it purges on demand, and shows that space as free. */
  function getFreeBytes(): Promise<number> {
    return callNative('storageFailed', 'getFreeBytes', async () => {
      const unusedBytes = await getUnusedBytes()
      if (isAndroid) return unusedBytes
      return Math.max(unusedBytes, await libraries.getFreeDiskStorage())
    })
  }

  async function getFileSize(path: string): Promise<number | null> {
    if (!(await files.exists(resolvePath(path)))) return null
    return (await files.stat(resolvePath(path))).size
  }

  async function appendFile(
    source: string,
    destination: string
  ): Promise<void> {
    const { size } = await files.stat(resolvePath(source))
    const expectedSize = ((await getFileSize(destination)) ?? 0) + size
    await libraries.appendFile(resolvePath(destination), resolvePath(source))
    if ((await getFileSize(destination)) !== expectedSize) {
      throw new Error(`${destination} did not reach ${expectedSize} bytes`)
    }
  }

  async function move(source: string, destination: string): Promise<void> {
    // Android would overwrite the destination.
    if (await files.exists(resolvePath(destination))) {
      throw new AppError('storageFailed', `${destination} already exists`)
    }
    await files.moveFile(resolvePath(source), resolvePath(destination))
  }

  async function listDirectory(path: string): Promise<string[]> {
    const isPresent = await files.exists(resolvePath(path))
    return isPresent ? files.readdir(resolvePath(path)) : []
  }

  return {
    makeDirectory: (path) =>
      runWrite('makeDirectory', () => files.mkdir(resolvePath(path))),
    listDirectory: (path) =>
      runRead('listDirectory', () => listDirectory(path)),
    readFile: (path) =>
      runRead('readFile', async () =>
        codec.decodeBase64(await files.readFile(resolvePath(path), 'base64'))
      ),
    writeFile: (path, bytes) =>
      runWrite('writeFile', () =>
        files.writeFile(resolvePath(path), codec.encodeBase64(bytes), 'base64')
      ),
    appendFile: (source, destination) =>
      runWrite('appendFile', () => appendFile(source, destination)),
    move: (source, destination) =>
      runWrite('move', () => move(source, destination)),
    remove: (path) =>
      runRead('remove', () => removeIfPresent(files, resolvePath(path))),
    getFileSize: (path) => runRead('getFileSize', () => getFileSize(path)),
    hashFile: (path) =>
      runRead('hashFile', () => files.hash(resolvePath(path), 'sha256')),
    getFreeBytes,
    removeTemporaryFiles: () =>
      runRead('removeTemporaryFiles', () => removeTemporaryFiles(files)),
  }
}
