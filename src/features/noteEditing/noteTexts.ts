import type { Note } from '@/types/note'
import { SOAP_KEYS, splitLines, type Soap } from '@/types/soap'

export function listSoapLines(soap: Soap): string[] {
  return SOAP_KEYS.flatMap((key) => splitLines(soap[key]))
}

/** Returns the masked lines of the current summary and of the one that Undo restores. */
export function listSummaryLines(note: Note): string[] {
  const previousLines = note.previousSummary
    ? listSoapLines(note.previousSummary.soap)
    : []
  return [...listSoapLines(note.soap), ...previousLines]
}

/** Returns the unmasked turns, then the masked summary lines. */
export function listNoteTexts(note: Note): string[] {
  return [
    ...note.transcript.map((segment) => segment.text),
    ...listSummaryLines(note),
  ]
}
