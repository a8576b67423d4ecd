import type { Locator, Page } from '@playwright/test'
import type { Driver } from '../screenshots/scenario'

const SWIPE_DISTANCE_PX = 140

type FindLocator = (options: { exact: boolean }) => Locator

/** Waits for any match, then prefers the exact ones. */
async function findBestMatch(find: FindLocator, index = 0): Promise<Locator> {
  await find({ exact: false }).first().waitFor()
  const hasExactMatch = (await find({ exact: true }).count()) > index
  return find({ exact: hasExactMatch }).nth(index)
}

export async function swipeLeft(locator: Locator): Promise<void> {
  await locator.hover()
  const box = await locator.boundingBox()
  if (box === null) throw new Error('The element to swipe is not visible')
  const { mouse } = locator.page()
  const x = box.x + box.width / 2
  const y = box.y + box.height / 2
  await mouse.down()
  await mouse.move(x - SWIPE_DISTANCE_PX, y, { steps: 8 })
  await mouse.up()
}

export function createDriver(page: Page): Driver {
  const findText = (text: string): Locator =>
    page.getByText(text).filter({ visible: true }).first()
  return {
    async press(name, role, index) {
      const control = await findBestMatch(
        (options) => page.getByRole(role ?? 'button', { name, ...options }),
        index
      )
      await control.click()
    },
    async fill(label, text) {
      const field = await findBestMatch((options) =>
        page
          .getByRole('textbox', { name: label, ...options })
          .or(page.getByRole('searchbox', { name: label, ...options }))
      )
      await field.fill(text)
    },
    swipeLeft: (name) => swipeLeft(page.getByRole('button', { name }).first()),
    waitForText: (text) => findText(text).waitFor(),
    scrollToText: (text) =>
      findText(text).evaluate((element) =>
        element.scrollIntoView({ block: 'center' })
      ),
  }
}
