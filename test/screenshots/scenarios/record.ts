import { MAX_RECORDING_SEC } from '@/features/recording/recordingMeter'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import type { Language } from '@/types/language'
import type { Settings } from '@/types/settings'
import { SAMPLE_VISITS } from '../../../dev/preview/sampleVisits'
import type { AppSetup } from '../../arrangeApp'
import { emitSilence, emitSpeech } from '../../fakes/speech'
import { buildListNotes } from '../listNotes'
import type { Scenario, ScenarioContext } from '../scenario'

const WITHOUT_SPEECH_MODEL: AppSetup = {
  modelIds: ['qwen3Small'],
  hasVoiceprint: false,
}

async function startVisit({
  t,
  fill,
  press,
  waitForText,
  language,
}: ScenarioContext) {
  await fill(t('record.label'), language === 'en' ? 'Ticket 14' : '受付 14')
  await press(t('record.start'))
  await waitForText(t('record.live.title'))
}

async function recordVisit(context: ScenarioContext) {
  const { services, language } = context
  await startVisit(context)
  emitSpeech(services, SAMPLE_VISITS[language].turns)
  services.microphone.emitSamples(
    services
      .synthesize(SAMPLE_VISITS[language].voiceSampleText, 0)
      .subarray(0, 80_000)
  )
}

async function stopVisit(context: ScenarioContext) {
  await recordVisit(context)
  await context.press(context.t('record.stop'))
  await context.waitForText(context.t('record.processing.title'))
}

function setRemainingTime({ stores }: ScenarioContext, remainingSec: number) {
  const sampleCount = (MAX_RECORDING_SEC - remainingSec) * SAMPLE_RATE_HZ
  stores.recorder.setState(({ meter }) => ({
    meter: { ...meter, sampleCount },
  }))
}

function buildSetupWithNotes(language: Language): AppSetup {
  const notes = buildListNotes(language).slice(1, 3)
  return {
    notes,
    async prepareStores({ billing }) {
      for (const { id, createdAt } of notes) {
        await billing.getState().countNote(id, createdAt)
      }
    },
  }
}

function buildSetupWithServer(settings: Partial<Settings>): AppSetup {
  return { settings: { entitlement: 'full', summaryAi: 'custom', ...settings } }
}

export const scenarios: Scenario[] = [
  { name: 'idle', setup: buildSetupWithNotes },
  { name: 'idle-first-day' },
  { name: 'models-missing', setup: { modelIds: [], hasVoiceprint: false } },
  {
    name: 'offline-without-speech-model',
    setup: {
      modelIds: ['qwen3Small'],
      hasVoiceprint: false,
      prepareServices: ({ networkMonitor }) =>
        networkMonitor.setConnected(false),
    },
  },
  {
    name: 'model-downloading',
    setup: { modelIds: ['senseVoice', 'campplus'] },
    async run({ services, stores }) {
      services.modelHost.fault = 'stall'
      await stores.models.getState().downloadModel('qwen3Small')
    },
  },
  {
    name: 'route-external',
    setup: buildSetupWithServer({
      customServerUrl: 'https://summary.example.org/',
    }),
  },
  {
    name: 'route-lan',
    setup: buildSetupWithServer({
      customServerUrl: 'https://192.168.1.20/',
      noHistory: true,
    }),
  },
  {
    name: 'pending-notes',
    setup: (language) => ({
      notes: buildListNotes(language)
        .slice(2, 5)
        .map((note) => ({
          ...note,
          noHistory: true,
          copyStatus: 'notCopied',
          expiresAt: '2027-03-02T08:00:00.000Z',
        })),
    }),
  },
  {
    name: 'damaged-data',
    run({ stores }) {
      stores.recordDamage.setState({ damagedTypes: ['dictionary'] })
      stores.notes.setState({
        unreadableNotes: [
          {
            id: 'damaged',
            createdAt: '2027-03-01T08:00:00.000Z',
            errorCode: 'recordDamaged',
          },
        ],
      })
    },
  },
  {
    name: 'microphone-denied',
    setup: {
      prepareServices({ microphone }) {
        microphone.permission.status = 'denied'
      },
    },
  },
  {
    name: 'language-sheet',
    run: ({ press, t }) => press(t('record.language')),
  },
  { name: 'listening', run: startVisit },
  { name: 'recording', run: recordVisit },
  {
    name: 'transcript-hidden',
    setup: { settings: { isLiveTranscriptHidden: true } },
    run: recordVisit,
  },
  {
    name: 'transcribe-afterwards',
    setup: { settings: { liveTranscription: false } },
    run: recordVisit,
  },
  {
    name: 'recording-without-speech-model',
    setup: WITHOUT_SPEECH_MODEL,
    run: recordVisit,
  },
  {
    name: 'quiet-with-bluetooth',
    async run(context) {
      context.services.microphone.isBluetoothConnected = true
      await startVisit(context)
      emitSilence(context.services, 6)
    },
  },
  {
    name: 'paused',
    async run(context) {
      await recordVisit(context)
      await context.press(context.t('record.pause'))
    },
  },
  {
    name: 'phone-call',
    async run(context) {
      await recordVisit(context)
      context.services.microphone.interrupt()
    },
  },
  {
    name: 'no-audio',
    async run(context) {
      await recordVisit(context)
      context.services.clock.advance(3000)
    },
  },
  {
    name: 'storage-full',
    async run(context) {
      await startVisit(context)
      context.services.fileSystem.freeBytes = 0
      emitSpeech(
        context.services,
        SAMPLE_VISITS[context.language].turns.slice(0, 3)
      )
    },
  },
  {
    name: 'near-limit',
    async run(context) {
      await recordVisit(context)
      setRemainingTime(context, 200)
    },
  },
  {
    name: 'stopped-at-limit',
    setup: WITHOUT_SPEECH_MODEL,
    async run(context) {
      await recordVisit(context)
      setRemainingTime(context, 1)
      emitSilence(context.services, 2)
      await context.waitForText(context.t('record.notice.timeLimit'))
    },
  },
  {
    name: 'label-sheet',
    async run(context) {
      await startVisit(context)
      await context.press(context.t('record.status.recording'))
    },
  },
  {
    name: 'discard-dialog',
    async run(context) {
      await recordVisit(context)
      await context.press(context.t('record.discard'))
    },
  },
  {
    name: 'no-speech',
    async run(context) {
      await startVisit(context)
      emitSilence(context.services, 2)
      await context.press(context.t('record.stop'))
      await context.waitForText(context.t('record.notice.silent'))
    },
  },
  {
    name: 'summarising',
    async run(context) {
      const { languageModel } = context.services
      const complete = languageModel.complete
      const sectionText = JSON.stringify(
        SAMPLE_VISITS[context.language].soap.s.split('\n')
      )
      languageModel.complete = (request) => {
        if (request.grammar === undefined) return complete(request)
        request.onText?.(`{"s":${sectionText.slice(0, -4)}`)
        return new Promise(() => {})
      }
      await stopVisit(context)
      await context.waitForText(context.t('common.cancel'))
    },
  },
  {
    name: 'waiting-for-model',
    setup: WITHOUT_SPEECH_MODEL,
    run: stopVisit,
  },
]
