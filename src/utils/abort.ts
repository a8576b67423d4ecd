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
