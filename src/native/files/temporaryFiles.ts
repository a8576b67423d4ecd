import type { FileLibrary } from './fileLibrary'

/** Subdirectory of the caches directory that holds the file being shared. */
export const EXPORT_DIRECTORY_NAME = 'export'

const TEMPORARY_ENTRY_PATTERN = new RegExp(
  [
    // export
    `^${EXPORT_DIRECTORY_NAME}$`,
    // VisionCamera_123.jpg: a photo on Android
    '^VisionCamera_',
    // 0F8FAD5B-D9CB-469F-...: a photo or a tar file on iOS, or a picked file's directory
    '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-',
    // app.shinroku-Inbox: the iOS document picker's own copy
    '-Inbox$',
  ].join('|'),
  'i'
)

/** Leaves other entries, because the system keeps its own caches in both directories. */
export async function removeTemporaryFiles(files: FileLibrary): Promise<void> {
  const directories = new Set([
    files.TemporaryDirectoryPath,
    files.CachesDirectoryPath,
  ])
  for (const directory of directories) {
    for (const name of await files.readdir(directory)) {
      if (TEMPORARY_ENTRY_PATTERN.test(name)) {
        await files.unlink(`${directory}/${name}`)
      }
    }
  }
}
