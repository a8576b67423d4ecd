import { addHours } from 'date-fns/addHours'
import { isBefore } from 'date-fns/isBefore'
import type { Note } from '@/types/note'
import type { RetentionHours } from '@/types/settings'

/** How long a note that leaving would delete is kept while nobody has dealt with it. */
const PENDING_NOTE_HOURS = 24

type RetentionPolicy = Pick<Note, 'retentionHours' | 'noHistory'>

/** Whether the note is kept only until the clinician has dealt with it. */
export function isTransient({
  retentionHours,
  noHistory,
}: RetentionPolicy): boolean {
  return noHistory || retentionHours === 0
}

export function isDeletedOnLeave(note: Note): boolean {
  return isTransient(note) && note.status === 'ready'
}

/** Counts elapsed hours, so time zones and daylight saving change nothing. */
export function computeExpiresAt(
  start: Date | string,
  policy: RetentionPolicy
): string {
  const hours = isTransient(policy) ? PENDING_NOTE_HOURS : policy.retentionHours
  return addHours(start, hours).toISOString()
}

/** Returns when the note will be deleted, by the device's clock as it reads at `now`. */
export function getDeletionTime(note: Note, now: Date): Date {
  const isClockSetBack = isBefore(now, note.createdAt)
  return new Date((isClockSetBack && note.setBackExpiresAt) || note.expiresAt)
}

export function isExpired(note: Note, now: Date): boolean {
  return !isBefore(now, getDeletionTime(note, now))
}

/** Whether the sweep deletes the note; `openNoteId` is the note on Note Result. */
export function isDueForDeletion(
  note: Note,
  now: Date,
  openNoteId: string | null
): boolean {
  const hasBeenLeft = note.hasBeenOpened && note.id !== openNoteId
  return isExpired(note, now) || (isDeletedOnLeave(note) && hasBeenLeft)
}

export function needsSetBackExpiry(note: Note, now: Date): boolean {
  return note.setBackExpiresAt === null && isBefore(now, note.createdAt)
}

/**
 * A clock set back to before the visit hides the note's age, so the note gets one
 * retention period from `now`. `expiresAt` applies again once the clock is corrected.
 */
export function applySetBackExpiry(note: Note, now: Date): Note {
  return { ...note, setBackExpiresAt: computeExpiresAt(now, note) }
}

export function applyRetentionHours(
  note: Note,
  retentionHours: RetentionHours
): Note {
  const policy = { retentionHours, noHistory: note.noHistory }
  return {
    ...note,
    retentionHours,
    expiresAt: computeExpiresAt(note.createdAt, policy),
    setBackExpiresAt: null,
  }
}
