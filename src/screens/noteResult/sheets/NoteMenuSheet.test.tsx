import { screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { buildVisitNote } from '../../../../test/builders/buildVisitNote'
import { openNoteScreen } from '../../../../test/openNoteScreen'
import { fillField, pressControl } from '../../../../test/screenActions'

it('corrects the label after the visit', async () => {
  const { getNote } = await openNoteScreen(
    'NoteResult',
    buildVisitNote({ label: 'Ticket 41' })
  )

  await pressControl('More actions')
  await pressControl('Edit label')
  fillField('Label', 'Ticket 14')
  await pressControl('Save')

  expect(await screen.findByText('Ticket 14')).toBeTruthy()
  expect(getNote().label).toBe('Ticket 14')
})
