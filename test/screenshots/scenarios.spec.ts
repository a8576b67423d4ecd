import { expect } from '@playwright/test'
import { listAreas } from './harness/scenarioPage'
import { scenarioTest as test } from './harness/scenarioTest'
import { getVariant } from './harness/variants'

const FAULTY_HTML = `
  <div role="button" tabindex="0">&nbsp;</div>
  <div tabindex="0">Control</div>
  <div style="color: #ccc; background: #fff">Pale</div>
  <div style="width: 20px; overflow: hidden"><div dir="auto">Overflowing</div></div>
  <div dir="auto">lock.unlock</div>`

test('the checks report each kind of fault', async ({
  scenarioPage: { page, checkScenario },
}) => {
  await checkScenario('lock', 'locked', getVariant('en-light-320'))

  const problems = await page.evaluate(async (html) => {
    const container = document.createElement('div')
    container.innerHTML = html
    container.style.cssText = 'position: absolute; z-index: 1'
    document.querySelector('[role="dialog"]')?.append(container)
    return window.harness.findProblems()
  }, FAULTY_HTML)

  expect(problems.map((problem) => problem.split(':')[0]).sort()).toEqual([
    'aria-command-name',
    'clipped-text',
    'color-contrast',
    'missing-role',
    'untranslated-text',
  ])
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
