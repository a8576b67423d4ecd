import type {
  AuthenticationMethod,
  AuthenticationResult,
  Authenticator,
} from '@/services/authenticator'
import type {
  Clipboard,
  DeviceInfo,
  DisplayController,
  HapticPattern,
  Haptics,
} from '@/services/device'
import type { NetworkMonitor } from '@/services/network'
import { AppError } from '@/types/appError'
import { createListeners } from './listeners'

interface AuthenticatorStandIn extends Authenticator {
  method: AuthenticationMethod
  /** The answer to each prompt; a promise keeps the prompt open until it settles. */
  result: AuthenticationResult | Promise<AuthenticationResult>
  promptCount: number
}

export function createAuthenticatorStandIn(): AuthenticatorStandIn {
  const authenticator: AuthenticatorStandIn = {
    method: 'face',
    result: 'success',
    promptCount: 0,
    getMethod: async () => authenticator.method,
    async authenticate() {
      authenticator.promptCount++
      return authenticator.result
    },
  }
  return authenticator
}

interface ClipboardStandIn extends Clipboard {
  content: { text: string; isShared: boolean } | null
  isFailing: boolean
}

export function createClipboardStandIn(): ClipboardStandIn {
  async function setContent(
    content: ClipboardStandIn['content']
  ): Promise<void> {
    if (clipboard.isFailing) {
      throw new AppError('clipboardFailed', 'The clipboard is unavailable')
    }
    clipboard.content = content
  }

  const clipboard: ClipboardStandIn = {
    content: null,
    isFailing: false,
    writeLocal: (text) => setContent({ text, isShared: false }),
    writeShared: (text) => setContent({ text, isShared: true }),
    clear: () => setContent(null),
  }
  return clipboard
}

interface DeviceInfoStandIn extends DeviceInfo {
  languageTags: string[]
  deviceType: 'phone' | 'tablet'
  freeMemoryBytes: number
  totalMemoryBytes: number
}

export function createDeviceInfoStandIn(): DeviceInfoStandIn {
  const deviceInfo: DeviceInfoStandIn = {
    languageTags: ['en-GB'],
    deviceType: 'phone',
    freeMemoryBytes: 3.9e9,
    totalMemoryBytes: 8e9,
    getLanguageTags: () => deviceInfo.languageTags,
    getAppVersion: () => '0.1.0',
    isTablet: () => deviceInfo.deviceType === 'tablet',
    getFreeMemoryBytes: async () => deviceInfo.freeMemoryBytes,
    getTotalMemoryBytes: async () => deviceInfo.totalMemoryBytes,
  }
  return deviceInfo
}

interface DisplayControllerStandIn extends DisplayController {
  isBrightnessOverridden: boolean
  wakeLockCount: number
}

export function createDisplayControllerStandIn(): DisplayControllerStandIn {
  const displayController: DisplayControllerStandIn = {
    isBrightnessOverridden: false,
    wakeLockCount: 0,
    setBrightnessOverride(isEnabled) {
      displayController.isBrightnessOverridden = isEnabled
    },
    acquireWakeLock() {
      displayController.wakeLockCount++
      return () => void displayController.wakeLockCount--
    },
  }
  return displayController
}

interface HapticsStandIn extends Haptics {
  patterns: HapticPattern[]
}

export function createHapticsStandIn(): HapticsStandIn {
  const patterns: HapticPattern[] = []
  return { patterns, trigger: (pattern) => void patterns.push(pattern) }
}

interface NetworkMonitorStandIn extends NetworkMonitor {
  setConnected(isConnected: boolean): void
}

export function createNetworkMonitorStandIn(): NetworkMonitorStandIn {
  const listeners = createListeners<boolean>()
  let isCurrentlyConnected = true
  return {
    isConnected: async () => isCurrentlyConnected,
    subscribe: listeners.subscribe,
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected
      listeners.notify(isConnected)
    },
  }
}
