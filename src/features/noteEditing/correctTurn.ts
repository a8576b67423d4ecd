import { toDisplayText } from '@/features/masking/displayText'
import { toMaskedText } from '@/features/masking/maskedText'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note } from '@/types/note'
import type { Turn } from '@/types/segment'
import { splitLines } from '@/types/soap'
import { maskNewTurns } from './noteMasking'
import { updateDerivedFields } from './updateDerivedFields'

/**
 * The transcript is stored unmasked. Placeholders stay if an original would not
 * be masked again, as when `[NAME1]s` becomes the different word "Graces".
 */
function restoreOriginals(displayText: string, maskMap: MaskSpan[]): string {
  const restoredText = toDisplayText(
    displayText,
    maskMap.map((span) => ({ ...span, userUnmasked: true }))
  )
  const isReversible =
    toMaskedText(restoredText, maskMap) === toMaskedText(displayText, maskMap)
  return isReversible ? restoredText : displayText
}

/** `correction.text` is display text, with placeholders. */
export function correctTurn(
  note: Note,
  segmentIndex: number,
  correction: Turn
): Note {
  const segment = note.transcript[segmentIndex]
  if (!segment) {
    throw new RangeError(
      `segmentIndex ${segmentIndex} is not in the transcript`
    )
  }

  const displayText = splitLines(correction.text).join(' ')
  const text =
    displayText === toDisplayText(segment.text, note.maskMap)
      ? segment.text
      : restoreOriginals(displayText, note.maskMap)
  const transcript = [...note.transcript]
  transcript[segmentIndex] = { ...segment, speaker: correction.speaker, text }

  // An answer is recognised as an identifier from the question before it.
  const adjacentTurns = transcript.slice(
    Math.max(segmentIndex - 1, 0),
    segmentIndex + 2
  )
  return updateDerivedFields(
    maskNewTurns({ ...note, transcript }, adjacentTurns),
    note
  )
}
