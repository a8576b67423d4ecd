import {
  checkNoteEvidence,
  type CheckedNote,
} from '@/features/evidence/noteEvidence'
import type { Turn } from '@/types/segment'
import { EMPTY_SOAP } from '@/types/soap'

/** A turn that starts with `C: ` or `P: ` has that speaker; any other is unlabelled. */
function parseTurn(turn: string): Turn {
  if (turn.startsWith('C: '))
    return { speaker: 'clinician', text: turn.slice(3) }
  if (turn.startsWith('P: ')) return { speaker: 'patient', text: turn.slice(3) }
  return { speaker: 'unknown', text: turn }
}

/** Returns a note with `section` as its S, in the language of `turns`. */
export function buildCheckedNote(turns: string[], section = ''): CheckedNote {
  return {
    language: /[ぁ-ん]/.test(turns.join('')) ? 'ja' : 'en',
    transcript: turns.map(parseTurn),
    soap: { ...EMPTY_SOAP, s: section },
    maskMap: [],
    acceptedLines: [],
  }
}

export function findLineFlags(turns: string[], line: string) {
  return checkNoteEvidence(buildCheckedNote(turns, line)).lines[0]?.flags
}
