import type { Services } from '@/services'
import type { RangeReply } from '@/services/network'
import { AppError } from '@/types/appError'
import { throwIfAborted } from '@/utils/abort'
import { getAssetPaths } from './modelAssets'
import type { ModelAsset } from './modelCatalogue'

export const CHUNK_SIZE_BYTES = 16 * 1024 * 1024
export const STALL_TIMEOUT_MS = 30_000

type ChunkServices = Pick<Services, 'clock' | 'fileSystem' | 'httpClient'>

export interface ChunkRequest {
  asset: ModelAsset
  /** The size of the partial file. */
  firstByte: number
  signal: AbortSignal
  /** Receives the bytes of the asset that have arrived, earlier chunks included. */
  onProgress(downloadedBytes: number): void
}

function getLastByte({ asset, firstByte }: ChunkRequest): number {
  return Math.min(firstByte + CHUNK_SIZE_BYTES, asset.sizeBytes) - 1
}

/** Aborts the request when no byte arrives for `STALL_TIMEOUT_MS`, or when the body outgrows the asset. */
async function fetchChunk(
  { clock, httpClient }: ChunkServices,
  request: ChunkRequest
): Promise<RangeReply> {
  const { asset, firstByte, signal } = request
  const lastByte = getLastByte(request)
  const controller = new AbortController()
  let abortError: AppError | null = null
  const abortRequest = (error: AppError): void => {
    abortError = error
    controller.abort()
  }
  const forwardAbort = (): void => controller.abort()
  const startStallTimer = (): (() => void) =>
    clock.startTimer(() => {
      const message = `${asset.name} sent nothing for ${STALL_TIMEOUT_MS} ms`
      abortRequest(new AppError('timeout', message))
    }, STALL_TIMEOUT_MS)

  let cancelStallTimer = startStallTimer()
  signal.addEventListener('abort', forwardAbort)
  try {
    return await httpClient.fetchRangeToFile({
      url: asset.url,
      firstByte,
      lastByte,
      outputPath: getAssetPaths(asset).chunk,
      signal: controller.signal,
      onProgress(receivedBytes) {
        cancelStallTimer()
        cancelStallTimer = startStallTimer()
        if (receivedBytes > asset.sizeBytes) {
          const message = `${asset.name} exceeds ${asset.sizeBytes} bytes`
          abortRequest(new AppError('requestRefused', message))
          return
        }
        const isRangeIgnored = firstByte + receivedBytes > lastByte + 1
        request.onProgress(receivedBytes + (isRangeIgnored ? 0 : firstByte))
      },
    })
  } catch (error) {
    throw abortError ?? error
  } finally {
    cancelStallTimer()
    signal.removeEventListener('abort', forwardAbort)
  }
}

function assertRequestedRange(
  request: ChunkRequest,
  reply: RangeReply,
  receivedBytes: number
): void {
  const { asset, firstByte } = request
  const lastByte = getLastByte(request)
  const expectedRange = `bytes ${firstByte}-${lastByte}/${asset.sizeBytes}`
  if (reply.status !== 206 || reply.contentRange !== expectedRange) {
    const isTransient = reply.status >= 500 || reply.status === 429
    throw new AppError(
      isTransient ? 'unreachable' : 'requestRefused',
      `Expected ${expectedRange} of ${asset.name}, received status ${reply.status} with Content-Range ${reply.contentRange}`
    )
  }
  if (firstByte + receivedBytes !== lastByte + 1) {
    throw new AppError(
      'unreachable',
      `Expected ${expectedRange} of ${asset.name}, received ${receivedBytes} bytes`
    )
  }
}

/** Extends the partial file by one range. A reply that is not that range never reaches it. */
export async function downloadChunk(
  services: ChunkServices,
  request: ChunkRequest
): Promise<void> {
  const { fileSystem } = services
  const paths = getAssetPaths(request.asset)
  throwIfAborted(request.signal)
  try {
    const reply = await fetchChunk(services, request)
    const receivedBytes = (await fileSystem.getFileSize(paths.chunk)) ?? 0
    // A server without range support sends the whole file.
    if (reply.status === 200 && receivedBytes === request.asset.sizeBytes) {
      await fileSystem.remove(paths.partial)
      await fileSystem.move(paths.chunk, paths.partial)
      return
    }
    assertRequestedRange(request, reply, receivedBytes)
    await fileSystem.appendFile(paths.chunk, paths.partial)
    // The iOS library does not report a write that the disk refused.
    const partialSizeBytes = await fileSystem.getFileSize(paths.partial)
    if (partialSizeBytes !== request.firstByte + receivedBytes) {
      throw new AppError(
        'storageFull',
        `${paths.partial} has ${partialSizeBytes} bytes after appending ${receivedBytes} to ${request.firstByte}`
      )
    }
  } finally {
    await fileSystem.remove(paths.chunk)
  }
}
