import { SAMPLE_ENTRIES, buildSampleSetup } from '../samples'
import type { Scenario, ScenarioContext } from '../scenario'

const setup = buildSampleSetup('full')

function openImportExport({ navigation }: ScenarioContext): void {
  navigation.navigate('ImportExport')
}

async function pickFile(
  context: ScenarioContext,
  contents: object
): Promise<void> {
  context.services.documentPicker.file = {
    fileName: 'shinroku-2027-02-26.json',
    text: JSON.stringify(contents),
  }
  openImportExport(context)
  await context.press(context.t('importExport.import.action'))
}

export const scenarios: Scenario[] = [
  { name: 'ready', setup, run: openImportExport },
  { name: 'locked', run: openImportExport },
  {
    name: 'warning',
    setup,
    async run(context) {
      openImportExport(context)
      await context.press(context.t('importExport.export.action'))
    },
  },
  {
    name: 'preview',
    setup: buildSampleSetup('free'),
    run: (context) =>
      pickFile(
        context,
        SAMPLE_ENTRIES[context.language === 'en' ? 'ja' : 'en']
      ),
  },
  {
    name: 'refused',
    setup,
    run(context) {
      const [first, second] = SAMPLE_ENTRIES[context.language].terms
      return pickFile(context, { terms: [first, { ...second, corrected: '' }] })
    },
  },
]
