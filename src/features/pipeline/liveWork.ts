import type { Segment } from '@/types/segment'
import { getNote, type NoteJob } from './pipelineContext'

/** Audio between two evaluations of the prompt. */
export const PREFILL_INTERVAL_MS = 20_000

/** The prompt is not evaluated while transcription is further behind than this. */
const MAX_PREFILL_BACKLOG_MS = 2000

/** What is kept current during a recording, so that little is left to do at Stop. */
export interface LiveWork {
  showTranscript(segments: Segment[], partialText: string): void
  prefillIfDue(
    segments: Segment[],
    processedMs: number,
    backlogMs: number
  ): void
}

export function createLiveWork(job: NoteJob): LiveWork {
  const { noteId, progress, summaryRouter, signal, buildMaskMap } = job
  let prefilledSegments: Segment[] | null = null
  let nextPrefillMs = 0
  let isPrefilling = false

  return {
    showTranscript(segments, partialText) {
      const { liveTranscript } = progress.getState()
      if (liveTranscript?.noteId !== noteId) return
      const maskMap =
        segments === liveTranscript.segments
          ? liveTranscript.maskMap
          : buildMaskMap(segments)
      progress.setState({
        liveTranscript: { ...liveTranscript, segments, partialText, maskMap },
      })
    },

    prefillIfDue(segments, processedMs, backlogMs) {
      const isDue =
        processedMs >= nextPrefillMs && segments !== prefilledSegments
      if (!isDue || isPrefilling || backlogMs > MAX_PREFILL_BACKLOG_MS) return

      prefilledSegments = segments
      nextPrefillMs = processedMs + PREFILL_INTERVAL_MS
      isPrefilling = true
      const note = {
        ...getNote(job, noteId),
        transcript: segments,
        maskMap: buildMaskMap(segments),
      }
      // A failure only costs time: the summary evaluates whatever is not cached.
      void Promise.allSettled([summaryRouter.prefillNote(note, signal)]).then(
        () => {
          isPrefilling = false
        }
      )
    },
  }
}
