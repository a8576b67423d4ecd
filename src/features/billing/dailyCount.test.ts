import { afterEach, expect, it, vi } from 'vitest'
import { addCountedNote, countRemainingNotes } from './dailyCount'

afterEach(() => vi.unstubAllEnvs())

it('starts a new day at local midnight, not at midnight UTC', () => {
  vi.stubEnv('TZ', 'Asia/Tokyo')
  const createdAt = '2027-02-28T23:30:00Z'

  const countedNotes = addCountedNote(
    [],
    { id: 'note', createdAt },
    new Date(createdAt)
  )

  expect(
    countRemainingNotes(countedNotes, new Date('2027-03-01T14:59:59Z'))
  ).toBe(4)
  expect(
    countRemainingNotes(countedNotes, new Date('2027-03-01T15:00:00Z'))
  ).toBe(5)
})

it('does not count a note of an earlier day, nor keep it', () => {
  const note = { id: 'note', createdAt: '2027-02-27T12:00:00Z' }

  expect(addCountedNote([], note, new Date('2027-03-01T12:00:00Z'))).toEqual([])
})
