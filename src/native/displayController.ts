import type { DisplayController } from '@/services/device'
import type { Spec as DisplayModule } from './specs/NativeDisplay'

export function createDisplayController(
  display: DisplayModule
): DisplayController {
  const wakeLocks = new Set<() => void>()

  return {
    setBrightnessOverride: (isEnabled) =>
      display.setBrightnessOverride(isEnabled),
    acquireWakeLock() {
      const releaseWakeLock = (): void => {
        wakeLocks.delete(releaseWakeLock)
        display.setKeepAwake(wakeLocks.size > 0)
      }
      wakeLocks.add(releaseWakeLock)
      display.setKeepAwake(true)
      return releaseWakeLock
    },
  }
}
