import { SAMPLE_ENTRIES, buildSampleSetup } from '../samples'
import type { Scenario, ScenarioContext } from '../scenario'

const setup = buildSampleSetup('full')

function openPresets({ navigation }: ScenarioContext): void {
  navigation.navigate('Presets')
}

async function openSamplePreset(context: ScenarioContext): Promise<void> {
  openPresets(context)
  await context.press(SAMPLE_ENTRIES[context.language].presets[0]?.name ?? '')
}

export const scenarios: Scenario[] = [
  { name: 'list', setup, run: openPresets },
  { name: 'locked', setup: buildSampleSetup('free'), run: openPresets },
  {
    name: 'picker',
    setup: buildSampleSetup('free'),
    run: ({ press }) => press('SOAP'),
  },
  { name: 'edit', setup, run: openSamplePreset },
  {
    name: 'edit-default',
    setup,
    run: ({ navigation }) =>
      navigation.navigate('PresetForm', { presetId: 'default' }),
  },
  {
    name: 'invalid',
    setup,
    async run({ navigation, press, t }) {
      navigation.navigate('PresetForm', {})
      await press(t('common.save'))
    },
  },
  {
    name: 'delete',
    setup,
    async run(context) {
      await openSamplePreset(context)
      await context.press(context.t('presets.form.delete'))
    },
  },
]
