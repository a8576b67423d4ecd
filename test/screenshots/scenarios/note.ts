import { applySummary } from '@/features/noteEditing/applySummary'
import { setSpanUnmasked } from '@/features/noteEditing/editMasking'
import { setNoteProgress } from '@/features/pipeline/progressState'
import { AppError, type ErrorCode } from '@/types/appError'
import type { Note } from '@/types/note'
import { EMPTY_SOAP } from '@/types/soap'
import { createNoteScenario, NOTE_ID } from '../noteScenario'
import type { Scenario, ScenarioContext } from '../scenario'

const createScenario = createNoteScenario('NoteResult')

const SERVER = {
  summaryAi: 'custom',
  serverUrl: 'https://notes.example.org/summarise',
} as const

const UNFINISHED = { soap: EMPTY_SOAP, summaryOrigin: null, flagCount: 0 }
const UNTRANSCRIBED = { ...UNFINISHED, transcript: [], maskMap: [] }

function failSummary(errorCode: ErrorCode): Partial<Note> {
  return {
    ...UNFINISHED,
    status: 'failed',
    failedStep: 'summarising',
    errorCode,
  }
}

async function expandTranscript({ press, t }: ScenarioContext): Promise<void> {
  // A tablet shows it already.
  if (window.innerWidth < 720) await press(t('note.transcript.title'))
}

async function openTurn(context: ScenarioContext): Promise<void> {
  await expandTranscript(context)
  await context.press('00:10')
}

async function openFlag({ press, t }: ScenarioContext): Promise<void> {
  await press(t('note.evidence.flaggedLine', { text: '' }))
}

async function pickPreset({ press, t }: ScenarioContext): Promise<void> {
  await press(t('note.resummarise.action'))
  await press('SOAP', 'radio')
}

