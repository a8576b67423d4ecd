import type { Services } from '@/services'
import { getErrorCode } from '@/types/appError'
import { createSerialQueue } from '@/utils/serialQueue'
import type { ModelStatus } from './aiModel'
import { installAsset, type InstallServices } from './installAsset'
import { getDownloadSizeBytes, getModelAssets } from './modelAssets'
import { MODEL_CATALOGUE, type ModelId } from './modelCatalogue'

type DownloadQueueServices = InstallServices &
  Pick<Services, 'displayController'>

interface DownloadQueue {
  /** Does nothing when the model is already queued or downloading. */
  start(modelId: ModelId): void
  /** Resolves once the model's files are no longer being written. */
  stop(modelId: ModelId): Promise<void>
}

interface Download {
  controller: AbortController
  /** Null while the download is queued. */
  completion: Promise<void> | null
}

/** An omitted `progress` is unchanged. */
type StatusListener = (
  modelId: ModelId,
  status: ModelStatus,
  progress?: number
) => void

export function createDownloadQueue(
  services: DownloadQueueServices,
  onStatus: StatusListener
): DownloadQueue {
  const downloads = new Map<ModelId, Download>()
  // The speech models share a file, and neither should wait behind a language model.
  const queueByKind = { speech: createSerialQueue(), llm: createSerialQueue() }

  async function installModel(
    modelId: ModelId,
    signal: AbortSignal
  ): Promise<void> {
    const sizeBytes = getDownloadSizeBytes(modelId)
    let installedBytes = 0
    for (const asset of getModelAssets(modelId)) {
      const isLastAsset = installedBytes + asset.sizeBytes === sizeBytes
      await installAsset(services, {
        asset,
        signal,
        onProgress(downloadedBytes) {
          const progress = (installedBytes + downloadedBytes) / sizeBytes
          onStatus(
            modelId,
            { status: 'downloading', phase: 'transferring' },
            progress
          )
        },
        onVerify() {
          if (isLastAsset) {
            onStatus(modelId, { status: 'downloading', phase: 'verifying' }, 1)
          }
        },
      })
      installedBytes += asset.sizeBytes
    }
  }

  async function runDownload(
    modelId: ModelId,
    signal: AbortSignal
  ): Promise<void> {
    // iOS suspends the app, and the download with it, when the screen turns off.
    const releaseWakeLock = services.displayController.acquireWakeLock()
    let status: ModelStatus = { status: 'ready' }
    try {
      await installModel(modelId, signal)
    } catch (error) {
      status = { status: 'error', errorCode: getErrorCode(error) }
    }
    releaseWakeLock()
    if (signal.aborted) return
    downloads.delete(modelId)
    onStatus(modelId, status)
  }

  return {
    start(modelId) {
      if (downloads.has(modelId)) return
      const controller = new AbortController()
      const download: Download = { controller, completion: null }
      downloads.set(modelId, download)
      onStatus(modelId, { status: 'downloading', phase: 'queued' })
      void queueByKind[MODEL_CATALOGUE[modelId].kind](async () => {
        if (controller.signal.aborted) return
        download.completion = runDownload(modelId, controller.signal)
        await download.completion
      })
    },
    async stop(modelId) {
      const download = downloads.get(modelId)
      download?.controller.abort()
      await download?.completion
      downloads.delete(modelId)
    },
  }
}
