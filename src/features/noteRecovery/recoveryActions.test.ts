import { describe, expect, it } from 'vitest'
import type { ErrorCode } from '@/types/appError'
import type { Note } from '@/types/note'
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings'
import { buildNote } from '../../../test/builders/buildNote'
import { listRecoveryActions } from './recoveryActions'

const SERVER_URL = 'https://notes.example.org/summarise'
const SERVER = { summaryAi: 'custom', serverUrl: SERVER_URL } as const
const MODEL = { id: 'm', path: 'm', contextTokenCount: 1, minFreeMemBytes: 1 }

function listActions(
  errorCode: ErrorCode,
  note: Partial<Note>,
  {
    hasModel = false,
    isSystemEngineAvailable = false,
    settings = {} as Partial<Settings>,
  } = {}
) {
  return listRecoveryActions({
    note: buildNote({ status: 'failed', failedStep: 'summarising', ...note }),
    errorCode,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    readyModels: {
      voiceActivity: null,
      recognizer: null,
      speaker: null,
      language: hasModel ? MODEL : null,
    },
    isSystemEngineAvailable,
  })
}

describe('after a failed summary', () => {
  it('offers the device only when a model is ready', () => {
    expect(listActions('timeout', SERVER, { hasModel: true })).toEqual([
      'summariseOnDevice',
      'retry',
      'writeByHand',
    ])
    expect(listActions('timeout', SERVER)).toEqual(['retry', 'writeByHand'])
  })

  it('leads with Model Manager until a model is ready', () => {
    expect(listActions('languageModelMissing', {})[0]).toBe('openModelManager')
    expect(listActions('languageModelMissing', {}, { hasModel: true })).toEqual(
      ['retry', 'writeByHand']
    )
  })

  it('offers another model when memory ran short', () => {
    expect(listActions('insufficientMemory', {}, { hasModel: true })).toContain(
      'openModelManager'
    )
  })

  it('leads with the settings when the key was refused', () => {
    expect(listActions('keyRefused', SERVER)[0]).toBe('openSummaryAi')
  })

  it('offers the current server only when it differs from the note’s', () => {
    const listWithServer = (customServerUrl: string) =>
      listActions('unreachable', SERVER, {
        settings: { entitlement: 'full', summaryAi: 'custom', customServerUrl },
      })

    expect(listWithServer('https://new.example.org/')[0]).toBe(
      'useCurrentServer'
    )
    expect(listWithServer(SERVER_URL)[0]).toBe('retry')
  })

  it('offers the paywall until full access is bought', () => {
    const settings = { entitlement: 'full' } as const

    expect(listActions('fullAccessRequired', SERVER)[0]).toBe('openPaywall')
    expect(listActions('fullAccessRequired', SERVER, { settings })[0]).toBe(
      'retry'
    )
  })

  it('does not offer writing by hand for a note that is already ready', () => {
    const note = { ...SERVER, status: 'ready', failedStep: null } as const

    expect(listActions('timeout', note)).toEqual(['retry'])
  })
})

describe('after a failed transcription', () => {
  const note = { failedStep: 'transcribing' } as const

  it('leads with another language when no text was recognised', () => {
    expect(
      listActions('noTextRecognised', note, { isSystemEngineAvailable: true })
    ).toEqual(['changeLanguage', 'changeEngine', 'retry'])
  })

  it('offers neither a missing system engine nor writing by hand', () => {
    expect(listActions('transcriptionFailed', note)).toEqual(['retry'])
  })

  it('leads with the other engine when the system engine is unavailable', () => {
    expect(
      listActions('systemSpeechUnavailable', {
        ...note,
        speechEngine: 'system',
      })
    ).toEqual(['changeEngine', 'retry'])
  })
})

it('offers no other speech engine when storage is full', () => {
  expect(
    listActions(
      'storageFull',
      { failedStep: 'transcribing' },
      { isSystemEngineAvailable: true }
    )
  ).toEqual(['retry'])
})
