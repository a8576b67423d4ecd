import { describe, expect, it } from 'vitest'
import { AppError } from '@/types/appError'
import { startTestApp, VISIT_TURNS, type TestApp } from '../startTestApp'
import { interceptNoteListing } from './interceptCalls'

function damageFile({ services }: TestApp, pattern: RegExp) {
  const [, bytes] = [...services.fileSystem.entries].find(([path]) =>
    pattern.test(path)
  )
  bytes[20] ^= 1
}

describe('a damaged note', () => {
  it('is reported, and the other notes open', async () => {
    const app = await startTestApp()
    const damagedId = await app.recordVisit()
    const intactId = await app.recordVisit()
    damageFile(app, new RegExp(`${damagedId}/note`))

    const { notesById, unreadableNotes } = (
      await app.restart()
    ).notes.getState()

    expect(Object.keys(notesById)).toEqual([intactId])
    expect(unreadableNotes).toMatchObject([
      { id: damagedId, errorCode: 'recordDamaged' },
    ])
  })

  it('is deleted once it is older than the longest retention', async () => {
    const app = await startTestApp()
    await app.recordVisit()
    damageFile(app, /\/note\./)
    app.services.clock.setNow(new Date('2027-03-08T09:00:00Z'))

    expect((await app.restart()).listNoteData()).toEqual([])
  })
})

it('reports a damaged dictionary, and keeps the settings and notes', async () => {
  const app = await startTestApp({ settings: { retentionHours: 168 } })
  await app.dictionary.getState().addTerm({ heard: 'a', corrected: 'b' })
  await app.recordVisit()
  damageFile(app, /records\/dictionary/)

  const nextLaunch = await app.restart()

  expect(nextLaunch.recordDamage.getState().damagedTypes).toEqual([
    'dictionary',
  ])
  expect(nextLaunch.settings.getState().settings.retentionHours).toBe(168)
  expect(nextLaunch.listNotes()).toHaveLength(1)
})

it('transcribes around a damaged audio chunk, and shows the gap', async () => {
  const app = await startTestApp()
  const noteId = await app.startVisit()
  await app.speak()
  await app.staySilent(5)
  damageFile(app, /audio\/0_/)
  const nextLaunch = await app.restart()

  await nextLaunch.pipeline.getState().retryNote(noteId)

  const { transcript, gaps } = nextLaunch.getNote(noteId)
  expect(transcript.at(-1).text).toContain(VISIT_TURNS[2][1])
  expect(gaps).toMatchObject([{ reason: 'damaged', atMs: 0 }])
})

it('reports a notes directory that cannot be listed, and loads it on Retry', async () => {
  const app = await startTestApp()
  const noteId = await app.recordVisit()
  let isFailing = true
  const nextLaunch = await app.restart((services) =>
    interceptNoteListing(services, async () => {
      if (isFailing) throw new AppError('storageFailed', 'Injected failure')
    })
  )
  expect(nextLaunch.notes.getState().hasLoadFailed).toBe(true)
  isFailing = false

  await nextLaunch.notes.getState().reloadUnreadableNotes()

  expect(nextLaunch.notes.getState().hasLoadFailed).toBe(false)
  expect(nextLaunch.getNote(noteId).status).toBe('ready')
})

describe('a keychain read error', () => {
  it('stops the launch and destroys nothing', async () => {
    const app = await startTestApp()
    const noteId = await app.recordVisit()
    app.services.secretStore.isFailing = true
    await expect(app.restart()).rejects.toMatchObject({
      code: 'keychainFailed',
    })
    app.services.secretStore.isFailing = false

    expect((await app.restart()).getNote(noteId).status).toBe('ready')
  })

  it('on one note is reported, and a reload opens the note', async () => {
    const app = await startTestApp()
    const noteId = await app.recordVisit()
    const { secrets } = app.services.secretStore
    const key = secrets.get(`note.${noteId}`)
    secrets.delete(`note.${noteId}`)
    const nextLaunch = await app.restart()
    expect(nextLaunch.notes.getState().unreadableNotes).toMatchObject([
      { errorCode: 'keychainFailed' },
    ])
    secrets.set(`note.${noteId}`, key)

    await nextLaunch.notes.getState().reloadUnreadableNotes()

    expect(nextLaunch.getNote(noteId).status).toBe('ready')
  })
})
