import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { expect } from 'vitest'
import { emitSpeech, type SpokenTurn } from '../fakes/speech'
import type { RenderedApp } from '../renderApp'

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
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
  await press('Start recording')
  await screen.findByRole('button', { name: 'Stop and write note' })
}

/** Records `turns` from Record, and resolves the note once Note Result shows it. */
export async function recordVisit(app: RenderedApp, turns: SpokenTurn[]) {
  await startRecording()
  const { noteId } = app.stores.recorder.getState()
  await act(async () => emitSpeech(app.services, turns))
  await press('Stop and write note')
  await waitForRoute(app, 'NoteResult')
  return app.stores.notes.getState().notesById[noteId]
}

export async function leaveAndReturn(
  { services }: RenderedApp,
  whileAway = () => {}
) {
  await act(async () => services.appLifecycle.setStatus('background'))
  whileAway()
  await act(async () => services.appLifecycle.setStatus('active'))
}
