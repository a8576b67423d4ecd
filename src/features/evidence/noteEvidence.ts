import { toMaskedText } from '@/features/masking/maskedText'
import type { Note } from '@/types/note'
import type { Turn } from '@/types/segment'
import { SOAP_KEYS, splitLines } from '@/types/soap'
import { checkLine, type CheckedLine } from './checkLine'
import type { LineEvidence, NoteEvidence } from './evidenceTypes'
import { findOmissions, findSpokenFacts } from './omissions/findOmissions'
import type { SpokenFact } from './omissions/spokenFact'
import type { Mention } from './text/mentions'
import {
  buildTranscriptIndex,
  type TranscriptIndex,
} from './transcript/transcriptIndex'

export interface CheckedNote extends Pick<
  Note,
  'soap' | 'maskMap' | 'language' | 'acceptedLines'
> {
  transcript: Turn[]
}

interface CheckCache {
  signature: string
  index: TranscriptIndex
  spokenFacts: SpokenFact[]
  checkedLineByText: Map<string, CheckedLine>
}

/** Lets an edit cost only its changed lines. An entry is freed with its transcript. */
const cacheByTranscript = new WeakMap<Turn[], CheckCache>()

/** Leaves out `userUnmasked`, which does not change the masked text. */
function getCacheSignature({ maskMap, language }: CheckedNote): string {
  const spans = maskMap.map(({ placeholder, original }) => [
    placeholder,
    original,
  ])
  return JSON.stringify([language, spans])
}

function getCache(note: CheckedNote): CheckCache {
  const { transcript, maskMap, language } = note
  const existingCache = cacheByTranscript.get(transcript)
  const signature = getCacheSignature(note)
  if (existingCache?.signature === signature) return existingCache
  const index = buildTranscriptIndex(
    transcript.map(({ speaker, text }) => ({
      speaker,
      text: toMaskedText(text, maskMap),
    }))
  )
  const cache = {
    signature,
    index,
    spokenFacts: findSpokenFacts(index, language),
    checkedLineByText: new Map(),
  }
  cacheByTranscript.set(transcript, cache)
  return cache
}

function checkLines(
  note: CheckedNote
): { evidence: LineEvidence; mentions: Mention[] }[] {
  const { index, checkedLineByText } = getCache(note)
  const acceptedLines = new Set(note.acceptedLines)
  return SOAP_KEYS.flatMap((soapKey) =>
    splitLines(note.soap[soapKey]).map((text) => {
      const checkedLine = checkedLineByText.get(text) ?? checkLine(text, index)
      checkedLineByText.set(text, checkedLine)
      const { mentions, flags, segmentIndexes, highlightTerms } = checkedLine
      const isAccepted = note.transcript.length === 0 || acceptedLines.has(text)
      return {
        evidence: {
          soapKey,
          text,
          flags: isAccepted ? [] : flags,
          segmentIndexes,
          highlightTerms,
        },
        mentions,
      }
    })
  )
}

/** Compares each line of the note with the masked transcript, and lists what the note leaves out. */
export function checkNoteEvidence(note: CheckedNote): NoteEvidence {
  const lines = checkLines(note)
  return {
    lines: lines.map(({ evidence }) => evidence),
    omissions: findOmissions(
      getCache(note).spokenFacts,
      lines.map(({ mentions }) => mentions)
    ),
  }
}

export function countFlaggedLines(note: CheckedNote): number {
  return checkLines(note).filter(({ evidence }) => evidence.flags.length > 0)
    .length
}
