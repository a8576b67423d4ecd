import { emitSilence } from '../../fakes/speech'
import type { Scenario, ScenarioContext } from '../scenario'

function openVoice({ navigation }: ScenarioContext) {
  navigation.navigate('VoiceRegistration')
}

async function startRerecording(context: ScenarioContext) {
  openVoice(context)
  await context.press(context.t('voice.rerecord'))
  await context.waitForText(context.t('voice.secondsLeft', { count: 20 }))
}

export const scenarios: Scenario[] = [
  {
    name: 'needs-model',
    setup: { modelIds: [], hasVoiceprint: false },
    run: openVoice,
  },
  { name: 'unregistered', setup: { hasVoiceprint: false }, run: openVoice },
  { name: 'registered', run: openVoice },
  {
    name: 'microphone-denied',
    setup: { hasVoiceprint: false },
    async run(context) {
      context.services.microphone.permission.status = 'denied'
      openVoice(context)
      await context.press(context.t('voice.start'))
    },
  },
  {
    name: 'reading',
    async run(context) {
      const { microphone, synthesize } = context.services
      await startRerecording(context)
      microphone.emitSamples(
        synthesize(context.t('voice.prompt'), 0).subarray(0, 130_000)
      )
    },
  },
  {
    name: 'too-little-speech',
    async run(context) {
      await startRerecording(context)
      emitSilence(context.services, 20)
      await context.waitForText(context.t('voice.tooLittleSpeech'))
    },
  },
  {
    name: 'delete-dialog',
    async run(context) {
      openVoice(context)
      await context.press(context.t('common.delete'))
    },
  },
]
