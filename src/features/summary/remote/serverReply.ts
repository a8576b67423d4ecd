import type { PostReply } from '@/services/network'
import { AppError, type ErrorCode } from '@/types/appError'
import {
  getSoapKey,
  mapSoap,
  soapSchema,
  splitLines,
  type SectionName,
  type Soap,
} from '@/types/soap'
import { parseJson } from '@/utils/parseJson'

/** Several times the longest note of a 90-minute visit. */
export const MAX_REPLY_BYTES = 256 * 1024

function getStatusErrorCode(status: number): ErrorCode {
  if (status >= 300 && status < 400) return 'redirectRefused'
  if (status === 401 || status === 403) return 'keyRefused'
  if (status === 408 || status === 504) return 'timeout'
  return 'requestRefused'
}

/** Returns the requested sections of a successful reply, and throws for any other. */
export function parseServerReply(
  { status, body }: PostReply,
  sections: SectionName[]
): Soap {
  if (status !== 200) {
    throw new AppError(
      getStatusErrorCode(status),
      `The server replied with status ${status}`
    )
  }
  if (body.length > MAX_REPLY_BYTES) {
    throw new AppError(
      'replyTooLarge',
      `The reply exceeds ${MAX_REPLY_BYTES} bytes`
    )
  }
  const soap = parseJson(body, soapSchema)
  if (soap === null) {
    throw new AppError(
      'replyMalformed',
      'The reply is not a JSON object with the strings s, o, a and p'
    )
  }
  const requestedKeys = sections.map(getSoapKey)
  return mapSoap(soap, (text, key) =>
    requestedKeys.includes(key) ? splitLines(text).join('\n') : ''
  )
}
