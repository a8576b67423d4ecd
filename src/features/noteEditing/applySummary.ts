import type { Note, SummaryVersion } from '@/types/note'
import { mapSoap } from '@/types/soap'
import { mergeCapturedLines } from './capturedLines'
import { maskNewLines, maskSection } from './noteMasking'
import { listSoapLines } from './noteTexts'
import { updateDerivedFields } from './updateDerivedFields'

/** A summariser's reply; `soap` may be unmasked. */
export type Summary = Pick<SummaryVersion, 'soap' | 'summaryOrigin' | 'preset'>

/** Returns the version for Undo to restore, or null before the first summary. */
function getUndoVersion(note: Note): SummaryVersion | null {
  const { preset, soap, summaryOrigin, acceptedLines, hasEdits } = note
  // No warning precedes this summary, so it must not discard the last copy of the edits.
  if (!hasEdits && note.previousSummary?.hasEdits) return note.previousSummary
  if (summaryOrigin === null && !hasEdits) return null
  return { preset, soap, summaryOrigin, acceptedLines, hasEdits }
}

/** Replaces the sections with the masked `summary`, and keeps the current ones for Undo. */
export function applySummary(note: Note, summary: Summary): Note {
  const maskedNote = maskNewLines(note, listSoapLines(summary.soap))
  const { maskMap, capturedLines } = maskedNote
  const version: SummaryVersion = {
    preset: summary.preset,
    soap: mapSoap(summary.soap, (text) => maskSection(text, maskMap)),
    summaryOrigin: summary.summaryOrigin,
    acceptedLines: [],
    hasEdits: false,
  }
  return updateDerivedFields(
    {
      ...maskedNote,
      ...mergeCapturedLines(version, capturedLines, capturedLines),
      previousSummary: getUndoVersion(maskedNote),
    },
    note
  )
}

/** Restores the version that `applySummary` kept. */
export function undoSummary(note: Note): Note {
  if (note.previousSummary === null) return note
  return updateDerivedFields(
    { ...note, ...note.previousSummary, previousSummary: null },
    note
  )
}
