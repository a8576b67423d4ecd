import { expect, it } from 'vitest'
import { buildNote } from '../../../test/builders/buildNote'
import { buildVisitNote } from '../../../test/builders/buildVisitNote'
import {
  getFirstLine,
  groupByDay,
  listHistoryNotes,
  searchNotes,
} from './noteLists'

it('groups notes by day, newest first', () => {
  const notes = [
    '2027-02-28T23:59',
    '2027-03-01T10:00',
    '2027-03-01T00:00',
  ].map((time) => buildNote({ id: time, createdAt: `${time}:00.000Z` }))

  const days = groupByDay(
    listHistoryNotes(Object.fromEntries(notes.map((note) => [note.id, note])))
  )

  expect(days.map((day) => day.notes.map(({ id }) => id))).toEqual([
    ['2027-03-01T10:00', '2027-03-01T00:00'],
    ['2027-02-28T23:59'],
  ])
})

it.each(['ＴＩＣＫＥＴ １４', 'cough amoxicillin', 'okafor', ''])(
  'finds a note by "%s"',
  (query) => {
    expect(searchNotes([buildVisitNote()], query)).toHaveLength(1)
  }
)

it.each(['cough fracture', '.*'])('finds no note by "%s"', (query) => {
  expect(searchNotes([buildVisitNote()], query)).toEqual([])
})

it('takes the first line from O when S is empty', () => {
  const note = buildNote({
    soap: { s: '', o: 'CRP 48.\nWhite cells 12.', a: '', p: '' },
  })

  expect(getFirstLine(note)).toBe('CRP 48.')
})
