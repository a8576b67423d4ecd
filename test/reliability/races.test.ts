import { describe, expect, it, vi } from 'vitest'
import { pauseSummaries } from '../fakes/pausedSummaries'
import { startTestApp, waitUntilIdle } from '../startTestApp'
import { delayCalls } from './interceptCalls'

it('does not copy a note that finishes while the next visit is starting', async () => {
  const app = await startTestApp()
  const resumeSummaries = pauseSummaries(app.services.languageModel)
  const noteId = await app.recordVisit()
  delayCalls(app.services.secretStore, 'write')
  await app.startVisit()

  resumeSummaries()
  await waitUntilIdle()

  expect(app.getNote(noteId).status).toBe('ready')
  expect(app.services.clipboard.content).toBeNull()
})

it('marks a copy outdated when the masking changed during it', async () => {
  const app = await startTestApp()
  const noteId = await app.recordVisit()
  const resumeCopy = delayCalls(app.services.clipboard, 'writeLocal')
  const copy = app.noteActions.copyNote(noteId)
  await app.notes.getState().updateNote(noteId, (note) => ({
    ...note,
    maskMap: note.maskMap.map((span) => ({ ...span, userUnmasked: true })),
  }))

  resumeCopy()
  await copy

  expect(app.getNote(noteId).copyStatus).toBe('outdated')
})

describe('an open note with retention 0 that becomes ready behind the lock', () => {
  async function finishNoteWhileLocked() {
    const app = await startTestApp({ settings: { retentionHours: 0 } })
    const resumeSummaries = pauseSummaries(app.services.languageModel)
    const noteId = await app.recordVisit()
    app.noteActions.openNote(noteId)
    await app.goToBackground()
    app.services.appLifecycle.setStatus('active')
    resumeSummaries()
    await waitUntilIdle()
    expect(app.getNote(noteId).status).toBe('ready')
    return { app, noteId }
  }

  it('survives a kill, since nobody has seen it', async () => {
    const { app, noteId } = await finishNoteWhileLocked()

    expect((await app.restart()).getNote(noteId)).toBeDefined()
  })

  it('survives Android unmounting its screen', async () => {
    const { app, noteId } = await finishNoteWhileLocked()

    await app.noteActions.leaveNote(noteId)
    await app.goToForeground()

    expect(app.getNote(noteId)).toBeDefined()
  })

  it('counts as opened once the app is unlocked', async () => {
    const { app, noteId } = await finishNoteWhileLocked()

    await app.goToForeground()

    expect(app.getNote(noteId).hasBeenOpened).toBe(true)
  })
})

describe('Retry and "write by hand" pressed together', () => {
  async function recordFailedNote() {
    const app = await startTestApp({
      settings: {
        entitlement: 'full',
        summaryAi: 'custom',
        customServerUrl: 'https://ai.example.org/',
      },
    })
    app.services.networkMonitor.setConnected(false)
    const noteId = await app.recordVisit()
    app.services.networkMonitor.setConnected(true)
    return { app, noteId }
  }

  it('send nothing when the note was finished by hand first', async () => {
    const { app, noteId } = await recordFailedNote()
    const resumeWrites = delayCalls(app.services.fileSystem, 'writeFile')
    void app.noteActions.finishManually(noteId)
    await waitUntilIdle()
    void app.pipeline.getState().retryNote(noteId)

    resumeWrites()
    await waitUntilIdle()

    expect(app.getNote(noteId).status).toBe('ready')
    expect(app.services.httpClient.postRequests).toEqual([])
  })

  it('still report a failure of the Retry that came first', async () => {
    const { app, noteId } = await recordFailedNote()
    app.services.networkMonitor.setConnected(false)
    const resumeCheck = delayCalls(app.services.networkMonitor, 'isConnected')
    void app.pipeline.getState().retryNote(noteId)
    await app.noteActions.finishManually(noteId)

    resumeCheck()
    await waitUntilIdle()

    expect(app.getNote(noteId).errorCode).toBe('offline')
  })
})

it('gives the new retention to a visit that starts while it is being applied', async () => {
  const app = await startTestApp({ settings: { retentionHours: 24 } })
  await app.recordVisit()
  const resumeSave = delayCalls(app.settings.getState(), 'updateSettings')
  const change = app.retention.changeRetention(168)
  await waitUntilIdle()
  const noteId = await app.startVisit()

  resumeSave()
  await change

  expect(app.getNote(noteId).retentionHours).toBe(168)
})

describe('a buffer that arrives after the microphone has stopped', () => {
  async function startRecording() {
    const app = await startTestApp()
    const start = vi.spyOn(app.services.microphone, 'start')
    const noteId = await app.startVisit()
    await app.speak()
    const [listener] = start.mock.calls[0]
    const emitLateBuffer = () => listener.onSamples(new Float32Array(1600))
    return { app, noteId, emitLateBuffer }
  }

  it('does not turn a pause into a stall', async () => {
    const { app, emitLateBuffer } = await startRecording()
    await app.recorder.getState().pauseRecording()

    emitLateBuffer()
    app.services.clock.advance(10_000)

    expect(app.recorder.getState().status).toBe('paused')
  })

  it('does not vibrate after Stop', async () => {
    const { app, emitLateBuffer } = await startRecording()
    await app.stopVisit()

    emitLateBuffer()
    app.services.clock.advance(10_000)

    expect(app.services.haptics.patterns).not.toContain('warning')
  })
})

it('keeps the words that the microphone delivers while it stops', async () => {
  const app = await startTestApp()
  const noteId = await app.startVisit()
  const resumeStop = delayCalls(app.services.microphone, 'stop')
  await app.stopVisit()

  await app.speak([['patient', 'And my knee hurts.']])
  resumeStop()
  await waitUntilIdle()

  expect(app.getNote(noteId).transcript[0].text).toBe('And my knee hurts.')
})
