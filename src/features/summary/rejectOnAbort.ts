import { AppError } from '@/types/appError'

/** Settles like `promise`, or rejects with `cancelled` as soon as `signal` aborts. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () =>
      reject(new AppError('cancelled', 'The operation was aborted'))
    )
    promise.then(resolve, reject).finally(unsubscribe)
  })
}

/** Calls `listener` when `signal` aborts, or now if it has. Returns the function that unsubscribes. */
export function subscribeToAbort(
  signal: AbortSignal,
  listener: () => void
): () => void {
  if (signal.aborted) listener()
  signal.addEventListener('abort', listener)
  return () => signal.removeEventListener('abort', listener)
}
