import type { Clock } from '@/services/clock'
import type { RecordingGap } from '@/types/note'

/** Buffers arrive every 100 ms, so this long without one means that audio has stopped. */
const STALL_TIMEOUT_MS = 3000

export type GapWithoutOffset = Omit<RecordingGap, 'atMs'>

/** Notices when a started microphone delivers nothing, and measures each gap. */
export interface AudioFlowMonitor {
  /** Call when the microphone has started. */
  expectSamples(): void
  /** Call when the microphone stops on purpose or is taken away. */
  suspend(reason: 'paused' | 'interrupted'): void
  /** Call for each buffer; returns the gap that the buffer ends, if any. */
  noteSamples(): GapWithoutOffset | null
  /** Returns the gap at the end of the recording, unless the clinician chose it. */
  finish(): GapWithoutOffset | null
}

export function createAudioFlowMonitor(
  clock: Clock,
  onStall: () => void
): AudioFlowMonitor {
  let lastSamplesAtMs = clock.getNow().getTime()
  let suspendReason: 'paused' | 'interrupted' | null = null
  let cancelStallTimer: (() => void) | undefined

  function expectSamples(): void {
    cancelStallTimer?.()
    cancelStallTimer = clock.startTimer(onStall, STALL_TIMEOUT_MS)
  }

  // The gap is measured by the clock, since the timer does not run in the background.
  function takeGap(): GapWithoutOffset | null {
    const nowMs = clock.getNow().getTime()
    const gapMs = Math.max(nowMs - lastSamplesAtMs, 0)
    const reason =
      suspendReason ?? (gapMs >= STALL_TIMEOUT_MS ? 'stalled' : null)
    lastSamplesAtMs = nowMs
    suspendReason = null
    return reason && { reason, durationSec: Math.round(gapMs / 1000) }
  }

  return {
    expectSamples,

    suspend(reason) {
      cancelStallTimer?.()
      suspendReason ??= reason
    },

    noteSamples() {
      expectSamples()
      return takeGap()
    },

    finish() {
      cancelStallTimer?.()
      const gap = takeGap()
      return gap?.reason === 'paused' ? null : gap
    },
  }
}
