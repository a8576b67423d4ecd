import { expect, it, vi } from 'vitest'
import { createHaptics } from './haptics'

function setUp() {
  const libraries = { triggerFeedback: vi.fn(), vibrate: vi.fn() }
  return { ...libraries, haptics: createHaptics(libraries) }
}

it('sends a warning as a system vibration, which needs no foreground', () => {
  const { haptics, triggerFeedback, vibrate } = setUp()

  haptics.trigger('warning')

  expect(vibrate).toHaveBeenCalledOnce()
  expect(triggerFeedback).not.toHaveBeenCalled()
})

it('sends the feedback for a tap through the haptics library', () => {
  const { haptics, triggerFeedback, vibrate } = setUp()

  haptics.trigger('impact')

  expect(triggerFeedback).toHaveBeenCalledExactlyOnceWith('impactMedium')
  expect(vibrate).not.toHaveBeenCalled()
})
