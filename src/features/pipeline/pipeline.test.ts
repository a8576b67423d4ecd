import { describe, expect, it } from 'vitest'
import { pauseSummaries } from '../../../test/fakes/pausedSummaries'
import {
  startTestApp,
  VISIT_TURNS,
  waitUntilIdle,
} from '../../../test/startTestApp'

const VISIT_TEXT = VISIT_TURNS.map(([, text]) => text).join(' ')

const joinTranscript = (note) =>
  note.transcript.map(({ text }) => text).join(' ')
const listAudioFiles = (app) =>
  app.listNoteData().filter((path) => path.includes('/audio/'))

describe('a visit', () => {
  it.each([
    { speechEngine: 'downloadable', liveTranscription: true },
    { speechEngine: 'downloadable', liveTranscription: false },
    { speechEngine: 'system', liveTranscription: true },
    { speechEngine: 'system', liveTranscription: false },
  ])('becomes a ready note with %o', async (settings) => {
    const app = await startTestApp({ settings })

    const note = app.getNote(await app.recordVisit())

    expect(note.status).toBe('ready')
    expect(joinTranscript(note)).toBe(VISIT_TEXT)
    expect(note.transcript[0].speaker).toBe('clinician')
  })

  it('passes through the six steps in order', async () => {
    const app = await startTestApp()
    const steps = new Set()
    app.pipeline.subscribe(({ progressByNoteId }) =>
      Object.values(progressByNoteId).forEach(({ step }) => steps.add(step))
    )

    await app.recordVisit()

    expect([...steps]).toEqual([
      'transcribing',
      'labelling',
      'masking',
      'summarising',
      'copying',
      'preparingQr',
    ])
  })

  it('shows its text before Stop', async () => {
    const app = await startTestApp()
    await app.startVisit()

    await app.speak()

    expect(app.pipeline.getState().liveTranscript.segments[0].text).toBe(
      VISIT_TURNS[0][1]
    )
  })

  it('evaluates the prompt before Stop', async () => {
    const app = await startTestApp()
    const { complete } = app.services.languageModel
    const prompts = []
    app.services.languageModel.complete = (request) => {
      prompts.push(JSON.stringify(request.messages))
      return complete(request)
    }
    await app.startVisit()

    await app.speak()
    await app.staySilent(20)

    expect(prompts.at(-1)).toContain('cough for five days')
  })

  it('applies the dictionary to the transcript', async () => {
    const app = await startTestApp()
    await app.dictionary
      .getState()
      .addTerm({ heard: 'a mox', corrected: 'amoxicillin' })

    const note = app.getNote(
      await app.recordVisit([['clinician', 'Take a mox today.']])
    )

    expect(joinTranscript(note)).toBe('Take amoxicillin today.')
  })

  it('has no audio once it is ready', async () => {
    const app = await startTestApp()

    const note = app.getNote(await app.recordVisit())

    expect(note.audioPath).toBeNull()
    expect(listAudioFiles(app)).toEqual([])
  })

  it('releases the background task and the screen when it ends', async () => {
    const app = await startTestApp()

    await app.recordVisit()

    expect(app.services.appLifecycle.backgroundTaskCount).toBe(0)
    expect(app.services.displayController.wakeLockCount).toBe(0)
  })

  it('keeps the route that held when it was recorded', async () => {
    const app = await startTestApp({ settings: { entitlement: 'full' } })
    await app.startVisit()
    await app.speak()

    await app.settings.getState().updateSettings({
      summaryAi: 'custom',
      customServerUrl: 'https://ai.example.org/',
    })
    await app.stopVisit()

    expect(app.services.httpClient.postRequests).toEqual([])
  })
})

describe('a recording with no speech', () => {
  it('makes no note, says so, and does not count', async () => {
    const app = await startTestApp()
    await app.startVisit()
    await app.staySilent(6)

    await app.stopVisit()

    expect(app.listNoteData()).toEqual([])
    expect(app.pipeline.getState().hasSilentVisitNotice).toBe(true)
    expect(app.billing.getState().getRemainingNoteCount()).toBe(5)
  })
})

