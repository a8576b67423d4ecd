import { defineConfig } from '@playwright/test'
import { findChromiumPath } from './test/browser/chromium'

export default defineConfig({
  globalSetup: './test/browser/globalSetup.ts',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromiumPath() } },
  projects: [
    {
      name: 'flows',
      testDir: 'test/browser',
      use: { viewport: { width: 1280, height: 900 }, locale: 'en-GB' },
    },
    { name: 'scenarios', testDir: 'test/screenshots' },
  ],
})
