import { AppError } from '@/types/appError'

/** React Native's `AbortSignal` has no `throwIfAborted` and no `reason`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AppError('cancelled', 'The operation was aborted')
  }
}

/** Resolves once `isSatisfied` is true, testing it on each call of the subscribed listener. */
export function waitUntil(
  isSatisfied: () => boolean,
  subscribe: (listener: () => void) => () => void,
  signal: AbortSignal
): Promise<void> {
  return new Promise((resolve, reject) => {
    const checkCondition = (): void => {
      if (!signal.aborted && !isSatisfied()) return
      unsubscribe()
      signal.removeEventListener('abort', checkCondition)
      if (signal.aborted) {
        reject(new AppError('cancelled', 'The wait was aborted'))
      } else {
        resolve()
      }
    }
    const unsubscribe = subscribe(checkCondition)
    signal.addEventListener('abort', checkCondition)
    checkCondition()
  })
}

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
