import { act, screen, waitFor } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { pressControl, waitForRoute } from '../../../test/screenActions'
import { emitSilence } from '../../../test/fakes/speech'
import { renderApp } from '../../../test/renderApp'

function renderStep(onboardingStep, setup = {}) {
  return renderApp({
    modelIds: [],
    hasVoiceprint: false,
    settings: { onboardingStep },
    ...setup,
  })
}

it('leads to Record with the models that the choices need', async () => {
  const app = await renderStep('microphone')

  await pressControl('Continue')
  await pressControl(/Downloadable/, 'radio')
  await pressControl('Download and continue')
  await pressControl('Skip')
  await pressControl('Download 2.5 GB and finish')

  await waitForRoute(app, 'Record')
  await waitFor(() =>
    expect(app.stores.models.getState().readyModels).toMatchObject({
      recognizer: expect.anything(),
      language: { id: 'qwen3Medium' },
      speaker: null,
    })
  )
})

it('says why it starts again when the settings were damaged', async () => {
  await renderApp({
    prepareServices: ({ fileSystem }) =>
      fileSystem.writeFile('records/settings.1', new Uint8Array(40)),
  })

  expect(screen.getByText('Notes that write themselves')).toBeTruthy()
  expect(screen.getByText(/Damaged on this device and reset/)).toBeTruthy()
})

it('stays on the microphone step to explain a refusal', async () => {
  const { services } = await renderStep('microphone')
  Object.assign(services.microphone.permission, {
    status: 'undetermined',
    answer: 'denied',
  })

  await pressControl('Continue')

  expect(screen.getByText('Microphone access is off')).toBeTruthy()
})

it('offers only the downloadable engine when the system has none', async () => {
  await renderStep('speechEngine', {
    prepareServices: ({ systemSpeechEngine }) =>
      systemSpeechEngine.setStatus('unavailable'),
  })

  expect(
    screen.getByRole('radio', { name: /System/, disabled: true })
  ).toBeTruthy()
  expect(
    screen.getByRole('radio', { name: /Downloadable/, checked: true })
  ).toBeTruthy()
})

it('registers a voice from 20 seconds of reading', async () => {
  const { services, stores, t } = await renderStep('voice', {
    modelIds: ['campplus'],
  })
  await pressControl('Start reading')

  await act(async () => {
    services.microphone.emitSamples(services.synthesize(t('voice.prompt'), 0))
    emitSilence(services, 5)
  })

  expect(await screen.findByText('Your voice is registered')).toBeTruthy()
  expect(stores.voiceprint.getState().voiceProfile.sampleSec).toBe(20)
  expect(services.microphone.isStarted()).toBe(false)
})
