import { expect, it } from 'vitest'
import { buildNote } from '../../../test/builders/buildNote'
import { listNotesForRecord } from './recordLists'

function listLatestIds(statuses) {
  const notes = statuses.map((status, index) =>
    buildNote({
      id: String(index),
      status,
      createdAt: new Date(2027, 2, 1, 9, index).toISOString(),
    })
  )
  const notesById = Object.fromEntries(notes.map((note) => [note.id, note]))
  return listNotesForRecord(
    notesById,
    new Date(2027, 2, 1, 12)
  ).latestNotes.map(({ id }) => id)
}

it('lists the three newest notes of the day', () => {
  expect(listLatestIds(['ready', 'ready', 'ready', 'ready'])).toEqual([
    '3',
    '2',
    '1',
  ])
})

it('keeps a failed note listed after three later visits', () => {
  expect(listLatestIds(['failed', 'ready', 'ready', 'ready'])).toContain('0')
})
