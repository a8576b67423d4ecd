import { buildBlankNote } from '@/features/notes/buildBlankNote'
import type { Note } from '@/types/note'
import { DEFAULT_PRESET } from '@/types/preset'

/** Returns a ready, empty note, made an hour before the manual clock's start. */
export function buildNote(overrides: Partial<Note> = {}): Note {
  const blankNote = buildBlankNote({
    id: 'note-1',
    createdAt: '2027-03-01T08:00:00.000Z',
    expiresAt: '2027-03-04T08:00:00.000Z',
    retentionHours: 72,
    language: 'en',
    speechEngine: 'downloadable',
    summaryAi: 'local',
    serverUrl: null,
    noHistory: false,
    preset: DEFAULT_PRESET,
  })
  return {
    ...blankNote,
    durationSec: 380,
    summaryOrigin: { summaryAi: 'local', host: null },
    ...overrides,
  }
}
