import { readFile } from 'node:fs/promises'
import { expect, it } from 'vitest'
import { startTestApp, type TestApp } from '../startTestApp'

/**
 * The files (base64, or null for a directory) and keychain items of an installation
 * with schema version 1. Never regenerate it: phones hold data in this format.
 */
const FIXTURE_URL = new URL('../fixtures/storedFormatV1.json', import.meta.url)

async function launchFromFixture(): Promise<TestApp> {
  const { files, secrets } = JSON.parse(await readFile(FIXTURE_URL, 'utf8'))
  const app = await startTestApp()
  const { fileSystem, secretStore } = app.services
  await fileSystem.remove('records')
  for (const [path, content] of Object.entries<string | null>(files)) {
    fileSystem.entries.set(
      path,
      content === null
        ? 'directory'
        : new Uint8Array(Buffer.from(content, 'base64'))
    )
  }
  for (const [name, secret] of Object.entries<string>(secrets)) {
    secretStore.secrets.set(name, secret)
  }
  return app.restart()
}

const findNote = (app: TestApp, label: string) =>
  app.listNotes().find((note) => note.label === label)

it('opens the records of format version 1', async () => {
  const app = await launchFromFixture()

  expect(app.recordDamage.getState().damagedTypes).toEqual([])
  expect(app.settings.getState().settings.retentionHours).toBe(168)
  expect(app.dictionary.getState().terms).toMatchObject([
    { heard: 'a mox', corrected: 'amoxicillin' },
  ])
  expect(app.presets.getState().presets.at(-1).name).toBe('Plan only')
  expect(app.voiceprint.getState().voiceProfile.embedding).toHaveLength(192)
  expect(app.billing.getState().countedNotes).toHaveLength(2)
})

it('opens a ready note of format version 1', async () => {
  const note = findNote(await launchFromFixture(), 'Ticket 14')

  expect(note.soap.s).toContain('cough for five days')
  expect(note.maskMap[0]).toMatchObject({
    original: 'Helen',
    placeholder: '[NAME1]',
  })
})

it('reads the audio of a recording of format version 1', async () => {
  const app = await launchFromFixture()
  const { id, errorCode } = findNote(app, 'Ticket 15')
  const files = app.notes.getState().getAudioFiles(id)

  const [range] = await files.listChunks()

  expect(errorCode).toBe('appTerminated')
  expect([...(await files.readChunk(range))]).toEqual([0, 16384, -16384, 32767])
})
