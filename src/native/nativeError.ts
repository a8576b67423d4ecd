import { AppError, type ErrorCode } from '@/types/appError'

/** Returns the `code` of a native module's rejection, or null if it has none. */
export function getNativeErrorCode(error: unknown): string | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error
  return hasCode && typeof error.code === 'string' ? error.code : null
}

/** Keeps the native code and drops the message, which can quote patient text. */
export function toAppError(
  error: unknown,
  code: ErrorCode,
  operationName: string
): AppError {
  if (error instanceof AppError) return error
  const nativeCode = getNativeErrorCode(error) ?? 'none'
  return new AppError(
    code,
    `${operationName} failed (native code: ${nativeCode})`
  )
}

/** Runs `operation`, and rejects with an `AppError` of `code` if it fails. */
export async function callNative<Result>(
  code: ErrorCode,
  operationName: string,
  operation: () => Promise<Result>
): Promise<Result> {
  try {
    return await operation()
  } catch (error) {
    throw toAppError(error, code, operationName)
  }
}
