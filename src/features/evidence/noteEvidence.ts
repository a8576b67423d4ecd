import { toMaskedText } from '@/features/masking/maskedText'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note } from '@/types/note'
import type { Turn } from '@/types/segment'
import { SOAP_KEYS, splitLines, type SoapKey } from '@/types/soap'
import { checkLine, findFaults } from './checkLine'
import type { NoteEvidence } from './evidenceTypes'
import { findOmissions } from './omissions/findOmissions'
import { parseText, type Mention } from './text/mentions'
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

interface ParsedLine {
  soapKey: SoapKey
  text: string
  mentions: Mention[]
  isAccepted: boolean
}

/** An edit leaves the transcript as it is, so its index is kept for as long as it is. */
const cachedIndexByTranscript = new WeakMap<
  Turn[],
  { maskMap: MaskSpan[]; index: TranscriptIndex }
>()

function getTranscriptIndex({
  transcript,
  maskMap,
}: CheckedNote): TranscriptIndex {
  const cached = cachedIndexByTranscript.get(transcript)
  if (cached?.maskMap === maskMap) return cached.index
  const index = buildTranscriptIndex(
    transcript.map(({ speaker, text }) => ({
      speaker,
      text: toMaskedText(text, maskMap),
    }))
  )
  cachedIndexByTranscript.set(transcript, { maskMap, index })
  return index
}

function parseLines(note: CheckedNote): ParsedLine[] {
  const acceptedLines = new Set(note.acceptedLines)
  return SOAP_KEYS.flatMap((soapKey) =>
    splitLines(note.soap[soapKey]).map((text) => ({
      soapKey,
      text,
      mentions: parseText(text).flatMap(({ mentions }) => mentions),
      isAccepted: note.transcript.length === 0 || acceptedLines.has(text),
    }))
  )
}

/** Compares each line of the note with the masked transcript, and lists what the note leaves out. */
export function checkNoteEvidence(note: CheckedNote): NoteEvidence {
  const index = getTranscriptIndex(note)
  const lines = parseLines(note)
  return {
    lines: lines.map(({ soapKey, text, mentions, isAccepted }) => ({
      soapKey,
      text,
      ...checkLine(mentions, index, isAccepted),
    })),
    omissions: findOmissions(
      lines.map(({ mentions }) => mentions),
      index,
      note.language
    ),
  }
}

export function countFlaggedLines(note: CheckedNote): number {
  const index = getTranscriptIndex(note)
  return parseLines(note).filter(
    ({ mentions, isAccepted }) =>
      !isAccepted && findFaults(mentions, index).length > 0
  ).length
}
