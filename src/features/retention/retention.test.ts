import { addHours, addMilliseconds, subDays } from 'date-fns'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { buildNote } from '../../../test/builders/buildNote'
import { pauseSummaries } from '../../../test/fakes/pausedSummaries'
import { interceptNoteListing } from '../../../test/reliability/interceptCalls'
import { startTestApp, waitUntilIdle } from '../../../test/startTestApp'
import { computeExpiresAt, isExpired } from './retentionRules'

const HOUR_MS = 3_600_000

async function recordNote(settings = {}, setup = {}) {
  const app = await startTestApp({
    settings: { retentionHours: 24, ...settings },
    ...setup,
  })
  const noteId = await app.recordVisit()
  return { app, noteId, clock: app.services.clock }
}

async function reopenAppAt(app, now) {
  await app.goToBackground()
  app.services.clock.setNow(now)
  await app.goToForeground()
}

afterEach(() => vi.unstubAllEnvs())

describe('expiry', () => {
  it('falls exactly on expiresAt', () => {
    const note = buildNote()

    expect(isExpired(note, addMilliseconds(note.expiresAt, -1))).toBe(false)
    expect(isExpired(note, new Date(note.expiresAt))).toBe(true)
  })

  it.each(['Europe/London', 'America/New_York', 'Asia/Tokyo'])(
    'counts elapsed hours across a daylight-saving change in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone)
      const policy = { retentionHours: 24, noHistory: false }

      expect(computeExpiresAt('2027-03-27T12:00:00Z', policy)).toBe(
        '2027-03-28T12:00:00.000Z'
      )
      expect(computeExpiresAt('2027-03-13T12:00:00Z', policy)).toBe(
        '2027-03-14T12:00:00.000Z'
      )
    }
  )

  it('does not move when the time zone changes', async () => {
    const { app, noteId, clock } = await recordNote()
    vi.stubEnv('TZ', 'Pacific/Kiritimati')

    await reopenAppAt(app, addHours(clock.getNow(), 23))

    expect(app.getNote(noteId)).toBeDefined()
  })
})

describe('the sweep', () => {
  it('never publishes an expired note at launch', async () => {
    const { app, clock } = await recordNote()
    clock.setNow(addHours(clock.getNow(), 25))
    let resumeListing
    const resumed = new Promise<void>((resolve) => (resumeListing = resolve))
    const nextLaunch = await app.restart((services) =>
      interceptNoteListing(services, () => resumed)
    )
    const publishedIds = []
    nextLaunch.notes.subscribe(({ notesById }) =>
      publishedIds.push(...Object.keys(notesById))
    )

    resumeListing()
    await waitUntilIdle()

    expect(publishedIds).toEqual([])
    expect(nextLaunch.listNoteData()).toEqual([])
  })

  it('hides an expired note in the same tick as the return to the foreground', async () => {
    const { app, clock } = await recordNote()
    await app.goToBackground()
    clock.setNow(addHours(clock.getNow(), 24))

    app.services.appLifecycle.setStatus('active')

    expect(app.listNotes()).toEqual([])
  })

  it('deletes a note that expires while it is open', async () => {
    const { app, noteId, clock } = await recordNote()
    app.noteActions.openNote(noteId)

    clock.advance(24 * HOUR_MS)
    await waitUntilIdle()

    expect(app.listNoteData()).toEqual([])
  })

  it('removes the audio of an expired failed note', async () => {
    const { app, clock } = await recordNote({}, { modelIds: ['senseVoice'] })

    await reopenAppAt(app, addHours(clock.getNow(), 24))

    expect(app.listNoteData()).toEqual([])
  })

  it('never touches a recording in progress', async () => {
    const app = await startTestApp()
    const noteId = await app.startVisit()

    await reopenAppAt(app, addHours(app.services.clock.getNow(), 500))

    expect(app.getNote(noteId).status).toBe('recording')
  })
})

describe('a clock set back', () => {
  it('gives a note at most one more retention period', async () => {
    const { app, clock } = await recordNote()
    const pastTime = subDays(clock.getNow(), 365)
    await reopenAppAt(app, pastTime)

    await reopenAppAt(app, addHours(pastTime, 24))

    expect(app.listNotes()).toEqual([])
  })

  it('loses no note when it is corrected', async () => {
    const { app, noteId, clock } = await recordNote()
    const trueTime = clock.getNow()
    await reopenAppAt(app, subDays(trueTime, 365))

    await reopenAppAt(app, addHours(trueTime, 1))

    expect(app.getNote(noteId)).toBeDefined()
  })
})

