import type { Language } from '@/types/language'
import type { AppSetup } from '../../arrangeApp'
import { buildListNotes } from '../listNotes'
import type { Scenario, ScenarioContext } from '../scenario'

const setup = (language: Language): AppSetup => ({
  notes: buildListNotes(language),
})

function openHistory({ press, t }: ScenarioContext) {
  return press(t('record.history'))
}

async function swipeNote(context: ScenarioContext) {
  await openHistory(context)
  await context.swipeLeft(buildListNotes(context.language)[3].soap.s)
}

export const scenarios: Scenario[] = [
  { name: 'list', setup, run: openHistory },
  { name: 'empty', run: openHistory },
  {
    name: 'loading',
    async run(context) {
      context.stores.notes.setState({ isLoaded: false })
      await openHistory(context)
    },
  },
  {
    name: 'no-results',
    setup,
    async run(context) {
      await openHistory(context)
      await context.fill(context.t('history.search'), 'zzz')
    },
  },
  { name: 'swiped', setup, run: swipeNote },
  {
    name: 'delete-dialog',
    setup,
    async run(context) {
      await swipeNote(context)
      await context.press(context.t('common.delete'))
    },
  },
  {
    name: 'delete-all-dialog',
    setup,
    async run(context) {
      await openHistory(context)
      await context.press(context.t('history.deleteAll'))
    },
  },
]
