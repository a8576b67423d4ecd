import { act, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'
import { setSpanUnmasked } from '@/features/noteEditing/editMasking'
import { AppError } from '@/types/appError'
import type { Note } from '@/types/note'
import { EMPTY_SOAP } from '@/types/soap'
import type { AppSetup } from '../../../test/arrangeApp'
import {
  buildSegments,
  buildVisitNote,
} from '../../../test/builders/buildVisitNote'
import { openNoteScreen } from '../../../test/openNoteScreen'
import { fillField, pressControl } from '../../../test/screenActions'

const SERVER = {
  summaryAi: 'custom',
  serverUrl: 'https://notes.example.org/',
} as const
const FULL_ACCESS = { settings: { entitlement: 'full' } } as const
const FAILED = {
  ...SERVER,
  status: 'failed',
  failedStep: 'summarising',
  errorCode: 'timeout',
  soap: EMPTY_SOAP,
  summaryOrigin: null,
} as const

function openNote(overrides: Partial<Note> = {}, setup?: AppSetup) {
  return openNoteScreen('NoteResult', buildVisitNote(overrides), setup)
}

async function resummarise() {
  await pressControl('Re-summarise')
  await pressControl(/SOAP/, 'radio')
}

it('does not say Copied once the clipboard holds something else', async () => {
  await openNote()
  await pressControl('Copy')
  await screen.findByRole('button', { name: 'Copied' })

  await pressControl('Copy Plan')

  expect(await screen.findByRole('button', { name: 'Copy again' })).toBeTruthy()
})

describe('editing', () => {
  it('asks for a new copy after a flagged line is edited', async () => {
    const { services } = await openNote()
    await pressControl('Copy')
    await screen.findByRole('button', { name: 'Copied' })

    await pressControl('1 to check')
    await pressControl('Edit line')
    fillField('Plan', 'Amoxicillin 500 mg three times a day.')
    await pressControl('Save')
    await pressControl('Copy again')

    await screen.findByRole('button', { name: 'Copied' })
    expect(screen.queryByText('1 to check')).toBeNull()
    expect(services.clipboard.content?.text).toContain('P: Amoxicillin 500 mg')
  })

  it('keeps the typed text when the save fails', async () => {
    const { services, t } = await openNote()
    services.fileSystem.freeBytes = 0

    await pressControl('Edit Assessment')
    fillField('Assessment', 'Pneumonia.')
    await pressControl('Save')

    await screen.findByText(t('errors.storageFull.title'))
    expect(screen.getByDisplayValue('Pneumonia.')).toBeTruthy()
  })

  it('adds a spoken drug that the note lacks', async () => {
    const { getNote } = await openNote({
      soap: { ...buildVisitNote().soap, p: '' },
    })

    await pressControl(/^Add to Plan/)

    await waitFor(() => expect(getNote()?.soap.p).toMatch(/amoxicillin 500/i))
  })
})

describe('copying', () => {
  it('copies one section without its heading', async () => {
    const { services, getNote } = await openNote()

    await pressControl('Copy Assessment')

    expect(services.clipboard.content?.text).toBe(getNote()?.soap.a)
  })

  it('keeps an unmasked span off the shared clipboard, and lists it', async () => {
    const { services } = await openNote(
      setSpanUnmasked(buildVisitNote(), '[NAME2]', true),
      { settings: { appOnlyStorage: false } }
    )

    await pressControl('Copy')

    expect(services.clipboard.content).toEqual({
      isShared: true,
      text: expect.stringContaining('daughter [NAME2]'),
    })
    expect(screen.getByText(/shared clipboard keeps these masked/)).toBeTruthy()
    expect(screen.getByText('Grace')).toBeTruthy()
  })
})

describe('the transcript', () => {
  it('mounts only a few turns of a 90-minute visit', async () => {
    const transcript = buildSegments(
      Array.from({ length: 1500 }, (_, index) => ['patient', `Turn ${index}.`])
    )
    await openNote({ transcript })

    await pressControl(/^Transcript/)

    expect(screen.getAllByText(/^Turn \d+\.$/).length).toBeLessThan(50)
  })

  it('is not shown before it is masked', async () => {
    await openNote({ ...FAILED, failedStep: 'masking', maskMap: [] })

    expect(screen.getByRole('button', { name: 'Review masking' })).toBeTruthy()
    expect(screen.queryByText(/Okafor|Transcript/)).toBeNull()
  })

  it('saves a correction to the dictionary and the turn, but never a masked span', async () => {
    const { stores, getNote } = await openNote()
    await pressControl(/^Transcript/)
    await pressControl(/productive cough/)
    await pressControl('Add a correction')

    fillField('Heard', 'productive')
    fillField('Corrected', 'Okafor')
    await pressControl('Save')
    await screen.findByText(/Personal details can’t be saved/)
    fillField('Corrected', 'dry')
    await pressControl('Save')
    await screen.findByDisplayValue(/a dry cough/)
    await pressControl('Save')

    await waitFor(() =>
      expect(getNote()?.transcript[2]?.text).toContain('a dry cough')
    )
    expect(stores.dictionary.getState().terms).toMatchObject([
      { corrected: 'dry' },
    ])
  })
})

describe('Re-summarise', () => {
  it('warns before replacing edits, and can be undone', async () => {
    const { getNote } = await openNote(
      { ...SERVER, hasEdits: true },
      FULL_ACCESS
    )

    await resummarise()
    await screen.findByText('Replace your edits?')
    await pressControl('Re-summarise')
    await screen.findByText('Chest infection.')
    expect(
      screen.getByText('Masked text was sent to notes.example.org')
    ).toBeTruthy()
    await pressControl('Undo Re-summarise')

    await waitFor(() => expect(getNote()?.soap).toEqual(buildVisitNote().soap))
  })

  it('keeps the note when the server fails, and offers the device', async () => {
    const { services, getNote } = await openNote(SERVER, FULL_ACCESS)
    services.httpClient.answerPost = () =>
      Promise.reject(new AppError('timeout', 'No reply'))

    await resummarise()
    await screen.findByText('Your server didn’t answer')
    expect(getNote()?.soap).toEqual(buildVisitNote().soap)
    await pressControl('Summarise on device')

    await screen.findByText('Undo Re-summarise')
    expect(services.httpClient.postRequests).toHaveLength(1)
  })

  it('returns to the note when cancelled', async () => {
    const { services, t } = await openNote(SERVER, FULL_ACCESS)
    services.httpClient.answerPost = ({ signal }) =>
      new Promise((_, reject) =>
        signal.addEventListener('abort', () =>
          reject(new AppError('cancelled', 'Aborted'))
        )
      )

    await resummarise()
    await pressControl('Cancel')

    await screen.findByRole('button', { name: 'Show QR' })
    expect(screen.queryByText(t('errors.cancelled.title'))).toBeNull()
  })
})

describe('a failed note', () => {
  it('is summarised on the device without contacting the server', async () => {
    const { services } = await openNote(FAILED)

    await pressControl('Summarise on device')

    await screen.findByText(/^Summarised on this device/)
    expect(services.httpClient.postRequests).toEqual([])
  })

  it('can be written by hand, beside its transcript', async () => {
    await openNote(FAILED, { modelIds: [] })

    await pressControl('Write the note by hand')

    expect(await screen.findAllByText('Not discussed')).toHaveLength(4)
    expect(screen.getByText('Tap a turn to correct it.')).toBeTruthy()
  })
})

describe('deletion', () => {
  it('follows a confirmation and leaves the screen', async () => {
    const { getNote, navigation } = await openNote()

    await pressControl('More actions')
    await pressControl('Delete')
    expect(getNote()).toBeDefined()
    await pressControl('Delete')

    expect(getNote()).toBeUndefined()
    expect(navigation.getCurrentRoute()?.name).toBe('Record')
  })

  it('with retention 0 happens on going back, and not on opening the QR code', async () => {
    const { getNote } = await openNote({ retentionHours: 0 })
    expect(screen.getByText(/deleted when you leave/)).toBeTruthy()

    await pressControl('Show QR')
    await pressControl('Done')
    expect(getNote()).toBeDefined()
    await pressControl('Back')

    await waitFor(() => expect(getNote()).toBeUndefined())
  })

  it('on expiry replaces an open note and closes its sheet', async () => {
    const { services } = await openNote({
      expiresAt: '2027-03-01T09:01:00.000Z',
    })
    await pressControl('Edit Plan')

    await act(async () => services.clock.advance(60_000))

    await screen.findByText('This note no longer exists')
    expect(screen.queryByDisplayValue(/Amoxicillin/)).toBeNull()
  })
})
