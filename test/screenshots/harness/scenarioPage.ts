import { readdirSync } from 'node:fs'
import { basename } from 'node:path'
import type { Browser, Page } from '@playwright/test'
import { DISPLAYS } from '../../../dev/preview/displays'
import { collectConsoleProblems } from '../../browser/consoleProblems'
import { createDriver } from '../../browser/driver'
import type { HarnessApi } from './harnessApi'
import type { Variant } from './variants'

const LOAD_TIMEOUT_MS = 120_000
const ACTION_TIMEOUT_MS = 10_000

/** One loaded page that shows scenario after scenario, because loading is the slow part. */
export interface ScenarioPage {
  page: Page
  listScenarios: HarnessApi['listScenarios']
  /** Leaves the scenario on screen, and returns its problems. */
  checkScenario(area: string, name: string, variant: Variant): Promise<string[]>
}

export function listAreas(): string[] {
  return readdirSync('test/screenshots/scenarios').map((fileName) =>
    basename(fileName, '.ts')
  )
}

export async function openScenarioPage(
  browser: Browser,
  harnessUrl: string,
  deviceScaleFactor = 1
): Promise<ScenarioPage> {
  const page = await browser.newPage({
    deviceScaleFactor,
    reducedMotion: 'reduce',
    timezoneId: 'UTC',
  })
  const consoleProblems = collectConsoleProblems(page)
  for (const [name, action] of Object.entries(createDriver(page))) {
    await page.exposeFunction(name, action)
  }
  page.setDefaultTimeout(LOAD_TIMEOUT_MS)
  await page.goto(harnessUrl)
  const loadProblems = consoleProblems.filter((problem) =>
    /^exception|Failed to load/.test(problem)
  )
  if (loadProblems.length > 0) throw new Error(loadProblems.join('\n'))
  await page.waitForFunction(() => 'harness' in window)
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)

  return {
    page,
    listScenarios: (area) =>
      page.evaluate((area) => window.harness.listScenarios(area), area),
    async checkScenario(area, name, variant) {
      const { width, height } = DISPLAYS[variant.displayName]
      await page.setViewportSize({ width, height })
      await page.emulateMedia({ colorScheme: variant.colorScheme })
      const problems = await page
        .evaluate(
          async (parameters) => {
            await window.harness.showScenario(...parameters)
            return window.harness.findProblems()
          },
          [area, name, variant] as const
        )
        .catch((error: unknown) => [`failed: ${String(error)}`])
      return [...problems, ...consoleProblems.splice(0)]
    },
  }
}
