import type { AppLifecycle } from '@/services/appLifecycle'
import { waitUntil } from '@/utils/abort'

interface GpuGate {
  /** Resolves false when `signal` aborts first. */
  waitUntilOpen(signal: AbortSignal): Promise<boolean>
  /** Calls `listener` when GPU work must stop. Returns the function that unsubscribes. */
  subscribeToClose(listener: () => void): () => void
}

/** iOS fails GPU work outside the foreground. Without a GPU the gate is always open. */
export function createGpuGate(
  appLifecycle: Pick<AppLifecycle, 'getStatus' | 'subscribe'>,
  usesGpu: boolean
): GpuGate {
  const isOpen = (): boolean =>
    !usesGpu || appLifecycle.getStatus() === 'active'

  return {
    waitUntilOpen: (signal) =>
      waitUntil(isOpen, appLifecycle.subscribe, signal).then(
        () => true,
        () => false
      ),
    subscribeToClose(listener) {
      if (!isOpen()) listener()
      return appLifecycle.subscribe(() => {
        if (!isOpen()) listener()
      })
    },
  }
}
