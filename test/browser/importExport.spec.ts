import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'
import { en } from '@/i18n/locales/en'
import { pressButton, test } from './previewTest'

const TERMS = [{ heard: 'あもきし', corrected: 'アモキシシリン' }]

test('terms from a chosen file come back in the downloaded export', async ({
  page,
  app,
}) => {
  const { import: importTexts, export: exportTexts } = en.importExport
  await pressButton(app, en.record.settings)
  await app.getByRole('button', { name: en.settings.subscription }).click()
  await pressButton(app, en.subscription.buy)
  await expect(app.getByText('You have full access')).toBeVisible()
  await pressButton(app, en.common.close)
  await pressButton(app, en.settings.importExport)

  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(app, importTexts.action)
  await (
    await fileChooser
  ).setFiles({
    name: 'terms.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify({ version: 1, terms: TERMS })),
  })
  await pressButton(app, importTexts.modes.merge)
  await pressButton(app, exportTexts.action)
  const download = page.waitForEvent('download')
  await pressButton(app, exportTexts.confirm)

  const json = await readFile(await (await download).path(), 'utf8')
  expect(JSON.parse(json).terms).toEqual(TERMS)
})
