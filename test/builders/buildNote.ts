import type { Note } from '@/types/note'
import { DEFAULT_PRESET } from '@/types/preset'
import { EMPTY_SOAP } from '@/types/soap'

/** Returns a ready, empty note, made an hour before the manual clock's start. */
export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    id: 'note-1',
    createdAt: '2027-03-01T08:00:00.000Z',
    expiresAt: '2027-03-04T08:00:00.000Z',
    setBackExpiresAt: null,
    retentionHours: 72,
    hasBeenOpened: false,
    label: '',
    language: 'en',
    durationSec: 380,
    gaps: [],
    speechEngine: 'downloadable',
    summaryAi: 'local',
    serverUrl: null,
    noHistory: false,
    status: 'ready',
    failedStep: null,
    errorCode: null,
    audioPath: null,
    transcript: [],
    partialTranscript: [],
    transcribedUntilMs: 0,
    labelIssue: null,
    maskMap: [],
    preset: DEFAULT_PRESET,
    soap: EMPTY_SOAP,
    summaryOrigin: { summaryAi: 'local', host: null },
    acceptedLines: [],
    hasEdits: false,
    capturedLines: [],
    previousSummary: null,
    disclosures: [],
    flagCount: 0,
    copyStatus: 'notCopied',
    ...overrides,
  }
}