describe('a failed step', () => {
  it('keeps the audio when speech gives no text', async () => {
    const app = await startTestApp()
    app.services.speechRecognizer.recognize = async () => ''

    const note = app.getNote(await app.recordVisit())

    expect(note).toMatchObject({
      status: 'failed',
      failedStep: 'transcribing',
      errorCode: 'noTextRecognised',
    })
    expect(listAudioFiles(app)).not.toEqual([])
  })

  it('can be retried with the other engine', async () => {
    const app = await startTestApp()
    app.services.speechRecognizer.recognize = async () => ''
    const noteId = await app.recordVisit()

    await app.pipeline.getState().retryNote(noteId, { speechEngine: 'system' })

    expect(joinTranscript(app.getNote(noteId))).toBe(VISIT_TEXT)
  })

  it('is retried from summarising without transcribing again', async () => {
    const app = await startTestApp({ modelIds: ['senseVoice'] })
    const noteId = await app.recordVisit()
    app.services.speechRecognizer.recognize = () =>
      Promise.reject(new Error('Unexpected call'))
    await app.models.getState().downloadModel('qwen3Small')
    await waitUntilIdle()

    await app.pipeline.getState().retryNote(noteId)

    expect(app.getNote(noteId).status).toBe('ready')
  })

  it('can be finished by hand, which deletes the audio', async () => {
    const app = await startTestApp({ modelIds: ['senseVoice'] })
    const noteId = await app.recordVisit()

    await app.noteActions.finishManually(noteId)

    expect(app.getNote(noteId).status).toBe('ready')
    expect(listAudioFiles(app)).toEqual([])
  })

  it('is what a cancelled summary becomes', async () => {
    const app = await startTestApp()
    pauseSummaries(app.services.languageModel)
    const noteId = await app.recordVisit()

    app.pipeline.getState().cancelSummary(noteId)
    await waitUntilIdle()

    expect(app.getNote(noteId)).toMatchObject({
      failedStep: 'summarising',
      errorCode: 'cancelled',
    })
  })
})

describe('live transcription that stops', () => {
  it('is completed from the stored audio, with nothing lost or repeated', async () => {
    const app = await startTestApp()
    const { recognize } = app.services.speechRecognizer
    const noteId = await app.startVisit()
    await app.speak(VISIT_TURNS.slice(0, 1))
    app.services.speechRecognizer.recognize = () =>
      Promise.reject(new Error('Engine failure'))
    await app.speak(VISIT_TURNS.slice(1))
    app.services.speechRecognizer.recognize = recognize

    await app.stopVisit()

    expect(joinTranscript(app.getNote(noteId))).toBe(VISIT_TEXT)
  })

  it('never turns a partial transcript into a note', async () => {
    const app = await startTestApp()
    const noteId = await app.startVisit()
    await app.speak(VISIT_TURNS.slice(0, 1))
    app.services.speechRecognizer.recognize = () =>
      Promise.reject(new Error('Engine failure'))
    await app.speak(VISIT_TURNS.slice(1))

    await app.stopVisit()

    expect(app.getNote(noteId)).toMatchObject({
      errorCode: 'transcriptionFailed',
      transcript: [],
    })
    await expect(app.noteActions.finishManually(noteId)).rejects.toThrow()
  })
})

describe('a visit recorded before the speech model arrives', () => {
  it('waits, then finishes by itself', async () => {
    const app = await startTestApp({ modelIds: ['qwen3Small'] })
    const noteId = await app.recordVisit()
    expect(app.getNote(noteId).status).toBe('transcribing')

    await app.models.getState().downloadModel('senseVoice')
    await waitUntilIdle()

    expect(app.getNote(noteId).status).toBe('ready')
  })

  it('still waits after a restart', async () => {
    const firstLaunch = await startTestApp({ modelIds: ['qwen3Small'] })
    const noteId = await firstLaunch.recordVisit()
    const app = await firstLaunch.restart()

    await app.models.getState().downloadModel('senseVoice')
    await waitUntilIdle()

    expect(app.getNote(noteId).status).toBe('ready')
  })
})

describe('Re-summarise', () => {
  it('keeps the note when it fails', async () => {
    const app = await startTestApp()
    const note = app.getNote(await app.recordVisit())
    app.services.languageModel.complete = () =>
      Promise.reject(new Error('Model failure'))

    const result = app.pipeline.getState().resummariseNote(note.id, note.preset)

    await expect(result).rejects.toMatchObject({ code: 'languageModelFailed' })
    expect(app.getNote(note.id)).toEqual(note)
  })

  it.each([
    ['a custom preset', { isDefault: false }],
    ['an edited default preset', { instructions: 'Be brief.' }],
  ])('refuses %s on the free tier', async (_name, changes) => {
    const app = await startTestApp()
    const { id, preset } = app.getNote(await app.recordVisit())

    const result = app.pipeline
      .getState()
      .resummariseNote(id, { ...preset, ...changes })

    await expect(result).rejects.toMatchObject({ code: 'fullAccessRequired' })
  })
})
