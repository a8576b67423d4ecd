import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { App } from '@/App'
import { arrangeServices } from '../../../test/arrangeApp'
import { renderApp } from '../../../test/renderApp'

const getUnlockButton = () => screen.queryByRole('button', { name: 'Unlock' })

it('mounts no screen until the first unlock', async () => {
  const { services, navigation } = await renderApp({ isLocked: true })

  expect(services.authenticator.promptCount).toBe(1)
  expect(navigation.isReady()).toBe(false)
  expect(getUnlockButton()).toBeOnTheScreen()
})

it('opens Record when Unlock succeeds after a cancelled prompt', async () => {
  const { services, navigation } = await renderApp({ isLocked: true })
  services.authenticator.result = 'success'

  await act(async () => fireEvent.press(screen.getByText('Unlock')))

  expect(getUnlockButton()).toBeNull()
  expect(navigation.getCurrentRoute()?.name).toBe('Record')
})

it('offers only Unlock to a screen reader after the background', async () => {
  const { services } = await renderApp()

  await act(async () => services.appLifecycle.setStatus('background'))

  expect(screen.getAllByRole('button')).toEqual([getUnlockButton()])
})

it('blocks access on a device with no passcode', async () => {
  const { services } = await renderApp({
    isLocked: true,
    prepareServices({ authenticator }) {
      authenticator.method = 'none'
    },
  })

  expect(screen.getByText('Set a device passcode')).toBeOnTheScreen()
  expect(getUnlockButton()).toBeNull()
  expect(services.authenticator.promptCount).toBe(0)
})

it('reaches the lock on Retry after the keychain failed at launch', async () => {
  const services = await arrangeServices({ isLocked: true })
  services.secretStore.isFailing = true
  render(<App services={services} />)
  const retryButton = await screen.findByRole('button', { name: 'Retry' })
  expect(services.appLifecycle.isSplashScreenVisible).toBe(false)

  services.secretStore.isFailing = false
  await act(async () => fireEvent.press(retryButton))

  expect(await screen.findByText('Unlock')).toBeOnTheScreen()
})
