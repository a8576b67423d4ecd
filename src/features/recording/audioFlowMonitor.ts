import type { Clock } from '@/services/clock'
import type { RecordingGap } from '@/types/note'

/** Buffers arrive every 100 ms, so this long without one means that audio has stopped. */
const STALL_TIMEOUT_MS = 3000

/** Notices when a started microphone delivers nothing, and measures each gap. */
interface AudioFlowMonitor {
  /** Call when the microphone has started. */
  expectSamples(): void
  /** Call when the microphone stops on purpose or is taken away. */
  suspend(reason: 'paused' | 'interrupted'): void
  /** Call for each buffer; `atMs` is its offset in the recorded audio. */
  registerBuffer(atMs: number, bufferMs: number): void
  /** Reports a gap at the end of the recording, unless the clinician chose it. */
  finish(atMs: number): void
}

interface AudioFlowListener {
  onStall(): void
  onGap(gap: RecordingGap): void
}

export function createAudioFlowMonitor(
  clock: Clock,
  { onStall, onGap }: AudioFlowListener
): AudioFlowMonitor {
  let lastSamplesAtMs = clock.getNow().getTime()
  let suspendReason: 'paused' | 'interrupted' | null = null
  /** A busy JavaScript thread delays buffers without losing them, so a stall is reported late. */
  let pendingStall: { atMs: number; missingMs: number } | null = null
  let cancelStallTimer: (() => void) | undefined

  function expectSamples(): void {
    cancelStallTimer?.()
    cancelStallTimer = clock.startTimer(onStall, STALL_TIMEOUT_MS)
  }

  // A gap is measured by the clock, since the timer does not run in the background.
  function takeIntervalMs(): number {
    const previousMs = lastSamplesAtMs
    lastSamplesAtMs = clock.getNow().getTime()
    return Math.max(lastSamplesAtMs - previousMs, 0)
  }

  function reportGap(
    reason: RecordingGap['reason'],
    atMs: number,
    durationMs: number
  ): void {
    onGap({ reason, atMs, durationSec: Math.round(durationMs / 1000) })
  }

  function settleStall(): void {
    if (pendingStall && pendingStall.missingMs >= STALL_TIMEOUT_MS) {
      reportGap('stalled', pendingStall.atMs, pendingStall.missingMs)
    }
    pendingStall = null
  }

  function endInterval(atMs: number, intervalMs: number): void {
    settleStall()
    if (suspendReason) {
      reportGap(suspendReason, atMs, intervalMs)
    } else if (intervalMs >= STALL_TIMEOUT_MS) {
      pendingStall = { atMs, missingMs: intervalMs }
    }
    suspendReason = null
  }

  return {
    expectSamples,

    suspend(reason) {
      cancelStallTimer?.()
      settleStall()
      suspendReason ??= reason
    },

    registerBuffer(atMs, bufferMs) {
      expectSamples()
      const intervalMs = takeIntervalMs()
      if (pendingStall && intervalMs < bufferMs) {
        // Faster than real time: this buffer was queued during the stall.
        pendingStall.missingMs -= bufferMs - intervalMs
      } else {
        endInterval(atMs, intervalMs)
      }
    },

    finish(atMs) {
      cancelStallTimer?.()
      if (suspendReason !== 'paused') endInterval(atMs, takeIntervalMs())
      settleStall()
    },
  }
}
