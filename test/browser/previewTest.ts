import { test as baseTest, expect, type FrameLocator } from '@playwright/test'
import { collectConsoleProblems } from './consoleProblems'

/** `page` holds the panel and `app` the device's frame. A console problem fails the test. */
export const test = baseTest.extend<{ app: FrameLocator }>({
  async app({ page }, provide) {
    const consoleProblems = collectConsoleProblems(page)
    await page.goto(process.env.PREVIEW_URL ?? '')
    await provide(page.frameLocator('iframe'))
    expect(consoleProblems).toEqual([])
  },
})

export function pressButton(app: FrameLocator, name: string): Promise<void> {
  return app.getByRole('button', { name, exact: true }).click()
}
