import { isSameDay } from 'date-fns/isSameDay'
import { sortNewestFirst } from '@/features/notes/noteLists'
import type { Note } from '@/types/note'
import { isTransient } from './retentionRules'

const LATEST_NOTE_COUNT = 3

export interface RecordLists {
  /** Notes that are lost unless the clinician deals with them. */
  pendingNotes: Note[]
  latestNotes: Note[]
}

/** Returns the notes that Record offers, newest first. */
export function listNotesForRecord(
  notesById: Record<string, Note>,
  now: Date
): RecordLists {
  const notes = sortNewestFirst(
    Object.values(notesById).filter(({ status }) => status !== 'recording')
  )
  const isPending = (note: Note): boolean =>
    isTransient(note) || note.errorCode === 'appTerminated'
  return {
    pendingNotes: notes.filter(isPending),
    latestNotes: notes
      .filter((note) => !isPending(note))
      .slice(0, LATEST_NOTE_COUNT)
      .filter((note) => isSameDay(note.createdAt, now)),
  }
}
