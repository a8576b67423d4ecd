import { fireEvent, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import { buildTerms } from '../../../test/builders/buildTerms'
import { pressControl } from '../../../test/screenActions'
import { renderApp } from '../../../test/renderApp'

const TERM = { heard: 'a fib', corrected: 'AF' }

async function pickFile(contents: object) {
  const app = await renderApp({
    prepareStores: ({ dictionary }) =>
      dictionary.getState().replaceTerms(buildTerms(2)),
  })
  app.services.documentPicker.file = {
    fileName: 'terms.json',
    text: JSON.stringify(contents),
  }
  await app.navigate('ImportExport')
  await pressControl('Choose a file')
  return app
}

it('shows the counts of both modes, then replaces', async () => {
  const { stores } = await pickFile({ terms: [TERM] })
  await screen.findByText('Terms: 1 added')

  fireEvent.press(screen.getByText('Terms: 1 added · 2 deleted'))
  await pressControl('Replace')

  await screen.findByText('Imported.')
  expect(stores.dictionary.getState().terms).toMatchObject([TERM])
})

it('names the entry at fault', async () => {
  await pickFile({ terms: [TERM, { heard: '{{entry}} $t(common.add)' }] })

  expect(
    await screen.findByText(
      'Term 2 (“{{entry}} $t(common.add)”): “corrected” must be text of 1 to 40 characters.'
    )
  ).toBeTruthy()
})
