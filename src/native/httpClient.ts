import type {
  HttpClient,
  PostReply,
  PostRequest,
  RangeReply,
  RangeRequest,
} from '@/services/network'
import { errorCodeSchema } from '@/types/appError'
import { throwIfAborted } from '@/utils/abort'
import { createId } from '@/utils/createId'
import type { PathResolver } from './files/paths'
import { getNativeErrorCode, toAppError } from './nativeError'
import type { Spec as HttpPostModule } from './specs/NativeHttpPost'

const PROGRESS_INTERVAL_MS = 250

interface DownloadResponse {
  info(): { status: number; headers: Record<string, string> }
}

interface DownloadTask extends Promise<DownloadResponse> {
  cancel(): unknown
  progress(
    options: { interval: number },
    listener: (receivedBytes: number) => void
  ): unknown
}

/** The part of react-native-blob-util that downloads use. */
interface DownloadLibrary {
  config(options: { path: string; overwrite: true }): {
    fetch(
      method: 'GET',
      url: string,
      headers: Record<string, string>
    ): DownloadTask
  }
}

/** Awaits `task`, calling `cancelTask` if `signal` aborts first. */
async function awaitRequest<Result>(
  task: Promise<Result>,
  cancelTask: () => void,
  signal: AbortSignal
): Promise<Result> {
  signal.addEventListener('abort', cancelTask)
  try {
    return await task
  } catch (error) {
    throwIfAborted(signal)
    const code = errorCodeSchema
      .catch('unreachable')
      .parse(getNativeErrorCode(error))
    throw toAppError(error, code, 'The HTTP request')
  } finally {
    signal.removeEventListener('abort', cancelTask)
  }
}

/** HTTP/2 sends lower-case names and HTTP/1.1 any case. */
function findHeader(
  headers: Record<string, string>,
  lowerCaseName: string
): string | null {
  const entry = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === lowerCaseName
  )
  return entry?.[1] ?? null
}

export function createHttpClient(
  httpPost: HttpPostModule,
  downloader: DownloadLibrary,
  resolvePath: PathResolver
): HttpClient {
  async function postJson(request: PostRequest): Promise<PostReply> {
    throwIfAborted(request.signal)
    const requestId = createId()
    const task = httpPost.sendRequest(
      requestId,
      request.url,
      request.headers,
      request.body,
      request.timeoutMs,
      request.maxReplyBytes
    )
    const cancelTask = (): void => httpPost.cancelRequest(requestId)
    return awaitRequest(task, cancelTask, request.signal)
  }

  async function fetchRangeToFile(request: RangeRequest): Promise<RangeReply> {
    throwIfAborted(request.signal)
    const task = downloader
      .config({ path: resolvePath(request.outputPath), overwrite: true })
      .fetch('GET', request.url, {
        Range: `bytes=${request.firstByte}-${request.lastByte}`,
        'Accept-Encoding': 'identity',
      })
    task.progress({ interval: PROGRESS_INTERVAL_MS }, (receivedBytes) =>
      request.onProgress(receivedBytes)
    )
    const cancelTask = (): unknown => task.cancel()
    const response = await awaitRequest(task, cancelTask, request.signal)
    const { status, headers } = response.info()
    return { status, contentRange: findHeader(headers, 'content-range') }
  }

  return { postJson, fetchRangeToFile }
}
