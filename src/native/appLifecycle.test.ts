import type { AppStateStatus } from 'react-native'
import { expect, it, vi } from 'vitest'
import { createAppLifecycle } from './appLifecycle'

const NOTIFICATION = { title: 'Recording', text: 'Tap to open' }

function setUp(currentState: AppStateStatus = 'active') {
  const backgroundTask = {
    startTask: vi.fn(async () => {}),
    renewTask: vi.fn(async () => {}),
    stopTask: vi.fn(async () => {}),
  }
  const appLifecycle = createAppLifecycle({
    appState: { currentState, addEventListener: vi.fn() },
    linking: { openSettings: vi.fn(), openURL: vi.fn() },
    backgroundTask,
    hideSplashScreen: vi.fn(),
  })
  return { appLifecycle, backgroundTask }
}

it('stops the native task only when the last overlapping task ends', async () => {
  const { appLifecycle, backgroundTask } = setUp()
  const firstTask = await appLifecycle.beginBackgroundTask(NOTIFICATION)
  const secondTask = await appLifecycle.beginBackgroundTask(NOTIFICATION)

  await firstTask.end()
  await firstTask.end()
  expect(backgroundTask.stopTask).not.toHaveBeenCalled()
  await secondTask.end()

  expect(backgroundTask.stopTask).toHaveBeenCalledOnce()
})

it('keeps a task that begins as another ends', async () => {
  const { appLifecycle, backgroundTask } = setUp()
  const firstTask = await appLifecycle.beginBackgroundTask(NOTIFICATION)

  await Promise.all([
    appLifecycle.beginBackgroundTask(NOTIFICATION),
    firstTask.end(),
  ])

  expect(backgroundTask.stopTask).not.toHaveBeenCalled()
})

it('does not count a task that the system refused', async () => {
  const { appLifecycle, backgroundTask } = setUp()
  backgroundTask.startTask.mockRejectedValueOnce({ code: 'SecurityException' })
  await expect(
    appLifecycle.beginBackgroundTask(NOTIFICATION)
  ).rejects.toMatchObject({ code: 'microphoneFailed' })

  await (await appLifecycle.beginBackgroundTask(NOTIFICATION)).end()

  expect(backgroundTask.stopTask).toHaveBeenCalledOnce()
})

it('treats the unknown state of an iOS launch as inactive', () => {
  expect(setUp('unknown').appLifecycle.getStatus()).toBe('inactive')
})
