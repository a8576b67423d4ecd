import type { SpeakerTurn } from '@/features/speakers/speakerClusters'
import type { Segment } from '@/types/segment'
import { joinTexts } from './joinTexts'
import type { Phrase } from './transcriber'

const MAX_SEGMENT_MS = 30_000

/** Builds the transcript of a session from its phrases. */
interface SegmentList {
  addPhrases(phrases: Phrase[]): void
  /** Returns the segments with current labels; unchanged ones keep their identity. */
  getSegments(isLabelled: boolean): Segment[]
}

interface Entry {
  turn: SpeakerTurn | null
  segment: Segment
}

/** `offsetMs` is added to every time. */
export function createSegmentList(offsetMs: number): SegmentList {
  const entries: Entry[] = []

  // Unbroken speech stays in one segment, so that a name or a number is not divided.
  function addPhrase({ turn, isContinuation, ...timedText }: Phrase): void {
    const startMs = offsetMs + Math.round(timedText.startMs)
    const endMs = offsetMs + Math.round(timedText.endMs)
    const text = timedText.text.trim()
    const lastEntry = entries.at(-1)
    if (
      isContinuation &&
      lastEntry?.turn === turn &&
      endMs - lastEntry.segment.startMs <= MAX_SEGMENT_MS
    ) {
      const joinedText = joinTexts([lastEntry.segment.text, text])
      lastEntry.segment = { ...lastEntry.segment, endMs, text: joinedText }
    } else {
      entries.push({
        turn,
        segment: { startMs, endMs, speaker: 'unknown', text },
      })
    }
  }

  return {
    addPhrases: (phrases) => phrases.forEach(addPhrase),
    getSegments: (isLabelled) =>
      entries.map((entry) => {
        // Text outside every turn has not matched the voiceprint, so it is the patient's.
        const speaker = isLabelled
          ? (entry.turn?.getSpeaker() ?? 'patient')
          : 'unknown'
        if (speaker !== entry.segment.speaker) {
          entry.segment = { ...entry.segment, speaker }
        }
        return entry.segment
      }),
  }
}
