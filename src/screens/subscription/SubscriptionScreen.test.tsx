import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { expect, it, onTestFinished, vi } from 'vitest'
import { LEGAL_URLS } from '@/features/billing/storeLinks'
import { pressControl } from '../../../test/screenActions'
import { renderApp } from '../../../test/renderApp'
import { SLOW_STORE_MS } from './StoreNotice'

async function openPaywall() {
  const app = await renderApp()
  await app.navigate('Subscription', { reason: 'dailyLimit' })
  await screen.findByText('$16.58 a month')
  return app
}

it('buys the chosen plan after a failed attempt, and closes', async () => {
  const { services, navigation } = await openPaywall()
  const buy = vi.spyOn(services.billing, 'buy')
  services.billing.setBehaviour('failing')
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }))
  await pressControl('Buy full access')
  await screen.findByText(/your plan hasn’t changed/)

  services.billing.setBehaviour('succeeding')
  await pressControl('Buy full access')

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Record'))
  expect(buy).toHaveBeenLastCalledWith('monthly')
})

it('loads the plans on Retry after the store failed', async () => {
  const { services, navigate } = await renderApp()
  services.billing.setBehaviour('failing')
  await navigate('Subscription', {})
  await screen.findByText(/Couldn’t load the plans/)
  services.billing.setBehaviour('succeeding')

  await pressControl('Retry')

  expect(await screen.findByText(/Renews at \$199.00 a year/)).toBeTruthy()
})

it('says that the store is slow', async () => {
  const { services } = await openPaywall()
  services.billing.buy = () => new Promise(() => {})

  await pressControl('Buy full access')
  act(() => services.clock.advance(SLOW_STORE_MS))

  expect(
    screen.getByText('The app store is taking longer than usual.')
  ).toBeTruthy()
})

it('says when there is nothing to restore', async () => {
  const { services } = await openPaywall()
  services.billing.restore = async () => 'free'

  await pressControl('Restore purchases')

  expect(await screen.findByText(/no active subscription/)).toBeTruthy()
})

it('links only the legal pages that are set', async () => {
  const configuredUrls = { ...LEGAL_URLS }
  onTestFinished(() => void Object.assign(LEGAL_URLS, configuredUrls))
  Object.assign(LEGAL_URLS, {
    terms: 'https://clinic.example/terms',
    privacy: null,
  })
  const { services } = await openPaywall()

  await pressControl('Terms of use')

  await waitFor(() =>
    expect(services.appLifecycle.openedUrls).toEqual([
      'https://clinic.example/terms',
    ])
  )
  expect(screen.queryByText('Privacy policy')).toBeNull()
})