export const scenarios: Scenario[] = [
  createScenario({
    name: 'ready',
    run: ({ stores }) => stores.noteActions.copyNote('note-1'),
  }),
  createScenario({ name: 'evidence', run: openFlag }),
  createScenario({
    name: 'edit-line',
    async run(context) {
      await openFlag(context)
      await context.press(context.t('note.evidence.editLine'))
    },
  }),
  createScenario({
    name: 'edit-section',
    run: ({ press, t }) =>
      press(t('note.section.edit', { section: t('common.sections.s') })),
  }),
  createScenario({
    name: 'discard-changes',
    async run({ press, fill, t }) {
      const section = t('common.sections.s')
      await press(t('note.section.edit', { section }))
      await fill(section, 'BP 120/80')
      await press(t('common.close'))
    },
  }),
  createScenario({
    name: 'omissions',
    note: (note) => ({ ...note, soap: { ...note.soap, o: '', p: '' } }),
    run: ({ scrollToText, t }) => scrollToText(t('note.omissions.title')),
  }),
  createScenario({
    name: 'omissions-sheet',
    note: (note) => ({ ...note, soap: { ...note.soap, p: '' } }),
    run: ({ press, t }) => press(t('note.omissions.count', { count: 1 })),
  }),
  createScenario({
    name: 'notices',
    setup: { settings: { appOnlyStorage: false } },
    note: (note) => ({
      ...setSpanUnmasked(
        applySummary(note, {
          ...note,
          soap: { ...EMPTY_SOAP, s: note.soap.s },
        }),
        '[NAME2]',
        true
      ),
      label: 'Room 4, ticket 14, review after bloods',
      preset: { ...note.preset, sections: ['S'] },
      noHistory: true,
      copyStatus: 'outdated',
      gaps: [{ atMs: 17_000, durationSec: 95, reason: 'interrupted' }],
    }),
  }),
  createScenario({
    name: 'transcript',
    note: { gaps: [{ atMs: 17_000, durationSec: 95, reason: 'interrupted' }] },
    async run(context) {
      await expandTranscript(context)
      await context.scrollToText('00:17')
    },
  }),
  createScenario({
    name: 'transcript-unlabelled',
    note: (note) => ({
      ...note,
      labelIssue: 'noVoiceprint',
      transcript: note.transcript.map((segment) => ({
        ...segment,
        speaker: 'unknown',
      })),
    }),
    async run(context) {
      await expandTranscript(context)
      await context.scrollToText('00:10')
    },
  }),
  createScenario({ name: 'turn', run: openTurn }),
  createScenario({
    name: 'turn-correction-refused',
    async run(context) {
      const { press, fill, waitForText, t } = context
      await openTurn(context)
      await press(t('note.turn.addCorrection'))
      await fill(t('dictionary.form.heard'), '[NAME1]')
      await fill(t('dictionary.form.corrected'), 'Ellen')
      await press(t('common.save'))
      await waitForText(t('note.turn.correctionHasMaskedText'))
    },
  }),
  createScenario({
    name: 'menu',
    note: {
      summaryOrigin: { summaryAi: 'custom', host: '192.168.1.20' },
      disclosures: [
        { host: 'notes.example.org', isMasked: true },
        { host: '192.168.1.20', isMasked: false },
      ],
    },
    run: ({ press, t }) => press(t('common.more')),
  }),
  createScenario({
    name: 'delete',
    async run({ press, t }) {
      await press(t('common.more'))
      await press(t('common.delete'))
    },
  }),
  createScenario({
    name: 'resummarise-warning',
    note: { hasEdits: true },
    run: pickPreset,
  }),
  createScenario({
    name: 'resummarise-failed',
    note: SERVER,
    setup: { settings: { entitlement: 'full' } },
    async run(context) {
      context.services.httpClient.answerPost = () =>
        Promise.reject(new AppError('timeout', 'No reply'))
      await pickPreset(context)
      await context.waitForText(context.t('errors.timeout.title'))
    },
  }),
  createScenario({
    name: 'summarising',
    note: { ...UNFINISHED, status: 'summarising' },
    run({ stores, language }) {
      const s =
        language === 'en' ? 'Cough for 5 days.\nLives with' : '5日前から咳。'
      setNoteProgress(stores.pipeline, NOTE_ID, {
        step: 'summarising',
        partialSoap: { ...EMPTY_SOAP, s },
      })
    },
  }),
  createScenario({
    name: 'waiting-offline',
    note: {
      ...UNTRANSCRIBED,
      status: 'transcribing',
      errorCode: 'speechModelMissing',
    },
    run: ({ services }) => services.networkMonitor.setConnected(false),
  }),
  createScenario({
    name: 'failed-server',
    note: {
      ...failSummary('timeout'),
      ...SERVER,
      disclosures: [{ host: 'notes.example.org', isMasked: true }],
    },
  }),
  createScenario({
    name: 'failed-server-changed',
    note: { ...failSummary('keyRefused'), ...SERVER },
    setup: {
      settings: {
        entitlement: 'full',
        summaryAi: 'custom',
        customServerUrl: 'https://192.168.1.20/summarise',
      },
    },
  }),
  createScenario({
    name: 'failed-model',
    note: failSummary('languageModelMissing'),
    setup: { modelIds: [] },
  }),
  createScenario({
    name: 'failed-model-downloading',
    note: failSummary('languageModelMissing'),
    setup: { modelIds: [] },
    async run({ services, stores }) {
      services.modelHost.fault = 'stall'
      await stores.models.getState().downloadModel('qwen3Small')
    },
  }),
  createScenario({
    name: 'failed-model-ready',
    note: failSummary('languageModelMissing'),
  }),
  createScenario({
    name: 'failed-storage',
    note: {
      ...UNTRANSCRIBED,
      status: 'failed',
      failedStep: 'transcribing',
      errorCode: 'storageFull',
    },
  }),
  createScenario({
    name: 'failed-transcription',
    note: {
      ...UNTRANSCRIBED,
      status: 'failed',
      failedStep: 'transcribing',
      errorCode: 'noTextRecognised',
    },
  }),
  createScenario({
    name: 'missing',
    run: ({ stores }) => stores.noteActions.deleteNote(NOTE_ID),
  }),
]
