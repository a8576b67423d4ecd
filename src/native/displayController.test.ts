import { expect, it, vi } from 'vitest'
import { createDisplayController } from './displayController'

it('keeps the screen on until every wake lock is released', () => {
  const display = { setKeepAwake: vi.fn(), setBrightnessOverride: vi.fn() }
  const controller = createDisplayController(display)
  const releaseFirst = controller.acquireWakeLock()
  const releaseSecond = controller.acquireWakeLock()

  releaseFirst()
  releaseFirst()
  expect(display.setKeepAwake).toHaveBeenLastCalledWith(true)
  releaseSecond()

  expect(display.setKeepAwake).toHaveBeenLastCalledWith(false)
})
