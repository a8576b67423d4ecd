import { createWriteStream } from 'node:fs'
import type { IncomingMessage } from 'node:http'
import { request as requestHttps } from 'node:https'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'
import type {
  HttpClient,
  PostReply,
  PostRequest,
  RangeReply,
  RangeRequest,
} from '@/services/network'
import { AppError, type ErrorCode } from '@/types/appError'

const CERTIFICATE_ERROR_PATTERN = /CERT|UNABLE_TO_VERIFY/

function classifyError(error: unknown): ErrorCode {
  if (!(error instanceof Error)) return 'unreachable'
  // `fetch` wraps the socket's error.
  if (error.cause instanceof Error) return classifyError(error.cause)
  const { code = '', path: filePath }: NodeJS.ErrnoException = error
  if (code === 'ENOSPC') return 'storageFull'
  if (filePath !== undefined) return 'storageFailed'
  if (code.includes('TIMEOUT')) return 'timeout'
  if (CERTIFICATE_ERROR_PATTERN.test(code)) return 'untrustedCertificate'
  return 'unreachable'
}

function toAppError(error: unknown, signal: AbortSignal): AppError {
  if (error instanceof AppError) return error
  const code = signal.aborted ? 'cancelled' : classifyError(error)
  return new AppError(code, `The HTTP request failed: ${String(error)}`)
}

async function readBody(
  response: IncomingMessage,
  maxSizeBytes: number
): Promise<string> {
  const chunks: Buffer[] = []
  let sizeBytes = 0
  for await (const chunk of response) {
    sizeBytes += chunk.length
    if (sizeBytes > maxSizeBytes) {
      throw new AppError(
        'replyTooLarge',
        `The reply exceeds ${maxSizeBytes} bytes`
      )
    }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks).toString()
}

async function postJson(
  { url, headers, body, timeoutMs, maxReplyBytes, signal }: PostRequest,
  trustedCertificate: string | undefined
): Promise<PostReply> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs)
  const options = {
    method: 'POST',
    headers,
    ca: trustedCertificate,
    signal: AbortSignal.any([signal, timeoutSignal]),
  }
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      requestHttps(url, options, resolve).on('error', reject).end(body)
    })
    return {
      status: response.statusCode ?? 0,
      body: await readBody(response, maxReplyBytes),
    }
  } catch (error) {
    throw timeoutSignal.aborted
      ? new AppError('timeout', `No complete reply within ${timeoutMs} ms`)
      : toAppError(error, signal)
  }
}

async function fetchRangeToFile(
  { url, firstByte, lastByte, outputPath, signal, onProgress }: RangeRequest,
  dataDirectory: string
): Promise<RangeReply> {
  const response = await fetch(url, {
    headers: { Range: `bytes=${firstByte}-${lastByte}` },
    signal,
  })
  async function* readChunks(): AsyncGenerator<Uint8Array> {
    let receivedBytes = 0
    for await (const chunk of response.body ?? []) {
      yield chunk
      receivedBytes += chunk.length
      onProgress(receivedBytes)
    }
  }
  await pipeline(
    readChunks,
    createWriteStream(path.join(dataDirectory, outputPath))
  )
  return {
    status: response.status,
    contentRange: response.headers.get('content-range'),
  }
}

/** `trustedCertificate` is a PEM certificate that replaces the system's authorities for `postJson`. */
export function createNodeHttpClient(
  dataDirectory: string,
  trustedCertificate?: string
): HttpClient {
  return {
    postJson: (request) => postJson(request, trustedCertificate),
    fetchRangeToFile: (request) =>
      fetchRangeToFile(request, dataDirectory).catch((error: unknown) => {
        throw toAppError(error, request.signal)
      }),
  }
}
