import { act, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { buildVisitNote } from '../../../../test/builders/buildVisitNote'
import { openNoteScreen } from '../../../../test/openNoteScreen'

const NOTE = buildVisitNote({
  status: 'failed',
  failedStep: 'summarising',
  errorCode: 'languageModelMissing',
})

it('says that the missing model is downloading', async () => {
  const { services, stores } = await openNoteScreen('NoteResult', NOTE, {
    modelIds: [],
  })
  services.modelHost.requestDelayMs = 1000

  await act(() => stores.models.getState().downloadModel('qwen3Medium'))

  expect(screen.getByText(/A model is downloading/)).toBeTruthy()
  await act(() => stores.models.getState().cancelDownload('qwen3Medium'))
})

it('stops asking for a download once a model is ready', async () => {
  await openNoteScreen('NoteResult', NOTE)

  expect(screen.getByText('The summary model is now ready')).toBeTruthy()
  expect(screen.queryByText('Download a model in Model Manager.')).toBeNull()
})

it('warns against closing the app while full storage may hold back audio', async () => {
  await openNoteScreen('NoteResult', {
    ...NOTE,
    failedStep: 'transcribing',
    errorCode: 'storageFull',
  })

  expect(screen.getByText(/Don’t close Shinroku/)).toBeTruthy()
})
