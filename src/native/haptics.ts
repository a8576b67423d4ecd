import type { HapticPattern, Haptics } from '@/services/device'

const FEEDBACK_TYPES = {
  impact: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
} as const satisfies Record<Exclude<HapticPattern, 'warning'>, string>

interface HapticsLibraries {
  triggerFeedback(
    type: (typeof FEEDBACK_TYPES)[keyof typeof FEEDBACK_TYPES]
  ): void
  vibrate(): void
}

export function createHaptics({
  triggerFeedback,
  vibrate,
}: HapticsLibraries): Haptics {
  return {
    trigger(pattern) {
      // A warning, such as a paused recording, must be felt with the screen off. The
      // library uses Core Haptics, which iOS stops in the background and during a call.
      if (pattern === 'warning') vibrate()
      else triggerFeedback(FEEDBACK_TYPES[pattern])
    },
  }
}
