import { act, cleanup, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'
import { SAMPLE_VISITS } from '../../dev/preview/sampleVisits'
import { buildVisitNote } from '../builders/buildVisitNote'
import { emitSilence, emitSpeech, type SpokenTurn } from '../fakes/speech'
import { renderApp } from '../renderApp'
import {
  backgroundAndResumeApp,
  pressControl,
  recordVisit,
  startRecording,
  waitForRoute,
} from '../screenActions'

const SHORT_VISIT: SpokenTurn[] = [
  ['clinician', 'What is your name and phone number?'],
  ['patient', 'My name is Helen Okafor, on 07700 900123.'],
  ['patient', 'I have had a cough for five days.'],
]

async function sendToServer(customServerUrl: string) {
  const app = await renderApp({
    settings: { entitlement: 'full', summaryAi: 'custom', customServerUrl },
  })
  await recordVisit(app, SHORT_VISIT)
  cleanup()
  return app.services.httpClient.postRequests[0].body
}

describe('acceptance checks', () => {
  it('1. Launch lock', async () => {
    let answerPrompt
    const { services } = await renderApp({
      isLocked: true,
      modelIds: [],
      settings: { onboardingStep: 'microphone' },
      prepareServices({ authenticator }) {
        authenticator.result = new Promise(
          (resolve) => (answerPrompt = resolve)
        )
      },
    })
    expect(services.authenticator.promptCount).toBe(1)
    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'Unlock' }),
    ])
    expect(screen.queryByText('Notes that write themselves')).toBeNull()

    await act(async () => answerPrompt('success'))

    expect(await screen.findByText('Notes that write themselves')).toBeTruthy()
  })

  it('2. Full pipeline', async () => {
    const app = await renderApp({ settings: { speechEngine: 'system' } })

    const note = await recordVisit(app, SAMPLE_VISITS.en.turns)

    expect(note.durationSec).toBeGreaterThanOrEqual(30)
    expect(Object.values(note.soap)).not.toContain('')
    expect(note.audioPath).toBeNull()
    Object.values(note.soap).forEach((text) =>
      expect(app.services.clipboard.content.text).toContain(text)
    )
    await pressControl('Show QR')
    expect(await screen.findByLabelText(/^QR code/)).toBeTruthy()
  })

  it('3. Missing model', async () => {
    const app = await renderApp({ modelIds: ['senseVoice'] })

    const note = await recordVisit(app, SHORT_VISIT)

    expect(note).toMatchObject({ status: 'failed', failedStep: 'summarising' })
    expect(screen.getByText('Download a model in Model Manager.')).toBeTruthy()
    expect(screen.getByText(/cough for five days/)).toBeTruthy()
  })

  it('4. Speaker labels', async () => {
    const app = await renderApp()
    await recordVisit(app, SHORT_VISIT)
    await pressControl(/Transcript/)
    expect(
      screen
        .getAllByText(/^(Clinician|Patient)$/)
        .map((label) => label.props.children)
    ).toEqual(['Clinician', 'Patient', 'Patient'])

    await pressControl('Back')
    await pressControl('Settings')
    await pressControl(/Voice registration/)
    await pressControl('Delete')
    await pressControl('Delete')
    await screen.findByRole('button', { name: 'Start reading' })
    await pressControl('Back')
    await pressControl('Back')
    await recordVisit(app, SHORT_VISIT)
    await pressControl(/Transcript/)

    expect(screen.getByText(/What is your name/)).toBeTruthy()
    expect(screen.queryByText(/^(Clinician|Patient)$/)).toBeNull()
  })

  it('5. Masking on external server', async () => {
    const externalBody = await sendToServer('https://summary.example.org/')
    const lanBody = await sendToServer('https://192.168.1.20/')

    expect(externalBody).toMatch(/\[NAME1\].*\[PHONE1\]/)
    expect(externalBody).not.toMatch(/Helen|Okafor|07700|900123/)
    expect(lanBody).toContain('Helen Okafor, on 07700 900123')
  })

  it('6. Masking cannot be disabled', async () => {
    const notes = [
      buildVisitNote({ id: 'ready', label: 'Ready note' }),
      buildVisitNote({ id: 'plain', label: 'Nothing masked', maskMap: [] }),
      buildVisitNote({
        id: 'failed',
        label: 'Failed note',
        status: 'failed',
        failedStep: 'summarising',
        errorCode: 'timeout',
      }),
    ]
    const app = await renderApp({ notes })

    await pressControl('Settings')
    expect(screen.getAllByRole('switch')).toHaveLength(2)
    expect(screen.queryByRole('switch', { name: /mask/i })).toBeNull()
    await pressControl('Back')

    for (const { label } of notes) {
      await pressControl(new RegExp(label))
      await pressControl(/Review masking/)
      await waitForRoute(app, 'MaskReview')
      await pressControl('Confirm')
      await pressControl('Back')
    }
  })

  it('7. Retention sweep', async () => {
    const app = await renderApp({ settings: { retentionHours: 24 } })
    const { createdAt } = await recordVisit(app, SHORT_VISIT)
    await pressControl('Back')
    await pressControl('History')
    expect(screen.getByText('1 note')).toBeTruthy()

    await backgroundAndResumeApp(app, () =>
      app.services.clock.setNow(
        new Date(Date.parse(createdAt) + 25 * 3_600_000)
      )
    )

    expect(await screen.findByText('No saved notes.')).toBeTruthy()
  })

  it('8. No-history mode', async () => {
    const app = await renderApp()
    await pressControl(/No history/, 'switch')
    await screen.findByRole('switch', { checked: true })

    await recordVisit(app, SHORT_VISIT)
    await pressControl('Copied')
    await pressControl('Back')
    await pressControl('History')

    expect(app.services.clipboard.content.text).toContain('cough')
    expect(screen.getByText('No saved notes.')).toBeTruthy()
  })

  it('9. Bluetooth input', async () => {
    const { services } = await renderApp()
    const getLatestBarHeight = () =>
      screen.getByLabelText('Microphone level').children.at(-1).props.style
        .height
    services.microphone.isBluetoothConnected = true
    await startRecording()
    const silentHeight = getLatestBarHeight()

    await act(async () =>
      services.microphone.emitSamples(
        services.synthesize('Hello', 0).subarray(0, 1600)
      )
    )

    expect(
      screen.getByText(/Bluetooth microphones aren’t supported/)
    ).toBeTruthy()
    expect(getLatestBarHeight()).toBeGreaterThan(silentHeight)
  })

  it('10. Export warning', async () => {
    const exporter = await renderApp({
      settings: { entitlement: 'full' },
      async prepareStores({ dictionary }) {
        for (const heard of ['a mox', 'pair a seat', 'met four min']) {
          await dictionary
            .getState()
            .addTerm({ heard, corrected: heard.replaceAll(' ', '') })
        }
      },
    })
    const { sharedFiles } = exporter.services.shareSheet
    await pressControl('Settings')
    await pressControl('Export and import')
    await pressControl('Export a file')
    expect(screen.getByText('This file isn’t encrypted')).toBeTruthy()
    expect(sharedFiles).toEqual([])
    await pressControl('Export')
    await waitFor(() =>
      expect(JSON.parse(sharedFiles[0].json).terms).toHaveLength(3)
    )
    cleanup()

    const importer = await renderApp()
    importer.services.documentPicker.file = {
      fileName: sharedFiles[0].fileName,
      text: sharedFiles[0].json,
    }
    await pressControl('Settings')
    await pressControl('Export and import')
    await pressControl('Choose a file')
    await pressControl('Merge')
    await screen.findByText('Imported.')
    await pressControl('Back')

    expect(screen.getByText('3 terms')).toBeTruthy()
  })

  it('11. Low level warning', async () => {
    const { services } = await renderApp()
    await startRecording()

    await act(async () => emitSilence(services, 6))
    expect(screen.getByText(/It’s very quiet/)).toBeTruthy()

    await act(async () => emitSpeech(services, [['patient', 'Hello there.']]))
    expect(screen.queryByText(/It’s very quiet/)).toBeNull()
  })

  it('12. Free tier limit', async () => {
    const app = await renderApp()
    for (let noteCount = 0; noteCount < 5; noteCount++) {
      await recordVisit(app, SHORT_VISIT.slice(2))
      await pressControl('Back')
    }

    await pressControl('Start recording')

    expect(
      await screen.findByText('You’ve used today’s 5 free notes.')
    ).toBeTruthy()
    expect(app.services.microphone.isStarted()).toBe(false)
  })
})
