import { createTermReplacer } from '@/features/dictionary/termReplacer'
import type { DictionaryTerm } from '@/types/dictionaryTerm'
import type { Note } from '@/types/note'
import type { Segment } from '@/types/segment'

/** The transcript so far: an earlier session's segments, then this session's, corrected. */
export interface TranscriptDraft {
  segments: Segment[]
  transcribedUntilMs: number
  setSessionSegments(
    sessionSegments: Segment[],
    transcribedUntilMs: number
  ): void
}

export function createTranscriptDraft(
  note: Note,
  terms: DictionaryTerm[]
): TranscriptDraft {
  const replaceTerms = createTermReplacer(terms)
  const correctedSegments = new WeakMap<Segment, Segment>()
  let lastSessionSegments: Segment[] | null = null

  function correctSegment(segment: Segment): Segment {
    const corrected = correctedSegments.get(segment) ?? {
      ...segment,
      text: replaceTerms(segment.text),
    }
    correctedSegments.set(segment, corrected)
    return corrected
  }

  const draft: TranscriptDraft = {
    segments: note.partialTranscript,
    transcribedUntilMs: note.transcribedUntilMs,

    setSessionSegments(sessionSegments, transcribedUntilMs) {
      draft.transcribedUntilMs = transcribedUntilMs
      if (sessionSegments === lastSessionSegments) return
      lastSessionSegments = sessionSegments
      draft.segments = [
        ...note.partialTranscript,
        ...sessionSegments.map(correctSegment),
      ]
    },
  }
  return draft
}
