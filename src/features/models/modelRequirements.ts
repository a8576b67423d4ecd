import {
  LANGUAGE_MODEL_IDS,
  MODEL_CATALOGUE,
  type LanguageModelId,
  type ModelAsset,
  type ModelId,
} from './modelCatalogue'

const STORAGE_MARGIN_RATIO = 0.1

export interface DeviceCapacity {
  freeMemoryBytes: number
  totalMemoryBytes: number
  freeStorageBytes: number
}

export type MemoryIssue = 'freeMemory' | 'totalMemory'

/**
 * Returns why a model is not offered, or null when it is. `modelInUseId` is
 * always offered: while it is loaded, it is what makes free memory low.
 */
export function findMemoryIssue(
  modelId: ModelId,
  capacity: DeviceCapacity,
  modelInUseId?: string
): MemoryIssue | null {
  const { minFreeMemBytes, minTotalMemBytes } = MODEL_CATALOGUE[modelId]
  if (modelId === modelInUseId) return null
  if (capacity.freeMemoryBytes < minFreeMemBytes) return 'freeMemory'
  return capacity.totalMemoryBytes < minTotalMemBytes ? 'totalMemory' : null
}

/** Returns the bytes still to write, an archive's contents included, plus 10% of the whole. */
export function getRequiredStorageBytes(
  asset: ModelAsset,
  downloadedBytes: number
): number {
  // iOS writes an archive's contents twice: as a temporary tar file, then as its files.
  const peakBytes = asset.sizeBytes + 2 * (asset.archive?.sizeBytes ?? 0)
  const marginBytes = Math.ceil(peakBytes * STORAGE_MARGIN_RATIO)
  return peakBytes + marginBytes - downloadedBytes
}

/**
 * Returns the largest language model that fits both memory and storage, else the
 * smallest that fits memory, since storage can be freed. Null means that none can run.
 */
export function recommendLanguageModel(
  capacity: DeviceCapacity
): LanguageModelId | null {
  const offeredIds = LANGUAGE_MODEL_IDS.filter(
    (modelId) => findMemoryIssue(modelId, capacity) === null
  )
  const storableIds = offeredIds.filter(
    (modelId) =>
      getRequiredStorageBytes(MODEL_CATALOGUE[modelId].asset, 0) <=
      capacity.freeStorageBytes
  )
  return storableIds.at(-1) ?? offeredIds[0] ?? null
}
