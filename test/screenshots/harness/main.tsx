import { createNavigationContainerRef } from '@react-navigation/native'
import type { Root } from 'react-dom/client'
import { App } from '@/App'
import { createI18n } from '@/i18n/createI18n'
import { AppShell } from '@/navigation/AppShell'
import type { RootStackParamList } from '@/navigation/routes'
import { createAppStores } from '@/stores/createAppStores'
import '../../../dev/preview/app.css'
import { applyInsets, DISPLAYS } from '../../../dev/preview/displays'
import { loadFonts } from '../../../dev/preview/fonts'
import { renderRoot } from '../../../dev/preview/renderRoot'
import { arrangeServices, arrangeStores } from '../../arrangeApp'
import type { Scenario } from '../scenario'
import { findAccessibilityProblems } from './findAccessibilityProblems'
import { findTextProblems } from './findTextProblems'
import type { Variant } from './variants'
import { waitUntilStill } from './waitUntilStill'

const SCENARIO_MODULES = import.meta.glob<Scenario[]>('../scenarios/*.ts', {
  import: 'scenarios',
})

let root: Root | null = null

async function loadScenarios(area: string): Promise<Scenario[]> {
  const loadModule = SCENARIO_MODULES[`../scenarios/${area}.ts`]
  if (!loadModule) throw new Error(`No scenario file for area=${area}`)
  return loadModule()
}

async function showScenario(
  scenario: Scenario,
  { language, displayName }: Variant
): Promise<void> {
  root?.unmount()
  applyInsets(DISPLAYS[displayName])
  document.documentElement.lang = language
  const setup = {
    language,
    isTablet: displayName === 'tablet',
    ...(typeof scenario.setup === 'function'
      ? scenario.setup(language)
      : scenario.setup),
  }
  const services = await arrangeServices(setup)
  if (services.secretStore.isFailing) {
    root = renderRoot(<App services={services} />)
    return waitUntilStill()
  }

  const stores = await createAppStores(services)
  await arrangeStores(stores, setup)
  const navigation = createNavigationContainerRef<RootStackParamList>()
  root = renderRoot(<AppShell ref={navigation} stores={stores} />)
  await waitUntilStill(() => setup.isLocked || navigation.isReady())

  const { press, fill, swipeLeft, waitForText, scrollToText } = window
  await scenario.run?.({
    ...{ press, fill, swipeLeft, waitForText, scrollToText },
    language,
    t: createI18n(language).t,
    services,
    stores,
    navigation,
  })
  await waitUntilStill()
}

await loadFonts()

window.harness = {
  listScenarios: async (area) =>
    (await loadScenarios(area)).map(({ name, isTabletOnly = false }) => ({
      name,
      isTabletOnly,
    })),
  async showScenario(area, name, variant) {
    const scenarios = await loadScenarios(area)
    const scenario = scenarios.find((candidate) => candidate.name === name)
    if (!scenario) throw new Error(`No scenario ${area}/${name}`)
    await showScenario(scenario, variant)
  },
  findProblems: async () => [
    ...findTextProblems(),
    ...(await findAccessibilityProblems()),
  ],
}
