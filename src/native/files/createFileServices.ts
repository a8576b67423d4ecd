import * as files from '@dr.pogodin/react-native-fs'
import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { getFreeDiskStorage } from 'react-native-device-info'
import Share from 'react-native-share'
import type { Services } from '@/services'
import { codec } from '../codec'
import { createDocumentPicker } from './documentPicker'
import { createFileSystem } from './fileSystem'
import { createPathResolver } from './paths'
import { createShareSheet } from './shareSheet'

export const resolvePath = createPathResolver(
  Platform.OS === 'ios'
    ? `${files.LibraryDirectoryPath}/Application Support/data`
    : `${files.DocumentDirectoryPath}/data`
)

export function createFileServices(): Pick<
  Services,
  'fileSystem' | 'shareSheet' | 'documentPicker'
> {
  return {
    fileSystem: createFileSystem({
      // On Android, `files.hash` blocks every native module until a whole model is read.
      files: { ...files, hash: BlobUtil.fs.hash },
      codec,
      resolvePath,
      appendFile: (destinationPath, sourcePath) =>
        BlobUtil.fs.appendFile(destinationPath, sourcePath, 'uri'),
      getFreeDiskStorage: () => getFreeDiskStorage('important'),
      isAndroid: Platform.OS === 'android',
    }),
    shareSheet: createShareSheet({
      files,
      share: Share,
      isFileReadAfterResolving: Platform.OS === 'android',
    }),
    documentPicker: createDocumentPicker({
      files,
      codec,
      // Mail and chat apps label JSON with other types, so no type is filtered out.
      pickFile: () => pick({ mode: 'import' }),
      keepLocalCopy,
    }),
  }
}
