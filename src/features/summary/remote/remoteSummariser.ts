import type { Services } from '@/services'
import type { PostReply } from '@/services/network'
import { AppError, getErrorCode, type ErrorCode } from '@/types/appError'
import { SUMMARY_TIMEOUT_MS, type SummaryRequest } from '@/types/summaryRequest'
import { rejectOnAbort, subscribeToAbort, throwIfAborted } from '@/utils/abort'
import { subscribeToInactive, waitUntilActive } from '@/utils/foreground'
import type { Summariser } from '../summariser'
import type { ServerAddress } from './serverAddress'
import { MAX_REPLY_BYTES, parseServerReply } from './serverReply'

export type RemoteServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'httpClient'
>

export interface ServerCredentials {
  address: ServerAddress
  key: string | null
}

/** How a request ends when the system suspends the app during it. */
const SUSPENSION_ERROR_CODES: ErrorCode[] = ['timeout', 'unreachable']

async function postWithDeadline(
  { clock, httpClient }: RemoteServices,
  { address, key }: ServerCredentials,
  request: SummaryRequest,
  signal: AbortSignal
): Promise<PostReply> {
  throwIfAborted(signal)
  const controller = new AbortController()
  const unsubscribe = subscribeToAbort(signal, () => controller.abort())
  const cancelTimer = clock.startTimer(
    () => controller.abort(),
    SUMMARY_TIMEOUT_MS
  )
  try {
    const reply = httpClient.postJson({
      url: address.url,
      headers: {
        'Content-Type': 'application/json',
        ...(key !== null && { Authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify(request),
      timeoutMs: SUMMARY_TIMEOUT_MS,
      maxReplyBytes: MAX_REPLY_BYTES,
      signal: controller.signal,
    })
    return await rejectOnAbort(reply, controller.signal)
  } catch (error) {
    throwIfAborted(signal)
    throw controller.signal.aborted
      ? new AppError('timeout', `No reply within ${SUMMARY_TIMEOUT_MS} ms`)
      : error
  } finally {
    cancelTimer()
    unsubscribe()
  }
}

/** Sends one request, and repeats it on return if it failed while the app was not active. */
export function createRemoteSummariser(
  services: RemoteServices,
  credentials: ServerCredentials
): Summariser {
  return {
    async summarise(transcript, preset, { language, signal }) {
      const request = { language, transcript, preset }
      for (;;) {
        let wasInactive = false
        const unsubscribe = subscribeToInactive(
          services.appLifecycle,
          () => (wasInactive = true)
        )
        try {
          const reply = await postWithDeadline(
            services,
            credentials,
            request,
            signal
          )
          return parseServerReply(reply, preset.sections)
        } catch (error) {
          const code = getErrorCode(error)
          if (!wasInactive || !SUSPENSION_ERROR_CODES.includes(code))
            throw error
        } finally {
          unsubscribe()
        }
        await waitUntilActive(services.appLifecycle, signal)
      }
    },
  }
}
