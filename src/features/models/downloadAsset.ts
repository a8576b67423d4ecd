import type { Services } from '@/services'
import { AppError, getErrorCode, type ErrorCode } from '@/types/appError'
import { waitUntil } from '@/utils/abort'
import { assertConnected } from '@/utils/assertConnected'
import { downloadChunk, type ChunkRequest } from './downloadChunk'
import { getAssetPaths } from './modelAssets'
import { getPartialSizeBytes } from './modelFiles'
import { getRequiredStorageBytes } from './modelRequirements'

/** The wait before each repetition of one chunk. */
export const RETRY_DELAYS_MS = [1000, 3000, 10_000, 20_000]
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['timeout', 'unreachable']

export type DownloadServices = Pick<
  Services,
  'clock' | 'fileSystem' | 'httpClient' | 'networkMonitor'
>
export type DownloadRequest = Omit<ChunkRequest, 'firstByte'>

function waitForDelay(
  { clock }: DownloadServices,
  delayMs: number,
  signal: AbortSignal
): Promise<void> {
  let hasElapsed = false
  const startTimer = (listener: () => void): (() => void) =>
    clock.startTimer(() => {
      hasElapsed = true
      listener()
    }, delayMs)
  return waitUntil(() => hasElapsed, startTimer, signal)
}

async function assertFreeStorage(
  { fileSystem }: DownloadServices,
  { asset, firstByte }: ChunkRequest
): Promise<void> {
  const requiredBytes = getRequiredStorageBytes(asset, firstByte)
  const freeBytes = await fileSystem.getFreeBytes()
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'storageFull',
      `${asset.name} needs ${requiredBytes} free bytes, found ${freeBytes}`
    )
  }
}

async function downloadChunkWithRetries(
  services: DownloadServices,
  request: ChunkRequest
): Promise<void> {
  for (let retryIndex = 0; ; retryIndex++) {
    await assertConnected(services.networkMonitor)
    await assertFreeStorage(services, request)
    try {
      return await downloadChunk(services, request)
    } catch (error) {
      if (!TRANSIENT_ERROR_CODES.includes(getErrorCode(error))) throw error
      await assertConnected(services.networkMonitor)
      const delayMs = RETRY_DELAYS_MS[retryIndex]
      if (delayMs === undefined) throw error
      await waitForDelay(services, delayMs, request.signal)
    }
  }
}

/** Completes the asset's partial file, starting from the bytes that it already holds. */
export async function downloadAsset(
  services: DownloadServices,
  request: DownloadRequest
): Promise<void> {
  const { fileSystem } = services
  const { asset } = request
  // A chunk left by a terminated process would count against free storage.
  await fileSystem.remove(getAssetPaths(asset).chunk)
  let firstByte = await getPartialSizeBytes(fileSystem, asset)
  while (firstByte < asset.sizeBytes) {
    request.onProgress(firstByte)
    await downloadChunkWithRetries(services, { ...request, firstByte })
    firstByte = await getPartialSizeBytes(fileSystem, asset)
  }
}
