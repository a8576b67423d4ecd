import { expect, type Page } from '@playwright/test'
import type { ScannerProfile } from '@/types/scannerProfile'
import { buildLongSoap, SHIFT_JIS_SECTION } from '../builders/qrNotes'
import { ALL_SCANNER_PROFILES } from '../builders/scannerProfiles'
import { scenarioTest as test } from '../screenshots/harness/scenarioTest'
import { getVariant } from '../screenshots/harness/variants'
import { decodeQrBytes } from './decodeQrCode'

/** Current phones have 2 or more device pixels a point. */
const DEVICE_SCALE_FACTOR = 2

const ENCODING_NAMES = { utf8: 'UTF-8', ascii: 'ASCII', shiftJis: 'Shift JIS' }

const SEPARATORS = {
  lf: { name: 'LF', text: '\n' },
  crlf: { name: 'CR + LF', text: '\r\n' },
  cr: { name: 'CR', text: '\r' },
  space: { name: 'Space', text: ' ' },
  slash: { name: 'Slash', text: ' / ' },
}

/** The bytes of `SYMBOL_SOAP`, one byte a character. */
const SYMBOL_NOTE_BYTES = {
  utf8: {
    o: '37.8 \xc2\xb0C, SpO\xe2\x82\x82 \xe2\x89\xa5 94%',
    p: '50 \xc2\xb5g \xc3\x97 2',
  },
  ascii: { o: '37.8 degC, SpO2 >= 94%', p: '50 mcg x 2' },
  shiftJis: {
    o: '37.8 \x81\x8bC, SpO2 \x81\x86 94%',
    p: '50 \x83\xcag \x81\x7e 2',
  },
}

test.use({ scenarioScaleFactor: DEVICE_SCALE_FACTOR })

// One worker loads the page once for all of these tests.
test.describe.configure({ mode: 'default' })

function scanCode(page: Page): Promise<Buffer> {
  return decodeQrBytes(page.getByRole('img', { name: /^QR/ }))
}

async function scanAllParts(page: Page): Promise<Buffer[]> {
  const nextButton = page.getByRole('button', { name: /^(Next|次へ)$/ })
  const parts = [await scanCode(page)]
  while (await nextButton.isEnabled()) {
    await nextButton.click()
    parts.push(await scanCode(page))
  }
  return parts
}

async function chooseProfile(
  page: Page,
  profile: ScannerProfile
): Promise<void> {
  const findOption = (name: string) =>
    page
      .getByRole('radio')
      .filter({ has: page.getByText(name, { exact: true }) })
  const controls = [
    [findOption(ENCODING_NAMES[profile.encoding]), true],
    [findOption(SEPARATORS[profile.lineSeparator].name), true],
    [page.getByRole('switch'), profile.hasHeader],
  ] as const

  await page.getByRole('button', { name: /^Scanner/ }).click()
  for (const [control, checked] of controls) {
    if ((await control.isChecked()) === checked) continue
    await control.click()
    await expect(control).toBeChecked({ checked })
  }
  await page.getByRole('button', { name: 'Back' }).click()
}

for (const [language, variantName] of [
  ['en', 'en-light-320'],
  ['ja', 'ja-dark-390'],
] as const) {
  test(`the codes of a long note join to the exact note in ${variantName}`, async ({
    scenarioPage: { page, checkScenario },
  }) => {
    const { s, o, a, p } = buildLongSoap(language)
    await checkScenario('qr', 'long', getVariant(variantName))

    const parts = await scanAllParts(page)

    const decoder = new TextDecoder('utf-8', { fatal: true })
    const bodies = parts.map((bytes, index) => {
      const text = decoder.decode(bytes)
      const header = `${index + 1}/${parts.length}|`
      expect(text.slice(0, header.length)).toBe(header)
      expect([...text].length).toBeLessThanOrEqual(800)
      return text.slice(header.length)
    })
    expect(parts.length).toBeGreaterThan(3)
    expect(bodies.join('')).toBe(`S: ${s}\nO: ${o}\nA: ${a}\nP: ${p}`)
  })
}

test('every scanner profile gives back the expected bytes', async ({
  scenarioPage: { page, checkScenario },
}) => {
  await checkScenario('qr', 'kept-masked', getVariant('en-light-390'))

  for (const profile of ALL_SCANNER_PROFILES) {
    await chooseProfile(page, profile)

    const { o, p } = SYMBOL_NOTE_BYTES[profile.encoding]
    const header = profile.hasHeader ? '1/1|' : ''
    const body = [
      'S: Seen with [NAME2].',
      'No pain?',
      `O: ${o}`,
      'A: Not discussed',
      `P: ${p}`,
    ].join(SEPARATORS[profile.lineSeparator].text)
    expect(
      (await scanCode(page)).toString('latin1'),
      JSON.stringify(profile)
    ).toBe(header + body)
  }
})

test('the codes of a long Japanese note join in Shift JIS', async ({
  scenarioPage: { page, checkScenario },
}) => {
  await checkScenario('qr', 'shift-jis', getVariant('ja-light-390'))

  const parts = await scanAllParts(page)

  const decoder = new TextDecoder('shift_jis', { fatal: true })
  expect(parts.map((bytes) => decoder.decode(bytes)).join('')).toBe(
    `S: ${SHIFT_JIS_SECTION.replaceAll('\n', '\r\n')}`
  )
})
