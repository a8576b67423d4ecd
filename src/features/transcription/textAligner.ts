import type { SpeakerRun } from '@/features/speakers/speakerTracker'
import type { TimedText } from '@/services/speech'
import { convertSamplesToMs } from '@/types/audio'
import type { Phrase } from './transcriber'

/** Text further than this from every run is speech that the detector missed. */
const MAX_RUN_DISTANCE_MS = 1000
const MAX_CONTINUATION_GAP_MS = 500

/** Pairs the system engine's text with speaker runs; either can arrive first. */
interface TextAligner {
  addTexts(texts: TimedText[]): void
  addRuns(runs: SpeakerRun[]): void
  /** Removes and returns the text that ends by `completedMs`, where the runs are final. */
  takePhrases(completedMs: number): Phrase[]
  getWaitingTexts(): TimedText[]
}

/** Returns the time in common, or the negated gap when there is none. */
function measureOverlapMs(text: TimedText, run: SpeakerRun): number {
  return (
    Math.min(text.endMs, convertSamplesToMs(run.endSample)) -
    Math.max(text.startMs, convertSamplesToMs(run.startSample))
  )
}

function findClosestRun(
  text: TimedText,
  runs: SpeakerRun[]
): SpeakerRun | null {
  let closestRun: SpeakerRun | null = null
  let maxOverlapMs = -MAX_RUN_DISTANCE_MS
  for (const run of runs) {
    const overlapMs = measureOverlapMs(text, run)
    if (overlapMs <= maxOverlapMs) continue
    closestRun = run
    maxOverlapMs = overlapMs
  }
  return closestRun
}

export function createTextAligner(): TextAligner {
  const waitingTexts: TimedText[] = []
  let runs: SpeakerRun[] = []
  let previousEndMs = -Infinity

  function alignText(text: TimedText): Phrase {
    const isContinuation =
      text.startMs - previousEndMs <= MAX_CONTINUATION_GAP_MS
    previousEndMs = text.endMs
    runs = runs.filter(
      (run) =>
        convertSamplesToMs(run.endSample) > text.startMs - MAX_RUN_DISTANCE_MS
    )
    const turn = findClosestRun(text, runs)?.turn ?? null
    return { ...text, turn, isContinuation }
  }

  return {
    addTexts(texts) {
      waitingTexts.push(...texts.filter(({ text }) => text.trim() !== ''))
    },
    addRuns(newRuns) {
      runs.push(...newRuns)
    },
    takePhrases(completedMs) {
      const index = waitingTexts.findIndex(({ endMs }) => endMs > completedMs)
      const readyCount = index === -1 ? waitingTexts.length : index
      return waitingTexts.splice(0, readyCount).map(alignText)
    },
    getWaitingTexts: () => waitingTexts,
  }
}
