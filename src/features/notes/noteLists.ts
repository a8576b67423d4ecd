import { isSameDay } from 'date-fns/isSameDay'
import { toDisplayText } from '@/features/masking/displayText'
import type { Note } from '@/types/note'
import { SOAP_KEYS, splitLines } from '@/types/soap'
import { foldText } from '@/utils/foldText'

interface NoteDay {
  /** `createdAt` of the day's newest note. */
  date: string
  notes: Note[]
}

/** Entries go with their note, since the key is the note object. */
const searchTextByNote = new WeakMap<Note, string>()

export function sortNewestFirst(notes: Note[]): Note[] {
  // ISO times in UTC sort as text.
  return [...notes].sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1
  )
}

/** Returns the notes that History lists, newest first. */
export function listHistoryNotes(notesById: Record<string, Note>): Note[] {
  return sortNewestFirst(
    Object.values(notesById).filter((note) => !note.noHistory)
  )
}

/** Groups notes that are sorted by time into local calendar days. */
export function groupByDay(notes: Note[]): NoteDay[] {
  const days: NoteDay[] = []
  for (const note of notes) {
    const day = days.at(-1)
    if (day && isSameDay(day.date, note.createdAt)) {
      day.notes.push(note)
    } else {
      days.push({ date: note.createdAt, notes: [note] })
    }
  }
  return days
}

/**
 * Returns the notes that hold every word of `query`, ignoring case and character width.
 * A numbered label matches only its own notes, since most notes hold the same digits.
 */
export function searchNotes(notes: Note[], query: string): Note[] {
  const foldedQuery = foldText(query).trim()
  const labelledNotes = /\d/.test(foldedQuery)
    ? notes.filter(({ label }) => foldText(label) === foldedQuery)
    : []
  if (labelledNotes.length > 0) return labelledNotes

  const words = foldedQuery.split(/\s+/).filter(Boolean)
  return notes.filter((note) =>
    words.every((word) => getSearchText(note).includes(word))
  )
}

/** Returns the first line of S, or of the first section that has text. */
export function getFirstLine({ soap, maskMap }: Note): string {
  const [line = ''] = splitLines(
    SOAP_KEYS.map((key) => soap[key]).find(Boolean) ?? ''
  )
  return toDisplayText(line, maskMap)
}

function getSearchText(note: Note): string {
  const searchText =
    searchTextByNote.get(note) ??
    foldText(
      [
        note.label,
        note.preset.name,
        ...SOAP_KEYS.map((key) => note.soap[key]),
        // A surname and a given name are two spans, and Japanese joins them with no space.
        note.maskMap.map((span) => span.original).join(''),
      ].join('\n')
    )
  searchTextByNote.set(note, searchText)
  return searchText
}
