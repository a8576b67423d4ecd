import {
  MODELS_DIRECTORY,
  getAssetPaths,
  getModelAssets,
} from '@/features/models/modelAssets'
import {
  MODEL_IDS,
  type ArchiveContents,
  type ModelAsset,
  type ModelId,
} from '@/features/models/modelCatalogue'
import type { ArchiveExtractor } from '@/services/fileSystem'
import type { HttpClient } from '@/services/network'
import { AppError } from '@/types/appError'
import { throwIfAborted, waitUntil } from '@/utils/abort'
import type { MemoryFileSystem } from './fileSystem'

const ASSETS = MODEL_IDS.flatMap(getModelAssets)

/** Serves the catalogue as sparse files, so that the real downloader runs without gigabytes. */
export interface ModelHost extends Pick<HttpClient, 'fetchRangeToFile'> {
  archiveExtractor: ArchiveExtractor
  /** How long each request takes. The default, 0, uses no timer. */
  requestDelayMs: number
  /** Applies to a request that would pass `faultRatio` of its file. */
  fault: 'drop' | 'stall' | 'wrongBytes' | null
  faultRatio: number
  requests: { url: string; firstByte: number }[]
}

function findAsset(isMatch: (asset: ModelAsset) => boolean): ModelAsset {
  const asset = ASSETS.find(isMatch)
  if (!asset) throw new Error('The catalogue has no matching asset')
  return asset
}

async function writeArchiveContents(
  fileSystem: MemoryFileSystem,
  archive: ArchiveContents,
  outputDirectory: string
): Promise<void> {
  await fileSystem.makeDirectory(outputDirectory)
  for (const fileName of archive.fileNames) {
    await fileSystem.writeSparseFile(`${outputDirectory}/${fileName}`, {
      sizeBytes: Math.floor(archive.sizeBytes / archive.fileNames.length),
      sha256: '',
    })
  }
}

export function createModelHost(fileSystem: MemoryFileSystem): ModelHost {
  const host: ModelHost = {
    requestDelayMs: 0,
    fault: null,
    faultRatio: 0.62,
    requests: [],

    async fetchRangeToFile({
      url,
      firstByte,
      lastByte,
      outputPath,
      signal,
      onProgress,
    }) {
      host.requests.push({ url, firstByte })
      const asset = findAsset((candidate) => candidate.url === url)
      if (host.requestDelayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, host.requestDelayMs))
      }
      const fault =
        lastByte >= asset.sizeBytes * host.faultRatio ? host.fault : null
      if (fault === 'stall')
        await waitUntil(
          () => false,
          () => () => {},
          signal
        )
      if (fault === 'drop') {
        throw new AppError(
          'unreachable',
          'The model host dropped the connection'
        )
      }
      throwIfAborted(signal)

      const sizeBytes = lastByte - firstByte + 1
      const sha256 = fault === 'wrongBytes' ? '' : asset.sha256
      await fileSystem.writeSparseFile(outputPath, { sizeBytes, sha256 })
      onProgress(sizeBytes)
      return {
        status: 206,
        contentRange: `bytes ${firstByte}-${lastByte}/${asset.sizeBytes}`,
      }
    },

    archiveExtractor: {
      async extractTarBz2(archivePath, outputDirectory) {
        const sha256 = await fileSystem.hashFile(archivePath)
        const { archive } = findAsset((asset) => asset.sha256 === sha256)
        if (!archive)
          throw new AppError(
            'storageFailed',
            `${archivePath} is not an archive`
          )
        const contentsDirectory = `${outputDirectory}/${archive.rootDirectory}`
        await writeArchiveContents(fileSystem, archive, contentsDirectory)
      },
    },
  }
  return host
}

/** Makes models ready. Call it before the app starts. */
export async function installModels(
  fileSystem: MemoryFileSystem,
  modelIds: readonly ModelId[]
): Promise<void> {
  await fileSystem.makeDirectory(MODELS_DIRECTORY)
  for (const asset of modelIds.flatMap(getModelAssets)) {
    const { archive, sizeBytes, sha256 } = asset
    const { installed } = getAssetPaths(asset)
    if (archive) {
      await writeArchiveContents(fileSystem, archive, installed)
    } else {
      await fileSystem.writeSparseFile(installed, { sizeBytes, sha256 })
    }
  }
}
