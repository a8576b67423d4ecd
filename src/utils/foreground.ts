import type { AppLifecycle } from '@/services/appLifecycle'
import { waitUntil } from './abort'

export function isAppActive(appLifecycle: AppLifecycle): boolean {
  return appLifecycle.getStatus() === 'active'
}

export function waitUntilActive(
  appLifecycle: AppLifecycle,
  signal: AbortSignal
): Promise<void> {
  return waitUntil(
    () => isAppActive(appLifecycle),
    (listener) => appLifecycle.subscribe(listener),
    signal
  )
}

/** Calls `listener` whenever the app is not active, starting now. Returns the function that unsubscribes. */
export function subscribeToInactive(
  appLifecycle: AppLifecycle,
  listener: () => void
): () => void {
  if (!isAppActive(appLifecycle)) listener()
  return appLifecycle.subscribe((status) => {
    if (status !== 'active') listener()
  })
}
