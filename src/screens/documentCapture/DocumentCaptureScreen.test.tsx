import { act, screen, waitFor } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { FREE_NOTES_PER_DAY } from '@/features/billing/freeTier'
import type { AppSetup } from '../../../test/arrangeApp'
import { buildVisitNote } from '../../../test/builders/buildVisitNote'
import { openNoteScreen } from '../../../test/openNoteScreen'
import { fillField, pressControl } from '../../../test/screenActions'
import { renderApp } from '../../../test/renderApp'

async function openCamera(setup: AppSetup = {}) {
  const app = await renderApp({ isTablet: true, ...setup })
  await app.navigate('DocumentCapture', {})
  return app
}

it('adds the reviewed text to O of the note that opened the camera', async () => {
  const { services, getNote, navigation } = await openNoteScreen(
    'NoteResult',
    buildVisitNote(),
    { isTablet: true }
  )
  services.textRecognizer.text = 'CRP 4B mg/L'

  await pressControl('Capture a document')
  await pressControl('Capture')
  expect(services.camera.photoCount).toBe(0)
  fillField('Recognised text', 'CRP 48 mg/L\nHelen Okafor')
  await pressControl('Add to Objective')

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('NoteResult')
  )
  expect(getNote()?.soap.o).toMatch(/base\.\nCRP 48 mg\/L\n\[NAME1\]$/)
})

it('starts a new note and opens it', async () => {
  const { services } = await openCamera()
  services.textRecognizer.text = 'Hb 132 g/L'

  await pressControl('Capture')
  await pressControl('Start a note')

  await screen.findByRole('button', { name: 'Show QR' })
  expect(screen.getByText('Hb 132 g/L')).toBeTruthy()
})

it('says when the photo has no text', async () => {
  const { services } = await openCamera()
  services.textRecognizer.text = ' \n'

  await pressControl('Capture')

  expect(screen.getByText('No text was found')).toBeTruthy()
})

it('deletes the photo when recognition fails', async () => {
  const { services } = await openCamera()
  services.textRecognizer.recognizeText = () =>
    Promise.reject(new Error('Failed'))

  await pressControl('Capture')

  expect(screen.getByText('Couldn’t read the page')).toBeTruthy()
  expect(services.camera.photoCount).toBe(0)
})

it('shows the camera once access is allowed in Settings', async () => {
  const { services } = await openCamera({
    prepareServices({ camera }) {
      camera.permission.status = 'denied'
    },
  })
  expect(screen.getByText('Camera access is off')).toBeTruthy()

  await act(async () => services.appLifecycle.setStatus('background'))
  services.camera.permission.status = 'granted'
  await act(async () => services.appLifecycle.setStatus('active'))

  expect(await screen.findByRole('button', { name: 'Capture' })).toBeEnabled()
})

it('offers full access instead of a sixth free note', async () => {
  const { navigation } = await openCamera({
    async prepareStores({ noteActions }) {
      for (let count = 0; count < FREE_NOTES_PER_DAY; count++) {
        await noteActions.createDocumentNote('Hb 132 g/L')
      }
    },
  })

  await pressControl('Get full access')

  expect(navigation.getCurrentRoute()?.name).toBe('Subscription')
})
