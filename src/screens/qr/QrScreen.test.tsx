import { act, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import {
  buildJapaneseVisitNote,
  buildVisitNote,
} from '../../../test/builders/buildVisitNote'
import { buildLongSoap } from '../../../test/builders/qrNotes'
import { openNoteScreen } from '../../../test/openNoteScreen'
import { pressControl } from '../../../test/screenActions'

const BRIGHT = { isBrightnessOverridden: true, wakeLockCount: 1 }
const RESTORED = { isBrightnessOverridden: false, wakeLockCount: 0 }

it('restores the display while another screen covers it, and on leaving', async () => {
  const { services } = await openNoteScreen('Qr', buildVisitNote())
  const { displayController } = services
  expect(displayController).toMatchObject(BRIGHT)

  await pressControl(/^Scanner/)
  expect(displayController).toMatchObject(RESTORED)
  await pressControl('Back')
  expect(displayController).toMatchObject(BRIGHT)
  await pressControl('Done')
  expect(displayController).toMatchObject(RESTORED)
})

it('restores the display from the background until the app is unlocked', async () => {
  const { services } = await openNoteScreen('Qr', buildVisitNote())
  const { appLifecycle, authenticator, displayController } = services
  authenticator.result = 'cancelled'

  for (const status of ['inactive', 'background', 'active'] as const) {
    await act(async () => appLifecycle.setStatus(status))
    expect(displayController).toMatchObject(RESTORED)
  }
  authenticator.result = 'success'
  await pressControl('Unlock')

  expect(displayController).toMatchObject(BRIGHT)
})

it('starts again at part 1 when a section is chosen', async () => {
  await openNoteScreen('Qr', buildVisitNote({ soap: buildLongSoap('en') }))
  await pressControl('Next')
  expect(screen.getByText('Part 2 of 5')).toBeTruthy()

  await pressControl('Plan', 'radio')

  expect(screen.getByText('Part 1 of 2')).toBeTruthy()
})

it('shows no code for text that the chosen scanner profile cannot carry', async () => {
  await openNoteScreen('Qr', buildJapaneseVisitNote())

  await pressControl(/^Scanner/)
  await pressControl(/^ASCII/, 'radio')
  await screen.findByText('Reset to Standard')
  await pressControl('Back')

  expect(screen.getByText(/ASCII can’t carry \d+ characters/)).toBeTruthy()
  expect(screen.queryByRole('img')).toBeNull()
})
