import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { expect } from 'vitest'
import { emitSpeech, type SpokenTurn } from './fakes/speech'
import type { RenderedApp } from './renderApp'

/**
 * Waits for the control and presses it. The handler's promise is not awaited,
 * because it can depend on the test's next step.
 */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button'
) {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
}

export async function waitForRoute(
  { navigation }: RenderedApp,
  routeName: string
) {
  await waitFor(
    () => expect(navigation.getCurrentRoute()?.name).toBe(routeName),
    { timeout: 10_000 }
  )
}

export async function startRecording() {
  await pressControl('Start recording')
  await screen.findByRole('button', { name: 'Stop and write note' })
}

/** Records `turns` from Record, and resolves the note once Note Result shows it. */
export async function recordVisit(app: RenderedApp, turns: SpokenTurn[]) {
  await startRecording()
  const { noteId } = app.stores.recorder.getState()
  await act(async () => emitSpeech(app.services, turns))
  await pressControl('Stop and write note')
  await waitForRoute(app, 'NoteResult')
  return app.stores.notes.getState().notesById[noteId]
}

export async function backgroundAndResumeApp(
  { services }: RenderedApp,
  runInBackground = () => {}
) {
  await act(async () => services.appLifecycle.setStatus('background'))
  runInBackground()
  await act(async () => services.appLifecycle.setStatus('active'))
}
