import type { OnboardingStep } from '@/types/settings'
import type { AppSetup } from '../../arrangeApp'
import type { Scenario } from '../scenario'

function startAt(
  onboardingStep: OnboardingStep,
  setup: AppSetup = {}
): AppSetup {
  return {
    modelIds: [],
    hasVoiceprint: false,
    settings: { onboardingStep },
    ...setup,
  }
}

export const scenarios: Scenario[] = [
  { name: 'microphone', setup: startAt('microphone') },
  {
    name: 'microphone-denied',
    setup: startAt('microphone', {
      prepareServices({ microphone }) {
        microphone.permission.status = 'denied'
      },
    }),
  },
  { name: 'speech-engine', setup: startAt('speechEngine') },
  {
    name: 'speech-engine-no-system',
    setup: startAt('speechEngine', {
      prepareServices({ systemSpeechEngine }) {
        systemSpeechEngine.setStatus('unavailable')
      },
    }),
  },
  { name: 'voice-needs-model', setup: startAt('voice') },
  { name: 'voice', setup: startAt('voice', { modelIds: ['campplus'] }) },
  {
    name: 'voice-reading',
    setup: startAt('voice', { modelIds: ['campplus'] }),
    async run({ services, press, waitForText, t }) {
      await press(t('voice.start'))
      await waitForText(t('voice.secondsLeft', { count: 20 }))
      services.microphone.emitSamples(
        services.synthesize(t('voice.prompt'), 0).subarray(0, 130_000)
      )
    },
  },
  {
    name: 'voice-registered',
    setup: startAt('voice', { modelIds: ['campplus'], hasVoiceprint: true }),
  },
  { name: 'summary-ai', setup: startAt('summaryAi') },
  {
    name: 'summary-ai-low-memory',
    setup: startAt('summaryAi', {
      prepareServices({ deviceInfo }) {
        deviceInfo.freeMemoryBytes = 1e9
      },
    }),
  },
]
