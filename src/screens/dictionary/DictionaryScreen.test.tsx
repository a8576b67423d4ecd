import { fireEvent, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { buildTerms } from '../../../test/builders/buildTerms'
import { pressControl } from '../../../test/screenActions'
import { renderApp } from '../../../test/renderApp'

async function openDictionary(termCount: number) {
  const app = await renderApp({
    prepareStores: ({ dictionary }) =>
      dictionary.getState().replaceTerms(buildTerms(termCount)),
  })
  await app.navigate('Dictionary')
  return app
}

async function submitTerm(heard: string, corrected: string) {
  await pressControl('Add a term')
  fireEvent.changeText(screen.getByLabelText('Heard'), heard)
  fireEvent.changeText(screen.getByLabelText('Corrected'), corrected)
  await pressControl('Save')
}

it('lists the first term in place of the empty state', async () => {
  await openDictionary(0)
  expect(screen.getByText('No terms yet.')).toBeTruthy()

  await submitTerm('a fib', 'AF')

  expect(await screen.findByText('a fib → AF')).toBeTruthy()
})

it('explains an empty field and an overlong one', async () => {
  await openDictionary(0)

  await submitTerm(' ', 'x'.repeat(41))

  expect(await screen.findByText('Enter a word or phrase.')).toBeTruthy()
  expect(screen.getByText('Use 40 characters or fewer.')).toBeTruthy()
})

it('keeps the typed text when the save fails', async () => {
  const { services, t } = await openDictionary(0)
  services.fileSystem.freeBytes = 0

  await submitTerm('a fib', 'AF')

  await screen.findByText(t('errors.storageFull.title'))
  expect(screen.getByDisplayValue('a fib')).toBeTruthy()
})

it('restores a deleted term on Undo', async () => {
  await openDictionary(1)
  await pressControl('heard 0, corrected to corrected 0')
  await pressControl('Delete')
  await screen.findByText('No terms yet.')

  await pressControl('Undo')

  expect(await screen.findByText('heard 0 → corrected 0')).toBeTruthy()
})

it('renders few of 20,000 terms, and finds the last by search', async () => {
  await openDictionary(20_000)
  expect(screen.getAllByText(/^heard \d+ →/).length).toBeLessThan(100)

  fireEvent.changeText(screen.getByLabelText('Search terms'), '19999')

  expect(screen.getByText('heard 19999 → corrected 19999')).toBeTruthy()
})
