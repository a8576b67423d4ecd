import { z } from 'zod'

export const errorCodeSchema = z.enum([
  // Storage
  'storageFull',
  'storageFailed',
  'keychainFailed',
  'recordDamaged',
  // Recording and transcription
  'microphoneDenied',
  'microphoneFailed',
  'microphoneBusy',
  'appTerminated',
  'speechModelMissing',
  'systemSpeechUnavailable',
  'transcriptionFailed',
  'noTextRecognised',
  'maskingFailed',
  // Built-in summary
  'languageModelMissing',
  'insufficientMemory',
  'languageModelFailed',
  'outputIncomplete',
  // Network
  'serverNotConfigured',
  'offline',
  'timeout',
  'unreachable',
  'untrustedCertificate',
  'keyRefused',
  'requestRefused',
  'redirectRefused',
  'replyMalformed',
  'replyTooLarge',
  // Any operation
  'clipboardFailed',
  'fullAccessRequired',
  'cancelled',
  'unexpected',
])
export type ErrorCode = z.infer<typeof errorCodeSchema>

/**
 * A failure that the interface explains by its `code`. It has no `cause`,
 * because a library's error can quote patient text.
 */
export class AppError extends Error {
  readonly code: ErrorCode

  constructor(code: ErrorCode, message: string) {
    super(message)
    this.name = 'AppError'
    this.code = code
  }
}

export function getErrorCode(
  error: unknown,
  fallbackCode: ErrorCode = 'unexpected'
): ErrorCode {
  return error instanceof AppError ? error.code : fallbackCode
}
