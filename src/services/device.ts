export interface DeviceInfo {
  /** BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[]
  getAppVersion(): string
  isTablet(): boolean
  getFreeMemoryBytes(): Promise<number>
  getTotalMemoryBytes(): Promise<number>
}

/** Each method rejects with `clipboardFailed`. */
export interface Clipboard {
  /** Writes to this device only, where the platform can enforce that. */
  writeLocal(text: string): Promise<void>
  /** Writes to the clipboard that the system shares with the user's other devices. */
  writeShared(text: string): Promise<void>
  clear(): Promise<void>
}

export interface DisplayController {
  /** True sets maximum brightness; false restores the earlier level. */
  setBrightnessOverride(isEnabled: boolean): void
  /** Keeps the screen on until every returned function has been called. */
  acquireWakeLock(): () => void
}

export type HapticPattern = 'impact' | 'selection' | 'success' | 'warning'

export interface Haptics {
  trigger(pattern: HapticPattern): void
}
