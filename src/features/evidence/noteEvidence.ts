import type { Note } from '@/types/note'
import { SOAP_KEYS, splitLines } from '@/types/soap'
import type { EvidenceFlag, NoteEvidence } from './evidenceTypes'

export type CheckedNote = Pick<
  Note,
  'soap' | 'transcript' | 'maskMap' | 'language' | 'acceptedLines'
>

function findNumbers(text: string): string[] {
  return text.replace(/\[[A-Z]+\d+\]/g, '').match(/\d+(?:\.\d+)?/g) ?? []
}

/** Compares each line of the note with the transcript. */
export function checkNoteEvidence(note: CheckedNote): NoteEvidence {
  const numbersByTurn = note.transcript.map(({ text }) => findNumbers(text))
  const spokenNumbers = new Set(numbersByTurn.flat())
  const lines = SOAP_KEYS.flatMap((soapKey) =>
    splitLines(note.soap[soapKey]).map((text) => {
      const numbers = findNumbers(text)
      const isChecked =
        note.transcript.length > 0 && !note.acceptedLines.includes(text)
      const flags = numbers
        .filter((number) => isChecked && !spokenNumbers.has(number))
        .map((number): EvidenceFlag => ({ kind: 'numberNotSpoken', number }))
      const segmentIndexes = numbersByTurn.flatMap((turnNumbers, index) =>
        turnNumbers.some((number) => numbers.includes(number)) ? [index] : []
      )
      return { soapKey, text, flags, segmentIndexes, highlightTerms: numbers }
    })
  )
  return { lines, omissions: [] }
}

export function countFlaggedLines(note: CheckedNote): number {
  return checkNoteEvidence(note).lines.filter(({ flags }) => flags.length > 0)
    .length
}
