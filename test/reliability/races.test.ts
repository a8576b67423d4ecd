import { describe, expect, it, vi } from 'vitest'
import { AppError } from '@/types/appError'
import { pauseSummaries } from '../fakes/pausedSummaries'
import { startHeadlessApp, waitUntilIdle } from '../headlessApp'
import { delayCalls } from './delayCalls'

it('does not copy a note that finishes while the next visit is starting', async () => {
  const app = await startHeadlessApp()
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
  const app = await startHeadlessApp()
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
    const app = await startHeadlessApp({ settings: { retentionHours: 0 } })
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
    const app = await startHeadlessApp({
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
    void app.noteActions.finishByHand(noteId)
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
    await app.noteActions.finishByHand(noteId)

    resumeCheck()
    await waitUntilIdle()

    expect(app.getNote(noteId).errorCode).toBe('offline')
  })
})

it('gives the new retention to a visit that starts while it is being applied', async () => {
  const app = await startHeadlessApp({ settings: { retentionHours: 24 } })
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
    const app = await startHeadlessApp()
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
  const app = await startHeadlessApp()
  const noteId = await app.startVisit()
  const resumeStop = delayCalls(app.services.microphone, 'stop')
  await app.stopVisit()

  await app.speak([['patient', 'And my knee hurts.']])
  resumeStop()
  await waitUntilIdle()

  expect(app.getNote(noteId).transcript[0].text).toBe('And my knee hurts.')
})

describe('the screen stays on', () => {
  it('during Re-summarise, since the built-in model runs only in the foreground', async () => {
    const app = await startHeadlessApp()
    const { id, preset } = app.getNote(await app.recordVisit())
    const resumeSummaries = pauseSummaries(app.services.languageModel)

    const summary = app.pipeline.getState().resummariseNote(id, preset)
    await waitUntilIdle()
    expect(app.services.displayController.wakeLockCount).toBe(1)

    resumeSummaries()
    await summary
    expect(app.services.displayController.wakeLockCount).toBe(0)
  })

  it('for a waiting visit only once its speech model has arrived', async () => {
    const app = await startHeadlessApp({ modelIds: ['qwen3Small'] })
    pauseSummaries(app.services.languageModel)
    await app.recordVisit()
    expect(app.services.displayController.wakeLockCount).toBe(0)

    await app.models.getState().downloadModel('senseVoice')
    await waitUntilIdle()

    expect(app.services.displayController.wakeLockCount).toBe(1)
  })
})

describe('on a full disk', () => {
  it('a note is deleted although its directory cannot be renamed', async () => {
    const app = await startHeadlessApp()
    const noteId = await app.recordVisit()
    app.services.fileSystem.move = () =>
      Promise.reject(new AppError('storageFull', 'No space to rename'))

    await app.noteActions.deleteNote(noteId)

    expect(app.listNoteData()).toEqual([])
  })

  it('a shorter retention still deletes the notes that were confirmed', async () => {
    const app = await startHeadlessApp()
    await app.recordVisit()
    app.services.clock.setNow(new Date('2027-03-02T12:00:00Z'))
    app.services.fileSystem.freeBytes = 0

    await expect(app.retention.changeRetention(24)).rejects.toMatchObject({
      code: 'storageFull',
    })

    expect(app.listNoteData()).toEqual([])
  })

  it('discarding a visit succeeds', async () => {
    const app = await startHeadlessApp()
    await app.startVisit()
    app.services.fileSystem.freeBytes = 0

    await app.recorder.getState().discardRecording()

    expect(app.listNoteData()).toEqual([])
  })

  it('audio that Stop could not write is written once there is space', async () => {
    const app = await startHeadlessApp({ modelIds: ['qwen3Small'] })
    const noteId = await app.startVisit()
    app.services.fileSystem.freeBytes = 0
    await app.speak()
    await app.stopVisit()

    await app.goToBackground()
    app.services.fileSystem.freeBytes = 1e9
    await app.goToForeground()

    const nextLaunch = await app.restart()
    expect(nextLaunch.getNote(noteId).durationSec).toBe(
      app.getNote(noteId).durationSec
    )
  })
})

it('reports a notes directory that cannot be listed, and loads it on Retry', async () => {
  const app = await startHeadlessApp()
  const noteId = await app.recordVisit()
  let isFailing = true
  const nextLaunch = await app.restart((services) => {
    const { fileSystem } = services
    services.fileSystem = {
      ...fileSystem,
      listDirectory: (path) =>
        isFailing && path === 'notes'
          ? Promise.reject(new AppError('storageFailed', 'Cannot list'))
          : fileSystem.listDirectory(path),
    }
  })
  expect(nextLaunch.notes.getState().hasLoadFailed).toBe(true)
  isFailing = false

  await nextLaunch.notes.getState().reloadUnreadableNotes()

  expect(nextLaunch.notes.getState().hasLoadFailed).toBe(false)
  expect(nextLaunch.getNote(noteId).status).toBe('ready')
})

it('deletes all notes with one change of the list', async () => {
  const app = await startHeadlessApp()
  for (let count = 0; count < 3; count++) await app.recordVisit()
  const listener = vi.fn()
  app.notes.subscribe(listener)

  await app.noteActions.deleteAllNotes()

  expect(listener).toHaveBeenCalledOnce()
})
