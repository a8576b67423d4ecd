import { expect, it } from 'vitest'
import { buildTerms } from '../../../test/builders/buildTerms'
import { createTestRecordStore } from '../../../test/builders/createTestRecordStore'
import { createTestServices } from '../../../test/fakes/createTestServices'
import { createDictionaryStore } from './dictionaryStore'
import { MAX_TERM_COUNT } from './termInput'

const TERM = { heard: 'a fib', corrected: 'AF' }

async function openStore(services = createTestServices()) {
  const recordStore = await createTestRecordStore(services)
  const store = await createDictionaryStore({ services, recordStore })
  return {
    services,
    actions: store.getState(),
    getTerms: () => store.getState().terms,
  }
}

it('keeps a term across a restart, without its stray whitespace', async () => {
  const { services, actions } = await openStore()

  await actions.addTerm({ heard: ' a \n fib ', corrected: 'AF ' })

  expect((await openStore(services)).getTerms()).toMatchObject([TERM])
})

it.each(['a fib', 'A FIB', 'ａ\u3000ｆｉｂ'])(
  'refuses "%s" as a duplicate',
  async (heard) => {
    const { actions, getTerms } = await openStore()
    await actions.addTerm(TERM)

    expect(await actions.addTerm({ heard, corrected: 'other' })).toBe(
      'duplicate'
    )
    expect(getTerms()).toMatchObject([TERM])
  }
)

it('saves one of two equal terms that are added at once', async () => {
  const { actions } = await openStore()

  expect(
    await Promise.all([actions.addTerm(TERM), actions.addTerm(TERM)])
  ).toEqual(['saved', 'duplicate'])
})

it('edits a term without treating it as its own duplicate', async () => {
  const { actions, getTerms } = await openStore()
  await actions.replaceTerms(buildTerms(2))

  await actions.updateTerm('term-1', { heard: 'HEARD 1', corrected: 'new' })

  expect(getTerms().map(({ corrected }) => corrected)).toEqual([
    'corrected 0',
    'new',
  ])
})

it('refuses an edit that duplicates another term', async () => {
  const { actions } = await openStore()
  await actions.replaceTerms(buildTerms(2))

  expect(
    await actions.updateTerm('term-1', { heard: 'heard 0', corrected: 'new' })
  ).toBe('duplicate')
})

it.each([' ', 'a'.repeat(41)])('rejects the heard text "%s"', async (heard) => {
  const { actions } = await openStore()

  await expect(actions.addTerm({ heard, corrected: 'AF' })).rejects.toThrow()
})

it('refuses a term beyond the limit', async () => {
  const { actions } = await openStore()
  await actions.replaceTerms(buildTerms(MAX_TERM_COUNT))

  expect(await actions.addTerm(TERM)).toBe('limitReached')
})

it('keeps a term whose deletion could not be saved', async () => {
  const { services, actions, getTerms } = await openStore()
  await actions.replaceTerms(buildTerms(1))
  services.fileSystem.freeBytes = 0

  await expect(actions.deleteTerm('term-0')).rejects.toMatchObject({
    code: 'storageFull',
  })

  expect(getTerms()).toHaveLength(1)
})
