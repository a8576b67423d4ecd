import { defineConfig } from '@playwright/test'
import { findChromiumPath } from './test/browser/chromium'

const MICROPHONE_SPEC = 'microphone.spec.ts'
const FLOW_OPTIONS = {
  testDir: 'test/browser',
  use: { viewport: { width: 1280, height: 900 }, locale: 'en-GB' },
}

export default defineConfig({
  globalSetup: './test/browser/globalSetup.ts',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromiumPath() } },
  projects: [
    { ...FLOW_OPTIONS, name: 'flows', testIgnore: MICROPHONE_SPEC },
    {
      // Chromium captures in real time and garbles the audio on busy cores, so this runs alone.
      ...FLOW_OPTIONS,
      name: 'microphone',
      testMatch: MICROPHONE_SPEC,
      dependencies: ['flows'],
      workers: 1,
    },
    { name: 'scenarios', testDir: 'test/screenshots' },
  ],
})
