import type { Clock } from '@/services/clock'

export interface ManualClock extends Clock {
  /** Changes the time of day without running timers, as a user's change of the clock does. */
  setNow(now: Date): void
  /** Moves time forward, running each timer that falls due. */
  advance(durationMs: number): void
}

export function createManualClock(
  start = new Date('2027-03-01T09:00:00Z')
): ManualClock {
  const timers = new Set<{ dueMs: number; callback: () => void }>()
  let elapsedMs = 0
  let originMs = start.getTime()

  return {
    getNow: () => new Date(originMs + elapsedMs),

    setNow(now) {
      originMs = now.getTime() - elapsedMs
    },

    startTimer(callback, delayMs) {
      const timer = { dueMs: elapsedMs + delayMs, callback }
      timers.add(timer)
      return () => timers.delete(timer)
    },

    advance(durationMs) {
      const endMs = elapsedMs + durationMs
      for (;;) {
        const [timer] = [...timers].sort(
          (first, second) => first.dueMs - second.dueMs
        )
        if (timer === undefined || timer.dueMs > endMs) break
        timers.delete(timer)
        elapsedMs = timer.dueMs
        timer.callback()
      }
      elapsedMs = endMs
    },
  }
}
