import { screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import {
  buildSegments,
  buildVisitNote,
} from '../../../../test/builders/buildVisitNote'
import { openNoteScreen } from '../../../../test/openNoteScreen'
import { fillField, pressControl } from '../../../../test/screenActions'

async function addCorrection(heard: string, corrected: string) {
  const transcript = buildSegments([
    ['patient', 'I saw Dr. the other day, with Grace, about a fib.'],
  ])
  const app = await openNoteScreen('NoteResult', buildVisitNote({ transcript }))
  await pressControl(/^Transcript/)
  await pressControl(/I saw Dr/)
  await pressControl(app.t('note.turn.addCorrection'))
  fillField('Heard', heard)
  fillField('Corrected', corrected)
  await pressControl('Save')
  return { ...app, terms: app.stores.dictionary.getState().terms }
}

it('saves a correction and applies it to the turn', async () => {
  const { t, terms } = await addCorrection('a fib', 'AF')

  expect(terms).toMatchObject([{ heard: 'a fib', corrected: 'AF' }])
  expect(screen.getByLabelText(t('note.turn.text')).props.value).toContain(
    'about AF.'
  )
})

it.each([
  ['a masked span', 'grace', 'grays'],
  ['a name that the corrected turn would mask', 'the other', 'Thandeka'],
])('refuses a correction that holds %s', async (_name, heard, corrected) => {
  const { t, terms } = await addCorrection(heard, corrected)

  expect(terms).toEqual([])
  expect(screen.getByText(t('note.turn.correctionHasMaskedText'))).toBeTruthy()
})
