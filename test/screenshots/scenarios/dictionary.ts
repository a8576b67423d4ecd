import { buildTerms } from '../../builders/buildTerms'
import { SAMPLE_ENTRIES, buildSampleSetup } from '../samples'
import type { Scenario, ScenarioContext } from '../scenario'

const setup = buildSampleSetup('free')

function openDictionary({ navigation }: ScenarioContext): void {
  navigation.navigate('Dictionary')
}

function getFirstHeard({ language }: ScenarioContext): string {
  return SAMPLE_ENTRIES[language].terms[0]?.heard ?? ''
}

export const scenarios: Scenario[] = [
  { name: 'empty', run: openDictionary },
  { name: 'list', setup, run: openDictionary },
  {
    name: 'longest',
    setup: {
      prepareStores: ({ dictionary }) =>
        dictionary.getState().replaceTerms(buildTerms(20_000)),
    },
    run: openDictionary,
  },
  {
    name: 'no-results',
    setup,
    async run(context) {
      openDictionary(context)
      await context.fill(context.t('dictionary.search'), 'xyz')
    },
  },
  {
    name: 'duplicate',
    setup,
    async run(context) {
      const { press, fill, t } = context
      openDictionary(context)
      await press(t('dictionary.add'))
      await fill(t('dictionary.form.heard'), getFirstHeard(context))
      await fill(t('dictionary.form.corrected'), 'AF')
      await press(t('common.save'))
    },
  },
  {
    name: 'edit',
    setup,
    async run(context) {
      openDictionary(context)
      await context.press(getFirstHeard(context))
    },
  },
  {
    name: 'deleted',
    setup,
    async run(context) {
      openDictionary(context)
      await context.swipeLeft(getFirstHeard(context))
      await context.press(context.t('common.delete'))
    },
  },
]
