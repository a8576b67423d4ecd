import { expect, it } from 'vitest'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import type { StorageFault } from '../fakes/faultyStorage'
import {
  startTestApp,
  VISIT_TURNS,
  waitUntilIdle,
  type TestApp,
} from '../startTestApp'

/** Records in real order, one second at a time, and returns the seconds that the app heard. */
async function recordUntilKilled(app: TestApp): Promise<number> {
  const hasStarted = await app.startVisit().then(Boolean, () => false)
  if (!hasStarted || !app.services.microphone.isStarted()) return 0

  let heardSec = 0
  for (const [, text] of VISIT_TURNS) {
    const samples = app.services.synthesize(text, 1)
    for (let offset = 0; offset < samples.length; offset += SAMPLE_RATE_HZ) {
      if (app.storage.isKilled()) return heardSec
      const block = samples.subarray(offset, offset + SAMPLE_RATE_HZ)
      app.services.microphone.emitSamples(block)
      heardSec += block.length / SAMPLE_RATE_HZ
      await waitUntilIdle()
    }
  }
  await app.stopVisit()
  return heardSec
}

/** Runs `check` after a restart, once for each storage write of a visit. */
async function checkEveryWrite(
  kind: StorageFault['kind'],
  check: (app: TestApp, heardSec: number) => Promise<void>
) {
  let writeIndex = 0
  for (; ; writeIndex++) {
    const app = await startTestApp()
    app.storage.setFault({ kind, writeIndex })
    const heardSec = await recordUntilKilled(app)
    if (!app.storage.hasFaulted) break
    await check(await app.restart(), heardSec)
  }
  expect(writeIndex).toBeGreaterThan(20)
}

async function expectRecovery(
  app: TestApp,
  heardSec: number,
  maxLostSec: number
) {
  const [note] = app.listNotes()
  expect(app.notes.getState().unreadableNotes).toEqual([])
  expect(app.recordDamage.getState().damagedTypes).toEqual([])
  expect(heardSec - (note?.durationSec ?? 0)).toBeLessThanOrEqual(maxLostSec)
  expect(
    [...app.services.fileSystem.entries.keys()].filter((path) =>
      path.endsWith('.tmp')
    )
  ).toEqual([])
  if (note === undefined) return expect(app.listNoteData()).toEqual([])

  expect(['failed', 'ready']).toContain(note.status)
  await app.pipeline.getState().retryNote(note.id)
  expect(app.getNote(note.id).status).toBe('ready')
  // The note's directory, one generation of its record, and its key.
  expect(app.listNoteData()).toHaveLength(3)
}

it('loses at most five seconds, and leaves no orphan, when killed at any write', async () => {
  await checkEveryWrite('kill', (app, heardSec) =>
    expectRecovery(app, heardSec, 5)
  )
})

it('loses no speech, and leaves no orphan, when any one write fails', async () => {
  await checkEveryWrite('fail', async (app, heardSec) => {
    await expectRecovery(app, heardSec, 0.5)
    if (heardSec > 0)
      expect(JSON.stringify(app.listNotes()[0].transcript)).toContain(
        'for five days.'
      )
  })
})

it('does not retry a step that the app died in', async () => {
  const app = await startTestApp()
  app.services.languageModel.complete = () => new Promise(() => {})
  const noteId = await app.recordVisit()

  const nextLaunch = await app.restart()

  expect(nextLaunch.getNote(noteId)).toMatchObject({
    status: 'failed',
    failedStep: 'summarising',
    errorCode: 'appTerminated',
  })
})
