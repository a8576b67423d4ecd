import type { FileSystem } from '@/services/fileSystem'
import { AppError } from '@/types/appError'

/** A file with a size and a hash but no content, for models of several gigabytes. */
export interface SparseFile {
  sizeBytes: number
  sha256: string
}

export type FileSystemEntry = 'directory' | Uint8Array | SparseFile

export interface MemoryFileSystem extends FileSystem {
  /** Every file and directory by path. */
  entries: Map<string, FileSystemEntry>
  /** A write larger than this rejects with `storageFull`. */
  freeBytes: number
  writeSparseFile(path: string, file: SparseFile): Promise<void>
}

/** Like iOS, it rejects a write into a missing directory and a move onto an existing path. */
export function createMemoryFileSystem(
  entries = new Map<string, FileSystemEntry>()
): MemoryFileSystem {
  function getFile(path: string): Uint8Array | SparseFile {
    const entry = entries.get(path)
    if (entry === undefined || entry === 'directory') {
      throw new AppError('storageFailed', `No file at ${path}`)
    }
    return entry
  }

  function setFile(
    path: string,
    file: Uint8Array | SparseFile,
    addedBytes: number
  ): void {
    const parentPath = getParentPath(path)
    if (parentPath !== '' && entries.get(parentPath) !== 'directory') {
      throw new AppError('storageFailed', `No directory at ${parentPath}`)
    }
    if (addedBytes > fileSystem.freeBytes) {
      throw new AppError('storageFull', `No space for ${path}`)
    }
    entries.set(path, file)
  }

  function listTree(path: string): [string, FileSystemEntry][] {
    const entry = entries.get(path)
    if (entry !== 'directory') return entry === undefined ? [] : [[path, entry]]
    return [...entries].filter(([entryPath]) =>
      `${entryPath}/`.startsWith(`${path}/`)
    )
  }

  const fileSystem: MemoryFileSystem = {
    entries,
    freeBytes: 41e9,
    getFreeBytes: async () => fileSystem.freeBytes,
    writeFile: async (path, bytes) =>
      setFile(path, bytes.slice(), bytes.length),
    writeSparseFile: async (path, file) => setFile(path, file, file.sizeBytes),
    getFileSize: async (path) =>
      entries.has(path) ? getSize(getFile(path)) : null,
    // This file system has no temporary directory.
    removeTemporaryFiles: async () => {},

    async makeDirectory(path) {
      for (
        let current = path;
        current !== '';
        current = getParentPath(current)
      ) {
        entries.set(current, 'directory')
      }
    },

    async listDirectory(path) {
      const prefix = path === '' ? '' : `${path}/`
      return [...entries.keys()]
        .filter((entryPath) => entryPath.startsWith(prefix))
        .map((entryPath) => entryPath.slice(prefix.length))
        .filter((name) => !name.includes('/'))
    },

    async readFile(path) {
      const file = getFile(path)
      if (file instanceof Uint8Array) return file.slice()
      throw new AppError(
        'storageFailed',
        `The sparse file ${path} has no content`
      )
    },

    async appendFile(sourcePath, destinationPath) {
      const tail = getFile(sourcePath)
      const head = entries.has(destinationPath)
        ? getFile(destinationPath)
        : new Uint8Array()
      setFile(destinationPath, concatenateFiles(head, tail), getSize(tail))
    },

    async move(sourcePath, destinationPath) {
      if (!entries.has(sourcePath) || entries.has(destinationPath)) {
        throw new AppError(
          'storageFailed',
          `Cannot move ${sourcePath} to ${destinationPath}`
        )
      }
      for (const [path, entry] of listTree(sourcePath)) {
        entries.delete(path)
        entries.set(destinationPath + path.slice(sourcePath.length), entry)
      }
    },

    async remove(path) {
      listTree(path).forEach(([entryPath]) => entries.delete(entryPath))
    },

    async hashFile(path) {
      const file = getFile(path)
      if (!(file instanceof Uint8Array)) return file.sha256
      const digest = new Uint8Array(
        await crypto.subtle.digest('SHA-256', file.slice())
      )
      return Array.from(digest, (byte) =>
        byte.toString(16).padStart(2, '0')
      ).join('')
    },
  }
  return fileSystem
}

function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0))
}

function getSize(file: Uint8Array | SparseFile): number {
  return file instanceof Uint8Array ? file.length : file.sizeBytes
}

/** A result that has a sparse part is sparse, with the hash of its last sparse part. */
function concatenateFiles(
  head: Uint8Array | SparseFile,
  tail: Uint8Array | SparseFile
): Uint8Array | SparseFile {
  const sizeBytes = getSize(head) + getSize(tail)
  if (!(tail instanceof Uint8Array)) return { ...tail, sizeBytes }
  if (!(head instanceof Uint8Array)) return { ...head, sizeBytes }

  const bytes = new Uint8Array(sizeBytes)
  bytes.set(head)
  bytes.set(tail, head.length)
  return bytes
}
