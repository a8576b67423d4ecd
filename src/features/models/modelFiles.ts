import type { FileSystem } from '@/services/fileSystem'
import { MODELS_DIRECTORY, getAssetPaths, getModelAssets } from './modelAssets'
import {
  MODEL_CATALOGUE,
  VOICE_ACTIVITY_ASSET,
  type ModelAsset,
  type ModelId,
} from './modelCatalogue'

export async function isAssetInstalled(
  fileSystem: FileSystem,
  asset: ModelAsset
): Promise<boolean> {
  const entryNames = await fileSystem.listDirectory(MODELS_DIRECTORY)
  return entryNames.includes(asset.name)
}

export async function getPartialSizeBytes(
  fileSystem: FileSystem,
  asset: ModelAsset
): Promise<number> {
  return (await fileSystem.getFileSize(getAssetPaths(asset).partial)) ?? 0
}

/** Returns whether all of a model's assets are installed, and how much has arrived. */
export async function inspectModelFiles(
  fileSystem: FileSystem,
  modelId: ModelId
): Promise<{ isInstalled: boolean; downloadedBytes: number }> {
  let isInstalled = true
  let downloadedBytes = 0
  for (const asset of getModelAssets(modelId)) {
    if (await isAssetInstalled(fileSystem, asset)) {
      downloadedBytes += asset.sizeBytes
    } else {
      isInstalled = false
      downloadedBytes += await getPartialSizeBytes(fileSystem, asset)
    }
  }
  return { isInstalled, downloadedBytes }
}

/** Removes a model, complete or not, and the VAD file unless `isVoiceActivityNeeded`. */
export async function removeModelFiles(
  fileSystem: FileSystem,
  modelId: ModelId,
  isVoiceActivityNeeded: boolean
): Promise<void> {
  const { asset } = MODEL_CATALOGUE[modelId]
  const assets = isVoiceActivityNeeded ? [asset] : [asset, VOICE_ACTIVITY_ASSET]
  for (const paths of assets.map(getAssetPaths)) {
    await fileSystem.remove(paths.installed)
    await fileSystem.remove(paths.partial)
    await fileSystem.remove(paths.chunk)
    await fileSystem.remove(paths.extraction)
  }
}
