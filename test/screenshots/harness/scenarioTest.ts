import { test } from '@playwright/test'
import { openScenarioPage, type ScenarioPage } from './scenarioPage'

interface WorkerFixtures {
  scenarioScaleFactor: number
  scenarioPage: ScenarioPage
}

/** Gives the tests of one worker the same loaded harness page. */
export const scenarioTest = test.extend<object, WorkerFixtures>({
  scenarioScaleFactor: [1, { scope: 'worker', option: true }],
  scenarioPage: [
    async ({ browser, scenarioScaleFactor }, provide) => {
      const harnessUrl = process.env.HARNESS_URL ?? ''
      await provide(
        await openScenarioPage(browser, harnessUrl, scenarioScaleFactor)
      )
    },
    { scope: 'worker' },
  ],
})
