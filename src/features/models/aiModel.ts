import type { FileSystem } from '@/services/fileSystem'
import type { ErrorCode } from '@/types/appError'
import { getDownloadSizeBytes } from './modelAssets'
import { MODEL_CATALOGUE, MODEL_IDS, type ModelId } from './modelCatalogue'
import { inspectModelFiles } from './modelFiles'

const PROGRESS_STEP_COUNT = 200

export type ModelStatus =
  | { status: 'absent' | 'ready' }
  | { status: 'downloading'; phase: 'queued' | 'transferring' | 'verifying' }
  | { status: 'error'; errorCode: ErrorCode }

export type AiModel = ModelStatus & {
  id: ModelId
  kind: 'speech' | 'llm'
  /** The size of the download. */
  sizeBytes: number
  minFreeMemBytes: number
  /** From 0 to 1, in steps coarse enough to render each one. */
  progress: number
}

export type AiModels = Record<ModelId, AiModel>

export function buildAiModel(
  modelId: ModelId,
  status: ModelStatus,
  progress: number
): AiModel {
  const { kind, minFreeMemBytes } = MODEL_CATALOGUE[modelId]
  return {
    ...status,
    id: modelId,
    kind,
    sizeBytes: getDownloadSizeBytes(modelId),
    minFreeMemBytes,
    progress: Math.floor(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
  }
}

async function loadAiModel(
  fileSystem: FileSystem,
  modelId: ModelId,
  isRequested: boolean
): Promise<AiModel> {
  const files = await inspectModelFiles(fileSystem, modelId)
  if (files.isInstalled) return buildAiModel(modelId, { status: 'ready' }, 1)
  if (!isRequested) return buildAiModel(modelId, { status: 'absent' }, 0)
  return buildAiModel(
    modelId,
    { status: 'downloading', phase: 'queued' },
    files.downloadedBytes / getDownloadSizeBytes(modelId)
  )
}

/** Reads each model's status from its files. An unfinished one of `requestedIds` is queued. */
export async function loadAiModels(
  fileSystem: FileSystem,
  requestedIds: string[]
): Promise<AiModels> {
  const models = await Promise.all(
    MODEL_IDS.map((id) =>
      loadAiModel(fileSystem, id, requestedIds.includes(id))
    )
  )
  // `Object.fromEntries` widens its keys to `string`.
  return Object.fromEntries(
    models.map((model) => [model.id, model])
  ) as AiModels
}
