import type { ShareOptions } from 'react-native-share'
import type { ShareSheet } from '@/services/documents'
import { callNative } from '../nativeError'
import { removeIfPresent, type FileLibrary } from './fileLibrary'
import { EXPORT_DIRECTORY_NAME } from './temporaryFiles'

interface ShareSheetLibraries {
  files: FileLibrary
  share: { open(options: ShareOptions): Promise<{ success: boolean }> }
  /**
   * Android resolves when the user picks a target, before the target reads the
   * file. That file is removed by the next export or the next launch.
   */
  isFileReadAfterResolving: boolean
}

export function createShareSheet({
  files,
  share,
  isFileReadAfterResolving,
}: ShareSheetLibraries): ShareSheet {
  const directory = `${files.CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`

  return {
    async shareJsonFile(fileName, json) {
      const path = `${directory}/${fileName}`
      let isShared = false
      try {
        await callNative('storageFailed', 'Writing the export', async () => {
          await removeIfPresent(files, directory)
          await files.mkdir(directory)
          await files.writeFile(path, json, 'utf8')
        })
        const { success } = await share.open({
          url: encodeURI(`file://${path}`),
          type: 'application/json',
          failOnCancel: false,
        })
        isShared = success
        return isShared ? 'shared' : 'cancelled'
      } finally {
        if (!isShared || !isFileReadAfterResolving) {
          await removeIfPresent(files, directory)
        }
      }
    },
  }
}
