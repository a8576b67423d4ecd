import type { keepLocalCopy } from '@react-native-documents/picker'
import type { Codec } from '@/services/cipher'
import type { DocumentPicker, PickedDocument } from '@/services/documents'
import { AppError } from '@/types/appError'
import { getNativeErrorCode, toAppError } from '../nativeError'
import type { FileLibrary } from './fileLibrary'
import { splitPath } from './paths'

/** The picked name is never used in a path, because its provider chooses it. */
const COPY_FILE_NAME = 'import.json'

interface PickedFile {
  uri: string
  name: string | null
  /** Null when the provider does not know it. */
  size: number | null
}

interface DocumentPickerLibraries {
  files: FileLibrary
  codec: Codec
  pickFile(): Promise<[PickedFile, ...PickedFile[]]>
  keepLocalCopy: typeof keepLocalCopy
}

export function createDocumentPicker(
  libraries: DocumentPickerLibraries
): DocumentPicker {
  const { files, codec } = libraries

  /** Returns the copy's absolute path, which is alone in a new directory. */
  async function copyToCache(uri: string): Promise<string> {
    const [copy] = await libraries.keepLocalCopy({
      files: [{ uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory',
    })
    if (copy.status === 'error') {
      throw new AppError('storageFailed', 'keepLocalCopy could not read uri')
    }
    return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''))
  }

  async function readPickedFile(
    { uri, name, size }: PickedFile,
    maxSizeBytes: number
  ): Promise<PickedDocument> {
    const fileName = name ?? COPY_FILE_NAME
    if (size !== null && size > maxSizeBytes) {
      return { status: 'tooLarge', fileName, sizeBytes: size }
    }
    const path = await copyToCache(uri)
    try {
      const { size: sizeBytes } = await files.stat(path)
      if (sizeBytes > maxSizeBytes) {
        return { status: 'tooLarge', fileName, sizeBytes }
      }
      const bytes = codec.decodeBase64(await files.readFile(path, 'base64'))
      return { status: 'picked', fileName, bytes }
    } finally {
      await files.unlink(splitPath(path).directory)
    }
  }

  return {
    async pickJsonFile(maxSizeBytes) {
      try {
        const [file] = await libraries.pickFile()
        return await readPickedFile(file, maxSizeBytes)
      } catch (error) {
        if (getNativeErrorCode(error) === 'OPERATION_CANCELED') {
          return { status: 'cancelled' }
        }
        throw toAppError(error, 'storageFailed', 'pickJsonFile')
      }
    },
  }
}
