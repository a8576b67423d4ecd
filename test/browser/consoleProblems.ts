import type { Page } from '@playwright/test'

/** Reanimated's notice about the emulated preference, which is not a fault of the app. */
const REDUCED_MOTION_NOTICE = 'Reduced motion setting is enabled'

/** Returns an array that collects the page's warnings, errors and uncaught exceptions. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = []
  page.on('pageerror', (error) => problems.push(`exception: ${error.stack}`))
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type())
    if (isProblem && !message.text().includes(REDUCED_MOTION_NOTICE)) {
      problems.push(`console: ${message.text()}`)
    }
  })
  return problems
}
