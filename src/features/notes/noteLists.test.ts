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

it('finds a Japanese full name that is masked as two spans', () => {
  const maskMap = ['山田', '花子'].map((original, index) => ({
    type: 'name',
    placeholder: `[NAME${index + 1}]`,
    original,
    userUnmasked: false,
  }))

  expect(searchNotes([buildNote({ maskMap })], '山田花子')).toHaveLength(1)
})

it('finds only the note with a numbered label, when others hold the number', () => {
  const soap = { s: 'Cough for 5 days.', o: '', a: '', p: '' }
  const notes = ['Ticket 4', 'Ticket 5'].map((label) =>
    buildNote({ label, soap })
  )

  expect(searchNotes(notes, 'ticket 5')).toEqual([notes[1]])
})

it('takes the first line from O when S is empty', () => {
  const note = buildNote({
    soap: { s: '', o: 'CRP 48.\nWhite cells 12.', a: '', p: '' },
  })

  expect(getFirstLine(note)).toBe('CRP 48.')
})
