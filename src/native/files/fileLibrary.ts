import type * as ReactNativeFs from '@dr.pogodin/react-native-fs'

/** The part of `@dr.pogodin/react-native-fs` that the adapters use. */
export interface FileLibrary extends Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'readFile'
  | 'readdir'
  | 'unlink'
  | 'writeFile'
> {
  getFSInfo(): Promise<{ freeSpace: number }>
  hash(path: string, algorithm: 'sha256'): Promise<string>
  stat(path: string): Promise<{ size: number }>
}

/** `unlink` rejects when the path is absent. */
export async function removeIfPresent(
  files: FileLibrary,
  absolutePath: string
): Promise<void> {
  if (await files.exists(absolutePath)) await files.unlink(absolutePath)
}
