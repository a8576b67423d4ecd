import { useEffect } from 'react'
import { useAppStores } from '@/stores/useAppStores'
import { useIsScreenVisible } from '../useIsScreenVisible'

/** Keeps the display awake at maximum brightness while the calling screen is visible. */
export function useScanDisplay(): void {
  const { displayController } = useAppStores().services
  const isVisible = useIsScreenVisible()
  useEffect(() => {
    if (!isVisible) return
    displayController.setBrightnessOverride(true)
    const releaseWakeLock = displayController.acquireWakeLock()
    return () => {
      displayController.setBrightnessOverride(false)
      releaseWakeLock()
    }
  }, [displayController, isVisible])
}
