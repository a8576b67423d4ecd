import {
  MODEL_CATALOGUE,
  VOICE_ACTIVITY_ASSET,
  type ModelAsset,
  type ModelId,
} from './modelCatalogue'

export const MODELS_DIRECTORY = 'models'

interface AssetPaths {
  /** Exists only once the asset is complete and verified. */
  installed: string
  /** The bytes received so far. Its size is the offset to resume from. */
  partial: string
  /** The body of the request in progress. */
  chunk: string
  /** The output directory of an extraction in progress. */
  extraction: string
}

export function getAssetPaths(asset: ModelAsset): AssetPaths {
  const installed = `${MODELS_DIRECTORY}/${asset.name}`
  return {
    installed,
    partial: `${installed}.part`,
    chunk: `${installed}.chunk`,
    extraction: `${installed}.extraction`,
  }
}

/** Returns the assets that a model needs, in download order. */
export function getModelAssets(modelId: ModelId): ModelAsset[] {
  const { kind, asset } = MODEL_CATALOGUE[modelId]
  return kind === 'speech' ? [VOICE_ACTIVITY_ASSET, asset] : [asset]
}

export function getDownloadSizeBytes(modelId: ModelId): number {
  return getModelAssets(modelId).reduce(
    (sum, asset) => sum + asset.sizeBytes,
    0
  )
}
