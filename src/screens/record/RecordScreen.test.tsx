import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { expect, it, vi } from 'vitest'
import * as displayText from '@/features/masking/displayText'
import { AppError } from '@/types/appError'
import { pauseSummaries } from '../../../test/fakes/pausedSummaries'
import { emitSilence, emitSpeech } from '../../../test/fakes/speech'
import { renderApp } from '../../../test/renderApp'
import {
  backgroundAndResumeApp,
  pressControl,
  startRecording,
} from '../../../test/screenActions'

async function renderLiveTranscript() {
  const app = await renderApp()
  await startRecording()
  await act(async () =>
    emitSpeech(app.services, [['patient', 'I have had a cough for five days.']])
  )
  await screen.findByText(/cough for five days/)
  return app
}

it('hides the live transcript from the patient', async () => {
  await renderLiveTranscript()

  await pressControl('Hide transcript')

  await waitFor(() =>
    expect(screen.queryByText(/cough for five days/)).toBeNull()
  )
})

it('does not render the transcript again for the level meter', async () => {
  const { services } = await renderLiveTranscript()
  const splitDisplayText = vi.spyOn(displayText, 'splitDisplayText')

  await act(async () => emitSilence(services, 2))
  expect(splitDisplayText).not.toHaveBeenCalled()

  await act(async () =>
    emitSpeech(services, [['clinician', 'Any fever at all?']])
  )
  await waitFor(() => expect(splitDisplayText).toHaveBeenCalled())
})

it('gives a label to one visit only', async () => {
  const { stores } = await renderApp()
  fireEvent.changeText(screen.getByLabelText('Label'), 'Ticket 14')
  await startRecording()
  expect(screen.getByText('Recording · Ticket 14')).toBeTruthy()

  await act(() => stores.recorder.getState().discardRecording())

  expect(screen.getByLabelText('Label').props.value).toBe('')
})

it('replaces the button while the microphone is denied, and restores it when allowed', async () => {
  const app = await renderApp({
    prepareServices({ microphone }) {
      microphone.permission.status = 'denied'
    },
  })
  await pressControl('Open Settings')
  expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull()

  await backgroundAndResumeApp(
    app,
    () => (app.services.microphone.permission.status = 'granted')
  )

  expect(
    await screen.findByRole('button', { name: 'Start recording' })
  ).toBeTruthy()
})

it('leaves the screen and the clipboard alone when the clinician has gone elsewhere', async () => {
  const { services, navigation } = await renderLiveTranscript()
  const resumeSummaries = pauseSummaries(services.languageModel)
  await pressControl('Stop and write note')
  await screen.findByText('Writing your note')
  await pressControl('History')

  await act(async () => resumeSummaries())

  expect(await screen.findByText('Ready')).toBeTruthy()
  expect(navigation.getCurrentRoute().name).toBe('History')
  expect(services.clipboard.content).toBeNull()
})

it('removes the failure message once the recording resumes', async () => {
  const { services } = await renderLiveTranscript()
  await pressControl('Pause')
  vi.spyOn(services.microphone, 'start').mockRejectedValueOnce(
    new AppError('microphoneFailed', 'A phone call is in progress')
  )
  await pressControl('Resume')
  await screen.findByText('The microphone didn’t start')

  await pressControl('Resume')

  await screen.findByText('Recording')
  expect(screen.queryByText('The microphone didn’t start')).toBeNull()
})
