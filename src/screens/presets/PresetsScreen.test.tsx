import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import type { Entitlement } from '@/types/settings'
import { pressControl } from '../../../test/screenActions'
import { renderApp } from '../../../test/renderApp'

async function startAdding(entitlement: Entitlement) {
  const app = await renderApp({ settings: { entitlement } })
  await app.navigate('Presets')
  await pressControl('Add a preset')
  return app
}

it('opens the paywall instead of the form on the free tier', async () => {
  await startAdding('free')

  expect(
    await screen.findByText('Your own presets come with full access.')
  ).toBeTruthy()
})

it('saves the ticked sections in the chosen order', async () => {
  const { navigation } = await startAdding('full')
  fireEvent.changeText(screen.getByLabelText('Name'), 'Review')
  fireEvent.press(screen.getByRole('checkbox', { name: 'Objective' }))
  await pressControl('Move Plan up')

  await pressControl('Save')

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Presets')
  )
  expect(screen.getByText('S · P · A')).toBeTruthy()
})

it('asks before discarding typed text', async () => {
  await startAdding('full')
  fireEvent.changeText(screen.getByLabelText('Instructions'), 'Be brief.')

  await pressControl('Back')

  expect(await screen.findByText('Discard your changes?')).toBeTruthy()
})
