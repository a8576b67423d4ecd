import nodeCrypto from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import { createCipher } from '@/native/cipher'
import { createAppStores, type AppStores } from '@/stores/createAppStores'
import type { Note } from '@/types/note'
import { createStandInServices } from '../dev/standIns/createStandInServices'
import { arrangeServices, arrangeStores, type AppSetup } from './arrangeApp'
import { createManualClock } from './fakes/clock'
import type { TestServices } from './fakes/createTestServices'
import { createFaultyStorage, type FaultyStorage } from './fakes/faultyStorage'
import { emitSilence, emitSpeech, type SpokenTurn } from './fakes/speech'

export const VISIT_TURNS: SpokenTurn[] = [
  ['clinician', 'What is your name and phone number?'],
  ['patient', 'My name is Helen Okafor, on 07700 900123.'],
  ['patient', 'I have had a cough for five days.'],
]

/** The real stores with no screens. Each action resolves once the app has nothing left to do. */
export interface TestApp extends AppStores {
  services: TestServices
  storage: FaultyStorage
  /** Resolves the id of the new note. */
  startVisit(label?: string): Promise<string>
  speak(turns?: SpokenTurn[]): Promise<void>
  staySilent(durationSec: number): Promise<void>
  stopVisit(): Promise<void>
  recordVisit(turns?: SpokenTurn[]): Promise<string>
  goToBackground(): Promise<void>
  /** Returns to the foreground and unlocks. */
  goToForeground(): Promise<void>
  getNote(noteId: string): Note
  listNotes(): Note[]
  /** Returns every file path and keychain item that belongs to a note. */
  listNoteData(): string[]
  /** Kills this launch and starts another on the same storage. */
  restart(prepareServices?: (services: TestServices) => void): Promise<TestApp>
}

/** Every fake, and Node's synchronous cipher, works in microtasks; one macrotask outlasts them all. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate()
}

export async function startTestApp(setup: AppSetup = {}): Promise<TestApp> {
  const phone = await arrangeServices({ ...setup, prepareServices: undefined })
  const app = await launchApp(phone, phone.clock.getNow(), async (services) => {
    services.billing.setEntitlement(setup.settings?.entitlement ?? 'free')
    await setup.prepareServices?.(services)
  })
  await arrangeStores(app, setup)
  return app
}

async function launchApp(
  phone: TestServices,
  now: Date,
  prepareServices?: (services: TestServices) => unknown
): Promise<TestApp> {
  const storage = createFaultyStorage(phone.fileSystem, phone.secretStore)
  const services: TestServices = {
    ...createStandInServices(storage.fileSystem, storage.secretStore),
    billing: phone.billing,
    cipher: createCipher(nodeCrypto),
    clock: createManualClock(now),
  }
  await prepareServices?.(services)
  const stores = await createAppStores(services)

  async function runUntilIdle(action: Promise<unknown> | void): Promise<void> {
    // An action that a kill cut off never settles.
    await Promise.race([
      Promise.resolve(action).then(waitUntilIdle),
      waitUntilIdle(),
    ])
  }

  const app: TestApp = {
    ...stores,
    services,
    storage,
    speak: (turns = VISIT_TURNS) => runUntilIdle(emitSpeech(services, turns)),
    staySilent: (durationSec) =>
      runUntilIdle(emitSilence(services, durationSec)),
    stopVisit: () => runUntilIdle(stores.recorder.getState().stopRecording()),
    goToBackground: () =>
      runUntilIdle(services.appLifecycle.setStatus('background')),
    getNote: (noteId) => stores.notes.getState().notesById[noteId],
    listNotes: () => Object.values(stores.notes.getState().notesById),

    async startVisit(label = '') {
      const notification = { title: 'Recording', text: '' }
      await runUntilIdle(
        stores.recorder.getState().startRecording({ label, notification })
      )
      return stores.recorder.getState().noteId ?? ''
    },

    async recordVisit(turns) {
      const noteId = await app.startVisit()
      await app.speak(turns)
      await app.stopVisit()
      return noteId
    },

    goToForeground() {
      services.appLifecycle.setStatus('active')
      return runUntilIdle(stores.lock.getState().unlock('Unlock'))
    },

    listNoteData: () =>
      [
        ...phone.fileSystem.entries.keys(),
        ...phone.secretStore.secrets.keys(),
      ].filter((name) => /^(notes\/|note\.)/.test(name)),

    restart(prepareNextServices) {
      storage.kill()
      return launchApp(phone, services.clock.getNow(), prepareNextServices)
    },
  }
  await app.goToForeground()
  return app
}
