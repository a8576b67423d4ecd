import { countFlaggedLines } from '@/features/evidence/noteEvidence'
import type { Note } from '@/types/note'

/** Sets `flagCount` and `copyStatus` of `note`, which is an edit of `previousNote`. */
export function updateDerivedFields(note: Note, previousNote: Note): Note {
  const hasOutputChanged =
    note.soap !== previousNote.soap || note.maskMap !== previousNote.maskMap
  const isCopyOutdated = hasOutputChanged && note.copyStatus === 'copied'
  return {
    ...note,
    flagCount: countFlaggedLines(note),
    copyStatus: isCopyOutdated ? 'outdated' : note.copyStatus,
  }
}
