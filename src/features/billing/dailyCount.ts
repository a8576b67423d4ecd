import { lightFormat } from 'date-fns/lightFormat'
import { z } from 'zod'
import { FREE_NOTES_PER_DAY } from './freeTier'

/** Holds no time of day, because it outlives a deleted note. */
export const countedNoteSchema = z.object({
  noteId: z.string(),
  localDate: z.iso.date(),
})
type CountedNote = z.infer<typeof countedNoteSchema>

function getLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd')
}

/** Adds the note unless it is already counted, and drops the days before `now`. */
export function addCountedNote(
  countedNotes: CountedNote[],
  note: { id: string; createdAt: string },
  now: Date
): CountedNote[] {
  const today = getLocalDate(now)
  return [
    ...countedNotes.filter(({ noteId }) => noteId !== note.id),
    { noteId: note.id, localDate: getLocalDate(new Date(note.createdAt)) },
  ].filter(({ localDate }) => localDate >= today)
}

export function countRemainingNotes(
  countedNotes: CountedNote[],
  now: Date
): number {
  const today = getLocalDate(now)
  const todaysNotes = countedNotes.filter(
    ({ localDate }) => localDate === today
  )
  return Math.max(0, FREE_NOTES_PER_DAY - todaysNotes.length)
}
