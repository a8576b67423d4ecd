import { endOfDay } from 'date-fns/endOfDay'
import { startOfDay } from 'date-fns/startOfDay'
import { sortNewestFirst } from '@/features/notes/noteLists'
import type { Note } from '@/types/note'
import { isTransient } from './retentionRules'

const LATEST_NOTE_COUNT = 3

export interface RecordLists {
  /** Notes that are lost unless the clinician deals with them. */
  pendingNotes: Note[]
  /** Today's newest notes, and today's failed ones, which later visits must not displace. */
  latestNotes: Note[]
}

function isPending(note: Note): boolean {
  return isTransient(note) || note.errorCode === 'appTerminated'
}

/** Returns the notes that Record offers, newest first. */
export function listNotesForRecord(
  notesById: Record<string, Note>,
  now: Date
): RecordLists {
  const notes = Object.values(notesById).filter(
    ({ status }) => status !== 'recording'
  )
  // This runs on every change of any note, so it compares ISO text and parses no date.
  const dayStart = startOfDay(now).toISOString()
  const dayEnd = endOfDay(now).toISOString()
  const todaysNotes = notes.filter(
    ({ createdAt }) => createdAt >= dayStart && createdAt <= dayEnd
  )
  return {
    pendingNotes: sortNewestFirst(notes.filter(isPending)),
    latestNotes: sortNewestFirst(
      todaysNotes.filter((note) => !isPending(note))
    ).filter(
      (note, index) => index < LATEST_NOTE_COUNT || note.status === 'failed'
    ),
  }
}
