import { splitDisplayText } from '@/features/masking/displayText'
import { addManualSpan } from '@/features/masking/maskMap'
import type { MaskSpan, MaskType } from '@/types/maskSpan'
import type { Note } from '@/types/note'
import { applyMaskMap } from './noteMasking'
import { listNoteTexts } from './noteTexts'
import { updateDerivedFields } from './updateDerivedFields'

export type MissedTextIssue = 'alreadyMasked' | 'notFound'

/** Changes what this phone shows and copies locally; stored lines stay masked. */
export function setSpanUnmasked(
  note: Note,
  placeholder: string,
  userUnmasked: boolean
): Note {
  const maskMap = note.maskMap.map((span) =>
    span.placeholder === placeholder ? { ...span, userUnmasked } : span
  )
  return updateDerivedFields({ ...note, maskMap }, note)
}

/** Masks every occurrence of `original`, which the detectors missed. */
export function maskMissedText(
  note: Note,
  original: string,
  type: MaskType
): Note {
  const maskMap = addManualSpan(
    note.maskMap,
    original,
    type,
    listNoteTexts(note)
  )
  return updateDerivedFields(applyMaskMap(note, maskMap), note)
}

/** For matching only. The type `name` would also add each word of `text` as a span. */
function addWholeSpan(maskMap: MaskSpan[], text: string): MaskSpan[] {
  return addManualSpan(maskMap, text, 'address', [])
}

function containsSpan(text: string, spans: MaskSpan[]): boolean {
  return splitDisplayText(text, spans).some((part) => part.span !== null)
}

/** Returns why `maskMissedText` would hide nothing, as after a typing error, or null. */
export function findMissedTextIssue(
  note: Note,
  original: string
): MissedTextIssue | null {
  const texts = listNoteTexts(note)
  const spans = addWholeSpan([], original)
  const originals = note.maskMap.map((span) => span.original)
  if (![...originals, ...texts].some((text) => containsSpan(text, spans))) {
    return 'notFound'
  }
  const maskMap = addWholeSpan(note.maskMap, original)
  return maskMap === note.maskMap ? 'alreadyMasked' : null
}

/**
 * Whether `text` holds a placeholder or an original, or is a part of an
 * original. Such text must not enter the dictionary, which outlives the note
 * and can be exported, so `userUnmasked` is ignored.
 */
export function overlapsMaskedSpan(text: string, maskMap: MaskSpan[]): boolean {
  const textSpans = addWholeSpan([], text)
  return (
    containsSpan(text, maskMap) ||
    maskMap.some((span) => containsSpan(span.original, textSpans))
  )
}