describe('a change of retention', () => {
  it('counts the notes that shortening deletes', async () => {
    const { app, clock } = await recordNote({ retentionHours: 168 })
    await reopenAppAt(app, addHours(clock.getNow(), 30))
    await app.recordVisit()

    expect(await app.retention.countNotesDeletedBy(72)).toBe(0)
    expect(await app.retention.countNotesDeletedBy(24)).toBe(1)
  })

  it('deletes them when it is confirmed', async () => {
    const { app, clock } = await recordNote({ retentionHours: 168 })
    await reopenAppAt(app, addHours(clock.getNow(), 30))
    const recentId = await app.recordVisit()

    await app.retention.changeRetention(24)

    expect(app.listNotes().map(({ id }) => id)).toEqual([recentId])
  })

  it('extends saved notes when it is longer', async () => {
    const { app, noteId, clock } = await recordNote()

    await app.retention.changeRetention(168)
    await reopenAppAt(app, addHours(clock.getNow(), 100))

    expect(app.getNote(noteId)).toBeDefined()
  })
})

describe.each([{ retentionHours: 0 }, { noHistory: true }])(
  'with %o',
  (settings) => {
    it('a note is deleted on leaving it, and not before', async () => {
      const { app, noteId, clock } = await recordNote(settings)
      app.noteActions.openNote(noteId)
      await reopenAppAt(app, addHours(clock.getNow(), 1))
      expect(app.getNote(noteId)).toBeDefined()

      await app.noteActions.leaveNote(noteId)

      expect(app.listNotes()).toEqual([])
      expect(app.listNoteData()).toEqual([])
    })

    it('a failed note survives leaving and a restart', async () => {
      const { app, noteId } = await recordNote(settings, {
        modelIds: ['senseVoice'],
      })
      app.noteActions.openNote(noteId)

      await app.noteActions.leaveNote(noteId)

      expect((await app.restart()).getNote(noteId).status).toBe('failed')
    })

    it('a failed note is deleted at 24 hours', async () => {
      const { app, clock } = await recordNote(settings, {
        modelIds: ['senseVoice'],
      })

      await reopenAppAt(app, addHours(clock.getNow(), 24))

      expect(app.listNoteData()).toEqual([])
    })
  }
)

describe('deletion', () => {
  it('of a no-history note follows the copy, while the note stays in memory', async () => {
    const { app, noteId } = await recordNote({ noHistory: true })

    expect(app.listNoteData()).toEqual([])
    expect(app.getNote(noteId).copyStatus).toBe('copied')
  })

  it.each([1, 2, 3])(
    'that fails at write %i is finished by the next sweep',
    async (writeIndex) => {
      const { app, noteId } = await recordNote()
      app.storage.setFault({ kind: 'fail', writeIndex })
      await expect(app.noteActions.deleteNote(noteId)).rejects.toThrow()

      await app.retention.sweepNotes()

      expect(app.listNoteData()).toEqual([])
    }
  )

  it.each([1, 2])(
    'that is killed at write %i is finished by the next launch',
    async (writeIndex) => {
      const { app, noteId } = await recordNote()
      app.storage.setFault({ kind: 'kill', writeIndex })
      void app.noteActions.deleteNote(noteId)
      await waitUntilIdle()

      const nextLaunch = await app.restart()

      expect(nextLaunch.listNoteData()).toEqual([])
    }
  )

  it('of all notes changes the list once', async () => {
    const app = await startTestApp()
    for (let count = 0; count < 3; count++) await app.recordVisit()
    const listener = vi.fn()
    app.notes.subscribe(listener)

    await app.noteActions.deleteAllNotes()

    expect(listener).toHaveBeenCalledOnce()
  })

  it('is not undone by a late summary', async () => {
    const app = await startTestApp()
    const resumeSummaries = pauseSummaries(app.services.languageModel)
    await app.noteActions.deleteNote(await app.recordVisit())

    resumeSummaries()
    await waitUntilIdle()

    expect(app.listNotes()).toEqual([])
    expect(app.listNoteData()).toEqual([])
    expect(app.services.clipboard.content).toBeNull()
  })

  it('of a visit erases the model cache that its prefill filled', async () => {
    const app = await startTestApp()
    await app.startVisit()
    await app.speak()
    const clearCache = vi.spyOn(app.services.languageModel, 'clearCache')

    await app.recorder.getState().discardRecording()
    await waitUntilIdle()

    expect(clearCache).toHaveBeenCalled()
  })
})
