import { trigger } from 'react-native-haptic-feedback'
import type { HapticPattern, Haptics } from '@/services/device'

const FEEDBACK_TYPES = {
  impact: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const satisfies Record<HapticPattern, string>

export const haptics: Haptics = {
  trigger(pattern) {
    // A warning, such as a paused recording, must be felt on any hardware and setting.
    const isWarning = pattern === 'warning'
    trigger(FEEDBACK_TYPES[pattern], {
      enableVibrateFallback: isWarning,
      ignoreAndroidSystemSettings: isWarning,
    })
  },
}
