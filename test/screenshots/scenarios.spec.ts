import { expect, test as baseTest } from '@playwright/test'
import {
  listAreas,
  openScenarioPage,
  type ScenarioPage,
} from './harness/scenarioPage'
import { getVariant } from './harness/variants'

const test = baseTest.extend<object, { scenarioPage: ScenarioPage }>({
  scenarioPage: [
    async ({ browser }, provide) => {
      const harnessUrl = process.env.HARNESS_URL ?? ''
      await provide(await openScenarioPage(browser, harnessUrl))
    },
    { scope: 'worker' },
  ],
})

for (const area of listAreas()) {
  test(`${area} is accessible, unclipped and leaves the console clean`, async ({
    scenarioPage: { listScenarios, checkScenario },
  }) => {
    for (const { name, isTabletOnly } of await listScenarios(area)) {
      const variant = getVariant(
        isTabletOnly ? 'en-light-tablet' : 'en-light-320'
      )
      expect.soft(await checkScenario(area, name, variant), name).toEqual([])
    }
  })
}
