import { resolve } from 'node:path'
import { expect } from '@playwright/test'
import { en } from '@/i18n/locales/en'
import { findChromiumPath } from './chromium'
import { pressButton, test } from './previewTest'

const WAV_PATH = resolve('test/fixtures/consultation.wav')

test.use({
  permissions: ['microphone'],
  launchOptions: {
    executablePath: findChromiumPath(),
    args: [
      '--use-fake-device-for-media-stream',
      // The file loops, because a busy machine drops real-time audio.
      `--use-file-for-fake-audio-capture=${WAV_PATH}`,
    ],
  },
})

test('speech in the microphone becomes a live transcript and a note', async ({
  page,
  app,
}) => {
  await page.getByLabel('Source').selectOption('microphone')

  await pressButton(app, en.record.start)
  await expect(app.getByText(/cough/i).first()).toBeVisible()
  await pressButton(app, en.record.stop)

  await expect(app.getByRole('button', { name: en.note.showQr })).toBeVisible()
  await expect(page.getByRole('region', { name: 'Clipboard' })).toContainText(
    /cough/i
  )
})

test('a file that is not audio is refused with its name', async ({
  page,
  app,
}) => {
  await page.getByLabel('Source').selectOption('audio file')
  await page.getByLabel('Audio file').setInputFiles('package.json')

  await pressButton(app, en.record.start)

  await expect(
    page.getByText('package.json is not an audio file')
  ).toBeVisible()
  await expect(app.getByRole('button', { name: en.record.start })).toBeVisible()
})
