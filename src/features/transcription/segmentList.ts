import type { SpeakerRun } from '@/features/speakers/speakerTracker'
import type { Segment, Speaker } from '@/types/segment'
import { joinTexts } from './joinTexts'
import type { Phrase } from './transcriber'

const MAX_SEGMENT_MS = 30_000

/** Builds the transcript of a session from its phrases. */
export interface SegmentList {
  addPhrases(phrases: Phrase[]): void
  /** Returns the segments with current labels; unchanged ones keep their identity. */
  getSegments(isLabelled: boolean): Segment[]
}

interface Entry {
  run: SpeakerRun | null
  segment: Segment
}

/** Speech outside every run has no similarity to the voiceprint, so it is the patient's. */
function getSpeaker(run: SpeakerRun | null): Speaker {
  return run?.getSpeaker() ?? 'patient'
}

export function createSegmentList(offsetMs: number): SegmentList {
  const entries: Entry[] = []

  function addPhrase({ run, isContinuation, ...timedText }: Phrase): void {
    const startMs = offsetMs + Math.round(timedText.startMs)
    const endMs = offsetMs + Math.round(timedText.endMs)
    const text = timedText.text.trim()
    const last = entries.at(-1)
    if (
      last &&
      isContinuation &&
      getSpeaker(last.run) === getSpeaker(run) &&
      endMs - last.segment.startMs <= MAX_SEGMENT_MS
    ) {
      const joinedText = joinTexts([last.segment.text, text])
      last.segment = { ...last.segment, endMs, text: joinedText }
    } else {
      entries.push({
        run,
        segment: { startMs, endMs, speaker: 'unknown', text },
      })
    }
  }

  return {
    addPhrases: (phrases) => phrases.forEach(addPhrase),
    getSegments: (isLabelled) =>
      entries.map((entry) => {
        const speaker = isLabelled ? getSpeaker(entry.run) : 'unknown'
        if (speaker !== entry.segment.speaker) {
          entry.segment = { ...entry.segment, speaker }
        }
        return entry.segment
      }),
  }
}
