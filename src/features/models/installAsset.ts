import type { Services } from '@/services'
import { AppError } from '@/types/appError'
import { throwIfAborted } from '@/utils/abort'
import {
  downloadAsset,
  type DownloadRequest,
  type DownloadServices,
} from './downloadAsset'
import { MODELS_DIRECTORY, getAssetPaths } from './modelAssets'
import type { ArchiveContents, ModelAsset } from './modelCatalogue'
import { isAssetInstalled } from './modelFiles'

export type InstallServices = DownloadServices &
  Pick<Services, 'archiveExtractor'>

interface InstallRequest extends DownloadRequest {
  /** Called when the last byte has arrived, before the checksum is computed. */
  onVerify(): void
}

async function verifyChecksum(
  { fileSystem }: InstallServices,
  asset: ModelAsset
): Promise<void> {
  const { partial } = getAssetPaths(asset)
  const sha256 = await fileSystem.hashFile(partial)
  if (sha256 === asset.sha256) return
  await fileSystem.remove(partial)
  throw new AppError(
    'replyMalformed',
    `Expected SHA-256 ${asset.sha256} for ${asset.name}, computed ${sha256}`
  )
}

async function extractArchive(
  { archiveExtractor, fileSystem }: InstallServices,
  asset: ModelAsset,
  archive: ArchiveContents
): Promise<void> {
  const paths = getAssetPaths(asset)
  const contentsDirectory = `${paths.extraction}/${archive.rootDirectory}`
  await fileSystem.remove(paths.extraction)
  await fileSystem.makeDirectory(paths.extraction)
  try {
    await archiveExtractor.extractTarBz2(paths.partial, paths.extraction)
    for (const fileName of archive.fileNames) {
      if (!(await fileSystem.getFileSize(`${contentsDirectory}/${fileName}`))) {
        const message = `Extracting ${asset.name} did not produce ${fileName}`
        throw new AppError('storageFailed', message)
      }
    }
    await fileSystem.move(contentsDirectory, paths.installed)
  } finally {
    await fileSystem.remove(paths.extraction)
  }
  await fileSystem.remove(paths.partial)
}

/** Downloads and verifies an asset. One rename installs it, so an interruption leaves nothing half installed. */
export async function installAsset(
  services: InstallServices,
  request: InstallRequest
): Promise<void> {
  const { fileSystem } = services
  const { asset } = request
  if (await isAssetInstalled(fileSystem, asset)) return

  await fileSystem.makeDirectory(MODELS_DIRECTORY)
  await downloadAsset(services, request)
  request.onVerify()
  await verifyChecksum(services, asset)
  throwIfAborted(request.signal)

  if (asset.archive) {
    await extractArchive(services, asset, asset.archive)
  } else {
    const paths = getAssetPaths(asset)
    await fileSystem.move(paths.partial, paths.installed)
  }
}
