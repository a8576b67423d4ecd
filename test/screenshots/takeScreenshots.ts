import { parseArgs } from 'node:util'
import { chromium } from '@playwright/test'
import { findChromiumPath } from '../browser/chromium'
import { startTestServer } from '../browser/testServer'
import {
  listAreas,
  openScenarioPage,
  type ScenarioPage,
} from './harness/scenarioPage'
import { VARIANTS, type Variant } from './harness/variants'

const USAGE = `Usage: npm run screenshots -- [AREA[/SCENARIO]]... [--variant TEXT,...] [--scale N]
Writes screenshots/AREA/SCENARIO.VARIANT.png and reports each picture's problems.
SCENARIO is a prefix of a name. A variant is chosen when its name contains TEXT.
Areas: ${listAreas().join(' ')}
Variants: ${VARIANTS.map(({ name }) => name).join(' ')}`

/** Returns the number of problems found. */
async function captureScenarios(
  { page, listScenarios, checkScenario }: ScenarioPage,
  filter: string,
  variants: Variant[]
): Promise<number> {
  const [area = '', namePrefix = ''] = filter.split('/')
  const scenarios = (await listScenarios(area)).filter(({ name }) =>
    name.startsWith(namePrefix)
  )
  if (scenarios.length === 0) throw new Error(`No scenario matches ${filter}`)

  let problemCount = 0
  for (const variant of variants) {
    for (const { name, isTabletOnly } of scenarios) {
      if (isTabletOnly && variant.displayName !== 'tablet') continue
      const problems = await checkScenario(area, name, variant)
      const path = `screenshots/${area}/${name}.${variant.name}.png`
      await page.screenshot({ path })
      console.log([path, ...problems].join('\n  ✗ '))
      problemCount += problems.length
    }
  }
  return problemCount
}

async function takeScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', default: '' },
      scale: { type: 'string', default: '1' },
      help: { type: 'boolean' },
    },
  })
  const variants = VARIANTS.filter(({ name }) =>
    values.variant.split(',').some((text) => name.includes(text))
  )
  if (values.help || variants.length === 0) {
    console.log(USAGE)
    process.exitCode = values.help ? 0 : 1
    return
  }

  const browser = await chromium.launch({ executablePath: findChromiumPath() })
  const server = await startTestServer()
  try {
    const scenarioPage = await openScenarioPage(
      browser,
      server.harnessUrl,
      Number(values.scale)
    )
    for (const filter of positionals.length > 0 ? positionals : listAreas()) {
      const problemCount = await captureScenarios(
        scenarioPage,
        filter,
        variants
      )
      if (problemCount > 0) process.exitCode = 1
    }
  } finally {
    await browser.close()
    await server.close()
  }
}

void takeScreenshots()
