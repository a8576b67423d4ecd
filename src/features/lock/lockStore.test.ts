import { expect, it } from 'vitest'
import type { AuthenticationResult } from '@/services/authenticator'
import { createTestServices } from '../../../test/fakes/createTestServices'
import { createLockStore } from './lockStore'

function createLock() {
  const services = createTestServices()
  const lock = createLockStore(services)
  const unlock = () => lock.getState().unlock('Unlock')

  /** Opens a prompt, and returns the function that answers it. */
  async function openPrompt() {
    let resolveResult: (result: AuthenticationResult) => void
    services.authenticator.result = new Promise((resolve) => {
      resolveResult = resolve
    })
    const attempt = unlock()
    await new Promise((resolve) => setImmediate(resolve))
    return (result: AuthenticationResult) => {
      resolveResult(result)
      return attempt
    }
  }

  return { ...services, getState: lock.getState, unlock, openPrompt }
}

it('starts locked with a prompt due', () => {
  expect(createLock().getState()).toMatchObject({
    isLocked: true,
    isPromptDue: true,
  })
})

it('locks in the background and prompts on return', async () => {
  const { appLifecycle, getState, unlock } = createLock()
  await unlock()

  appLifecycle.setStatus('background')
  expect(getState()).toMatchObject({ isLocked: true, isPromptDue: false })
  appLifecycle.setStatus('active')
  expect(getState()).toMatchObject({ isLocked: true, isPromptDue: true })
})

it('stays unlocked while the app is only inactive', async () => {
  const { appLifecycle, getState, unlock } = createLock()
  await unlock()

  appLifecycle.setStatus('inactive')
  appLifecycle.setStatus('active')

  expect(getState()).toMatchObject({ isLocked: false, isPromptDue: false })
})

it.each(['inactive', 'background'] as const)(
  'does not prompt again after cancelling a prompt that made the app %s',
  async (status) => {
    const { appLifecycle, getState, openPrompt } = createLock()
    const answerPrompt = await openPrompt()

    appLifecycle.setStatus(status)
    await answerPrompt('cancelled')
    appLifecycle.setStatus('active')

    expect(getState()).toMatchObject({
      isLocked: true,
      isPromptDue: false,
      hasFailed: false,
    })
  }
)

it('ignores the result of an attempt that a newer one replaced', async () => {
  const { getState, openPrompt } = createLock()
  const answerFirstPrompt = await openPrompt()
  const answerSecondPrompt = await openPrompt()

  await answerFirstPrompt('success')
  expect(getState().isLocked).toBe(true)
  await answerSecondPrompt('success')
  expect(getState().isLocked).toBe(false)
})

it.each([
  { delayMs: 200, isLocked: false },
  { delayMs: 60_000, isLocked: true },
])(
  'has isLocked=$isLocked on a return $delayMs ms after a success in the background',
  async ({ delayMs, isLocked }) => {
    const { appLifecycle, clock, getState, openPrompt } = createLock()
    const answerPrompt = await openPrompt()
    appLifecycle.setStatus('background')
    await answerPrompt('success')
    expect(getState().isLocked).toBe(true)

    clock.advance(delayMs)
    appLifecycle.setStatus('active')

    expect(getState()).toMatchObject({ isLocked, isPromptDue: isLocked })
  }
)

it('stays locked and reports a failure when the authenticator rejects', async () => {
  const { authenticator, getState, unlock } = createLock()
  authenticator.authenticate = () => Promise.reject(new Error('Lockout'))

  await unlock()

  expect(getState()).toMatchObject({ isLocked: true, hasFailed: true })
})

it('blocks a device with no passcode until one is set', async () => {
  const { authenticator, getState, unlock } = createLock()
  authenticator.method = 'none'
  await unlock()
  expect(getState()).toMatchObject({ isLocked: true, method: 'none' })

  authenticator.method = 'passcode'
  await unlock()

  expect(getState().isLocked).toBe(false)
})
