import type { Note } from '@/types/note'
import { splitLines } from '@/types/soap'
import { mergeCapturedLines, setCapturedLines } from './capturedLines'
import { maskNewLines, maskLines } from './noteMasking'
import { updateDerivedFields } from './updateDerivedFields'

/** Masks `text` from Document Capture and appends it to O. */
export function insertCapturedText(note: Note, text: string): Note {
  const lines = splitLines(text)
  if (lines.length === 0) return note

  const maskedNote = maskNewLines(note, lines)
  const maskedLines = maskLines(lines, maskedNote.maskMap)
  const capturedLines = [...maskedNote.capturedLines, ...maskedLines]
  return updateDerivedFields(
    setCapturedLines(
      mergeCapturedLines(maskedNote, maskedLines, []),
      capturedLines
    ),
    note
  )
}
