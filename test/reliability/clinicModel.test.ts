import fc from 'fast-check'
import { expect, it } from 'vitest'
import { listHistoryNotes } from '@/features/notes/noteLists'
import { RETENTION_HOURS_OPTIONS } from '@/types/settings'
import { startTestApp, waitUntilIdle, type TestApp } from '../startTestApp'

const HOUR_MS = 3_600_000

/** What the clinician has been promised about one visit. */
interface ExpectedNote {
  id: string
  createdAtMs: number
  retentionHours: number
  noHistory: boolean
}

interface Clinic {
  app: TestApp
  expectedNotes: ExpectedNote[]
  recordingId: string | null
}

const getNowMs = ({ app }: Clinic) => app.services.clock.getNow().getTime()
const isTransient = (note: ExpectedNote) =>
  note.noHistory || note.retentionHours === 0
const isInForeground = ({ app }: Clinic) =>
  app.services.appLifecycle.getStatus() === 'active'

function forgetNotes(
  clinic: Clinic,
  isDeleted: (note: ExpectedNote) => boolean
) {
  clinic.expectedNotes = clinic.expectedNotes.filter(
    (note) => note.id === clinic.recordingId || !isDeleted(note)
  )
}

function forgetExpiredNotes(clinic: Clinic) {
  forgetNotes(clinic, (note) => {
    const hours = isTransient(note) ? 24 : note.retentionHours
    return getNowMs(clinic) >= note.createdAtMs + hours * HOUR_MS
  })
}

function pickNote({ expectedNotes, recordingId }: Clinic, choice: number) {
  const notes = expectedNotes.filter(({ id }) => id !== recordingId)
  return notes[choice % notes.length]
}

/** `choice` selects a note, a setting or a length of time. */
const ACTIONS: Record<
  string,
  (clinic: Clinic, choice: number) => Promise<unknown> | void
> = {
  async record(clinic) {
    if (clinic.recordingId !== null)
      return clinic.app.recorder.getState().resumeRecording()
    const { retentionHours, noHistory } =
      clinic.app.settings.getState().settings
    const id = await clinic.app.startVisit()
    await clinic.app.speak([
      ['patient', 'I have had a bad cough and a fever for five days now.'],
    ])
    await clinic.app.staySilent(1)
    clinic.recordingId = id
    clinic.expectedNotes.push({
      id,
      createdAtMs: getNowMs(clinic),
      retentionHours,
      noHistory,
    })
  },
  pause: ({ app }) => app.recorder.getState().pauseRecording(),
  async stop(clinic) {
    await clinic.app.stopVisit()
    clinic.recordingId = null
  },
  background: ({ app }) => app.goToBackground(),
  async kill(clinic) {
    const copiedIds = clinic.app
      .listNotes()
      .filter((note) => note.copyStatus === 'copied')
      .map(({ id }) => id)
    clinic.recordingId = null
    forgetNotes(clinic, (note) => note.noHistory && copiedIds.includes(note.id))
    clinic.app = await clinic.app.restart()
  },
  // Not awaited: a transcription waits for a live recording to end.
  retry: (clinic, choice) =>
    void clinic.app.pipeline.getState().retryNote(pickNote(clinic, choice)?.id),
  async delete(clinic, choice) {
    const id = pickNote(clinic, choice)?.id
    await clinic.app.noteActions.deleteNote(id)
    forgetNotes(clinic, (note) => note.id === id)
  },
  async openAndLeave(clinic, choice) {
    const note = pickNote(clinic, choice)
    if (note === undefined) return
    const isReady = clinic.app.getNote(note.id).status === 'ready'
    clinic.app.noteActions.openNote(note.id)
    await waitUntilIdle()
    await clinic.app.noteActions.leaveNote(note.id)
    forgetNotes(
      clinic,
      ({ id }) => id === note.id && isReady && isTransient(note)
    )
  },
  async moveClock(clinic, choice) {
    const hours = [1, 23, 24, 50, 72, 170][choice % 6]
    await clinic.app.goToBackground()
    clinic.app.services.clock.setNow(
      new Date(getNowMs(clinic) + hours * HOUR_MS)
    )
  },
  async changeRetention(clinic, choice) {
    const retentionHours = RETENTION_HOURS_OPTIONS[choice % 4]
    const openedIds = clinic.app
      .listNotes()
      .filter((note) => note.hasBeenOpened)
      .map(({ id }) => id)
    await clinic.app.retention.changeRetention(retentionHours)
    clinic.expectedNotes.forEach(
      (note) => (note.retentionHours = retentionHours)
    )
    forgetNotes(
      clinic,
      (note) => isTransient(note) && openedIds.includes(note.id)
    )
  },
  toggleNoHistory({ app }) {
    const { settings, updateSettings } = app.settings.getState()
    return updateSettings({ noHistory: !settings.noHistory })
  },
  async toggleModel({ app }) {
    const { readyModels, deleteModel, downloadModel } = app.models.getState()
    await (readyModels.language
      ? deleteModel('qwen3Small')
      : downloadModel('qwen3Small'))
  },
}

function checkPromises(clinic: Clinic) {
  const { app, expectedNotes } = clinic
  const expectedIds = expectedNotes.map(({ id }) => id)
  const noHistoryIds = expectedNotes
    .filter((note) => note.noHistory)
    .map(({ id }) => id)
  const noteData = app.listNoteData()

  expect(
    app
      .listNotes()
      .map(({ id }) => id)
      .sort()
  ).toEqual([...expectedIds].sort())
  expect(
    noteData.filter((name) => !expectedIds.some((id) => name.includes(id)))
  ).toEqual([])
  for (const { id } of app
    .listNotes()
    .filter(({ status }) => status === 'ready')) {
    expect(noteData.filter((path) => path.includes(`${id}/audio`))).toEqual([])
  }
  for (const { id } of listHistoryNotes(app.notes.getState().notesById)) {
    expect(noHistoryIds).not.toContain(id)
  }
}

const actionName = fc.constantFrom(
  ...Object.keys(ACTIONS),
  'record',
  'record',
  'stop',
  'stop'
)

it('keeps every retention promise through random days in a clinic', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(actionName, fc.nat(11)), {
      minLength: 10,
      maxLength: 40,
    }),
    async (steps) => {
      const app = await startTestApp({ settings: { entitlement: 'full' } })
      const clinic: Clinic = { app, expectedNotes: [], recordingId: null }
      for (const [name, choice] of steps) {
        // A tap needs the app in front; a kill, time and the automatic stop do not.
        if (
          !isInForeground(clinic) &&
          !['kill', 'moveClock', 'stop'].includes(name)
        ) {
          await clinic.app.goToForeground()
          forgetExpiredNotes(clinic)
        }
        await ACTIONS[name](clinic, choice)
        await waitUntilIdle()
        if (!isInForeground(clinic)) continue
        // A recording that outlasted its retention goes with the sweep that runs each minute.
        if (name === 'stop') await clinic.app.retention.sweepNotes()
        forgetExpiredNotes(clinic)
        checkPromises(clinic)
      }
    }
  )

  await fc.assert(property, { seed: 20270110, numRuns: 60 })
})
