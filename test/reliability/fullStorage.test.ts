import { describe, expect, it } from 'vitest'
import { AppError } from '@/types/appError'
import { startTestApp } from '../startTestApp'

describe('on a full disk', () => {
  it('a note is deleted although its directory cannot be renamed', async () => {
    const app = await startTestApp()
    const noteId = await app.recordVisit()
    app.services.fileSystem.move = () =>
      Promise.reject(new AppError('storageFull', 'No space to rename'))

    await app.noteActions.deleteNote(noteId)

    expect(app.listNoteData()).toEqual([])
  })

  it('a shorter retention still deletes the notes that were confirmed', async () => {
    const app = await startTestApp()
    await app.recordVisit()
    app.services.clock.setNow(new Date('2027-03-02T12:00:00Z'))
    app.services.fileSystem.freeBytes = 0

    await expect(app.retention.changeRetention(24)).rejects.toMatchObject({
      code: 'storageFull',
    })

    expect(app.listNoteData()).toEqual([])
  })

  it('discarding a visit succeeds', async () => {
    const app = await startTestApp()
    await app.startVisit()
    app.services.fileSystem.freeBytes = 0

    await app.recorder.getState().discardRecording()

    expect(app.listNoteData()).toEqual([])
  })

  it('audio that Stop could not write is written once there is space', async () => {
    const app = await startTestApp({ modelIds: ['qwen3Small'] })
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
