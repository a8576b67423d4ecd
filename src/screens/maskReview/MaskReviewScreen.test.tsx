import { screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { buildVisitNote } from '../../../test/builders/buildVisitNote'
import { openNoteScreen } from '../../../test/openNoteScreen'
import { fillField, pressControl } from '../../../test/screenActions'

it('shows an unmasked span on Note Result after Confirm', async () => {
  await openNoteScreen('NoteResult', buildVisitNote())
  await pressControl(/^Review masking/)
  expect(screen.getByText(/live with my daughter Grace/)).toBeTruthy()

  await pressControl('Unmask Grace')
  await screen.findByText('Mask again')
  await pressControl('Confirm')

  expect(
    screen.getByText('Lives with daughter Grace, who is well.')
  ).toBeTruthy()
})

it('masks missed text as the chosen type, once it is spelled as in the note', async () => {
  const { getNote } = await openNoteScreen('MaskReview', buildVisitNote())
  await pressControl('Mask a missed detail')

  fillField('Text to mask', 'right bas')
  await pressControl('Mask')
  expect(screen.getByText(/isn’t in this note/)).toBeTruthy()
  fillField('Text to mask', 'right base')
  await pressControl('Address', 'radio')
  await pressControl('Mask')

  await screen.findByText('Address · [ADDRESS2]')
  expect(getNote()?.soap.o).toContain('Crackles at the [ADDRESS2].')
})
