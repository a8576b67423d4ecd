import { expect, it, vi } from 'vitest'
import { createClipboard } from './clipboard'

function setUp({ isWritable = true } = {}) {
  let sharedText = ''
  const localClipboard = { writeText: vi.fn(), clearText: vi.fn() }
  const clipboard = createClipboard(localClipboard, {
    setString(text) {
      if (isWritable) sharedText = text
    },
    getString: async () => sharedText,
  })
  return { clipboard, localClipboard, getSharedText: () => sharedText }
}

it('keeps a local copy away from the shared clipboard', async () => {
  const { clipboard, localClipboard, getSharedText } = setUp()

  await clipboard.writeLocal('S: cough')

  expect(localClipboard.writeText).toHaveBeenCalledWith('S: cough')
  expect(getSharedText()).toBe('')
})

it('writes a shared copy', async () => {
  const { clipboard, getSharedText } = setUp()

  await clipboard.writeShared('S: cough')

  expect(getSharedText()).toBe('S: cough')
})

it('rejects a shared copy that the library silently dropped', async () => {
  const { clipboard } = setUp({ isWritable: false })

  await expect(clipboard.writeShared('S: cough')).rejects.toMatchObject({
    code: 'clipboardFailed',
  })
})
