import { addHours } from 'date-fns/addHours'
import { isBefore } from 'date-fns/isBefore'
import type { NotesStore } from '@/features/notes/notesStore'
import type { SettingsStore } from '@/features/settings/settingsStore'
import type { Clock } from '@/services/clock'
import type { Note } from '@/types/note'
import { RETENTION_HOURS_OPTIONS, type RetentionHours } from '@/types/settings'
import {
  applyRetentionHours,
  applySetBackExpiry,
  getDeletionTime,
  isDueForDeletion,
  needsSetBackExpiry,
} from './retentionRules'

const MAX_RETENTION_HOURS = Math.max(...RETENTION_HOURS_OPTIONS)

/** Bounds how long a change of the device's clock goes unnoticed in the foreground. */
const MAX_SWEEP_INTERVAL_MS = 60_000

export interface Retention {
  /** Hides every note that is due before it returns, then deletes them. Never rejects. */
  sweepNotes(): Promise<void>
  countNotesDeletedBy(retentionHours: RetentionHours): Promise<number>
  changeRetention(retentionHours: RetentionHours): Promise<void>
}

interface RetentionDependencies {
  clock: Clock
  notes: NotesStore
  settings: SettingsStore
}

export function createRetention({
  clock,
  notes,
  settings,
}: RetentionDependencies): Retention {
  let cancelSweepTimer: (() => void) | undefined

  function listNotes(): Note[] {
    return Object.values(notes.getState().notesById)
  }

  function findDueNotes(candidateNotes: Note[]): Note[] {
    const { openNoteId } = notes.getState()
    const now = clock.getNow()
    return candidateNotes.filter(
      (note) =>
        note.status !== 'recording' && isDueForDeletion(note, now, openNoteId)
    )
  }

  function scheduleNextSweep(): void {
    const now = clock.getNow()
    const delayMs = listNotes()
      .map((note) => getDeletionTime(note, now).getTime() - now.getTime())
      .filter((remainingMs) => remainingMs > 0)
      .reduce((first, second) => Math.min(first, second), MAX_SWEEP_INTERVAL_MS)
    cancelSweepTimer?.()
    cancelSweepTimer = clock.startTimer(sweepNotes, delayMs)
  }

  async function sweepNotes(): Promise<void> {
    const { deleteNotes, updateNote, retryDeletions, unreadableNotes } =
      notes.getState()
    const now = clock.getNow()
    // An unreadable note's own retention is unknown, so the longest applies.
    const expiredUnreadableNotes = unreadableNotes.filter(
      (note) => !isBefore(now, addHours(note.createdAt, MAX_RETENTION_HOURS))
    )

    const operations = [
      retryDeletions(),
      deleteNotes(
        [...findDueNotes(listNotes()), ...expiredUnreadableNotes].map(
          ({ id }) => id
        )
      ),
      ...listNotes()
        .filter((note) => needsSetBackExpiry(note, now))
        .map((note) =>
          updateNote(note.id, (current) => applySetBackExpiry(current, now))
        ),
    ]
    scheduleNextSweep()
    // The next sweep repeats whatever fails here.
    await Promise.allSettled(operations)
  }

  async function findNotesDeletedBy(
    retentionHours: RetentionHours
  ): Promise<Note[]> {
    await notes.getState().loadNotes()
    return findDueNotes(
      listNotes().map((note) => applyRetentionHours(note, retentionHours))
    )
  }

  async function updateNotes(retentionHours: RetentionHours): Promise<void> {
    const changedNotes = listNotes().filter(
      (note) => note.retentionHours !== retentionHours
    )
    for (const { id } of changedNotes) {
      await notes
        .getState()
        .updateNote(id, (note) => applyRetentionHours(note, retentionHours))
    }
  }

  return {
    sweepNotes,
    countNotesDeletedBy: async (retentionHours) =>
      (await findNotesDeletedBy(retentionHours)).length,

    async changeRetention(retentionHours) {
      const dueNotes = await findNotesDeletedBy(retentionHours)
      // Deletion needs no free space, so it comes before the writes; the sweep repeats a failure.
      await Promise.allSettled([
        notes.getState().deleteNotes(dueNotes.map(({ id }) => id)),
      ])
      // A longer retention must not rescue a note that has already expired.
      await sweepNotes()
      await updateNotes(retentionHours)
      await settings.getState().updateSettings({ retentionHours })
      // A visit that started during those writes still has the earlier retention.
      await updateNotes(retentionHours)
      await sweepNotes()
    },
  }
}
