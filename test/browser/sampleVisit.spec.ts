import { expect } from '@playwright/test'
import { en } from '@/i18n/locales/en'
import { ja } from '@/i18n/locales/ja'
import { SAMPLE_VISITS } from '../../dev/preview/sampleVisits'
import { decodeQrCode } from './decodeQrCode'
import { swipeLeft } from './driver'
import { pressButton, test } from './previewTest'

const CASES = [
  { language: 'en', texts: en },
  { language: 'ja', texts: ja },
] as const

for (const { language, texts } of CASES) {
  test.describe(language, () => {
    test.use({ locale: language })

    test('the sample visit becomes a copied note and its QR code', async ({
      page,
      app,
    }) => {
      const { closingWords, soap } = SAMPLE_VISITS[language]
      const clipboard = page
        .getByRole('region', { name: 'Clipboard' })
        .locator('pre')
      await page.getByLabel('Playback speed').selectOption('4×')

      await pressButton(app, texts.record.start)
      await expect(app.getByText('[NAME1]').first()).toBeVisible()
      await expect(
        app.getByText(texts.common.speakers.patient).first()
      ).toBeVisible()
      await expect(app.getByText(closingWords)).toBeVisible()
      await pressButton(app, texts.record.stop)
      await pressButton(app, texts.note.showQr)

      await expect(clipboard).toContainText(soap.p)
      const qrCode = app.getByRole('img', { name: 'QR' })
      await expect
        .poll(() => decodeQrCode(qrCode))
        .toBe(`1/1|${await clipboard.textContent()}`)
    })
  })
}

test('a note that survived a reload is deleted by a swipe in History', async ({
  page,
  app,
}) => {
  await page.getByLabel('Playback speed').selectOption('4×')
  await app.getByRole('textbox', { name: en.record.label }).fill('Ticket 14')
  await pressButton(app, en.record.start)
  await expect(app.getByText('Good morning')).toBeVisible()
  await pressButton(app, en.record.stop)
  await expect(
    app.getByRole('button', { name: en.note.copy.copied })
  ).toBeVisible()
  await page.reload()
  await pressButton(app, en.record.history)

  await swipeLeft(app.getByRole('button', { name: 'Ticket 14' }))
  await pressButton(app, en.common.delete)
  await app
    .getByRole('dialog')
    .getByRole('button', { name: en.common.delete })
    .click()

  await expect(app.getByText(en.history.empty)).toBeVisible()
})
