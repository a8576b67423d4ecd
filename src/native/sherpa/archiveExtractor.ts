import type { ApiInterface } from '@siteed/sherpa-onnx.rn'
import type { ArchiveExtractor } from '@/services/fileSystem'
import { AppError } from '@/types/appError'
import type { PathResolver } from '../files/paths'
import { callNative } from '../nativeError'

/** iOS reports success with this message when a failed extraction left any file. */
const PARTIAL_EXTRACTION_MESSAGE = 'Using existing files'

export function createArchiveExtractor(
  sherpa: Pick<ApiInterface, 'extractTarBz2'>,
  resolvePath: PathResolver
): ArchiveExtractor {
  return {
    async extractTarBz2(archivePath, outputDirectory) {
      const result = await callNative('storageFailed', 'extractTarBz2', () =>
        sherpa.extractTarBz2({
          sourcePath: resolvePath(archivePath),
          targetDir: resolvePath(outputDirectory),
        })
      )
      if (
        !result.success ||
        result.message.startsWith(PARTIAL_EXTRACTION_MESSAGE)
      ) {
        throw new AppError('storageFailed', `${archivePath} was not extracted`)
      }
    },
  }
}
