/**
 * Files of the app's private data directory, which no backup includes. Paths are
 * relative to it, with `/` separators. Methods reject with `storageFull` or
 * `storageFailed`.
 */
export interface FileSystem {
  /** Creates missing parents too; `''` is the data directory. */
  makeDirectory(path: string): Promise<void>
  /** Returns entry names, or none when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>
  readFile(path: string): Promise<Uint8Array>
  /** The parent directory must exist. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>
  /** Streams one file onto the end of another, which it creates if absent. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Renames a file or directory. Rejects when `destinationPath` exists. */
  move(sourcePath: string, destinationPath: string): Promise<void>
  /** Removes a file or a directory tree; an absent path is not an error. */
  remove(path: string): Promise<void>
  /** Resolves null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>
  /** Returns the SHA-256 in lower-case hexadecimal, without loading the file whole. */
  hashFile(path: string): Promise<string>
  getFreeBytes(): Promise<number>
  /** Removes photos, exports and imports left in the system's temporary directories. */
  removeTemporaryFiles(): Promise<void>
}

export interface ArchiveExtractor {
  /** Paths are relative to the data directory. */
  extractTarBz2(archivePath: string, outputDirectory: string): Promise<void>
}
