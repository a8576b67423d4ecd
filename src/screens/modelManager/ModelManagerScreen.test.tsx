import { act, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import type { AppSetup } from '../../../test/arrangeApp'
import { pressControl } from '../../../test/screenActions'
import { renderApp } from '../../../test/renderApp'

async function openModelManager(setup?: AppSetup) {
  const app = await renderApp(setup)
  await app.navigate('ModelManager')
  return app
}

it('gives the reason for a model that exceeds free memory, and no Download button', async () => {
  await openModelManager()

  expect(await screen.findByText('Needs 4 GB of free memory.')).toBeTruthy()
  expect(
    screen.queryByRole('button', { name: 'Download: Detailed' })
  ).toBeNull()
})

it('keeps the model in use available when little memory is free', async () => {
  await openModelManager({
    prepareServices: ({ deviceInfo }) =>
      void (deviceInfo.freeMemoryBytes = 3e8),
  })

  await screen.findByText('300 MB')
  expect(screen.getByText('In use')).toBeTruthy()
  expect(screen.queryByText('Needs 1.8 GB of free memory.')).toBeNull()
})

it('shows the offline message, and downloads once connected', async () => {
  const { services } = await openModelManager({ modelIds: [] })
  services.networkMonitor.setConnected(false)

  await pressControl('Download: Speech recognition')
  await screen.findByText('Connect once to download the speech model.')
  await act(async () => services.networkMonitor.setConnected(true))

  expect(
    await screen.findByRole('button', { name: 'Delete: Speech recognition' })
  ).toBeTruthy()
})

it('deletes a model only after the warning', async () => {
  const { stores } = await openModelManager()

  await pressControl('Delete: Fast')
  expect(stores.models.getState().models.qwen3Small.status).toBe('ready')
  await pressControl('Delete')

  expect(
    await screen.findByRole('button', { name: 'Download: Fast' })
  ).toBeTruthy()
})
