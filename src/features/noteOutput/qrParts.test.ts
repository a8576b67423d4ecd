import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { toMaskedText } from '@/features/masking/maskedText'
import {
  STANDARD_SCANNER_PROFILE,
  type ScannerProfile,
} from '@/types/scannerProfile'
import { ALL_SCANNER_PROFILES } from '../../../test/builders/scannerProfiles'
import { buildQrParts } from './qrParts'
import { buildTestCodeParts } from './scannerTestCode'

const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 }
const SEPARATORS = {
  lf: '\n',
  crlf: '\r\n',
  cr: '\r',
  space: ' ',
  slash: ' / ',
}

function buildContent(
  text: string,
  options: Partial<ScannerProfile> = {},
  original?: string
) {
  const maskMap = (original ? [original] : []).map((original) => ({
    type: 'name' as const,
    placeholder: '[NAME1]',
    original,
    userUnmasked: true,
  }))
  const profile = { ...STANDARD_SCANNER_PROFILE, ...options }
  return buildQrParts(toMaskedText(text, maskMap), profile, maskMap)
}

function buildTexts(...parameters: Parameters<typeof buildContent>) {
  return buildContent(...parameters).parts.map((part) => part.text)
}

/** Decodes with Node's decoder, checks each part's limits and header, and joins the bodies. */
function scanAndJoin(text: string, profile: ScannerProfile) {
  const { parts } = buildContent(text, profile)
  const decoder = new TextDecoder(
    profile.encoding === 'shiftJis' ? 'shift_jis' : 'utf-8',
    { fatal: true, ignoreBOM: true }
  )
  return parts
    .map(({ bytes }, index) => {
      const partText = decoder.decode(bytes)
      const header = profile.hasHeader ? `${index + 1}/${parts.length}|` : ''
      expect(bytes.length).toBeLessThanOrEqual(858)
      expect([...partText].length).toBeLessThanOrEqual(800)
      expect(partText.slice(0, header.length)).toBe(header)
      return partText.slice(header.length)
    })
    .join('')
}

function buildTextArbitrary(unit: fc.Arbitrary<string>) {
  return fc
    .array(fc.tuple(unit, fc.integer({ min: 1, max: 300 })), { maxLength: 12 })
    .map((runs) => runs.map(([text, count]) => text.repeat(count)).join(''))
}

describe('buildQrParts', () => {
  it('heads a short note with 1/1|', () => {
    expect(buildTexts('S: Cough.')).toEqual(['1/1|S: Cough.'])
  })

  it('counts the header in the 800 characters', () => {
    expect(buildTexts('x'.repeat(796))).toHaveLength(1)
    expect(buildTexts('x'.repeat(797))).toHaveLength(2)
  })

  it('limits Japanese text by its bytes', () => {
    expect(buildTexts('咳'.repeat(284))).toHaveLength(1)
    expect(buildTexts('咳'.repeat(285))).toHaveLength(2)
  })

  it('leaves room for a two-digit header', () => {
    const text = 'x'.repeat(796 * 9 + 1)

    expect(scanAndJoin(text, STANDARD_SCANNER_PROFILE)).toBe(text)
  })

  it('splits at a line end', () => {
    const line = 'word '.repeat(100).trim()

    expect(buildTexts(`${line}\n${line}`)).toEqual([
      `1/2|${line}\n`,
      `2/2|${line}`,
    ])
  })

  it('splits a long line between words', () => {
    expect(buildTexts(`${'x'.repeat(793)} 500 mg`)[1]).toBe('2/2|500 mg')
  })

  it('does not split a placeholder', () => {
    expect(buildTexts(`${'咳'.repeat(283)}[NAME1]`)[1]).toBe('2/2|[NAME1]')
  })

  it('does not split a CRLF pair', () => {
    const texts = buildTexts(`${'x'.repeat(795)}\ny`, { lineSeparator: 'crlf' })

    expect(texts[1]).toBe('2/2|\r\ny')
  })

  it.each([
    ['ascii', '咳 and 咳嗽', ['咳', '嗽']],
    ['ascii', 'escape \u001b', ['\u001b']],
    ['shiftJis', '𠮟る😀?', ['𠮟', '😀']],
    ['utf8', 'half \ud83d', ['\ud83d']],
  ] as const)(
    'reports what %s cannot carry and makes no code',
    (encoding, text, unsupportedCharacters) => {
      expect(buildContent(text, { encoding })).toEqual({
        parts: [],
        unsupportedCharacters,
      })
    }
  )

  it('masks an original that transliteration produces', () => {
    expect(buildTexts('Seen with Zoë', { encoding: 'ascii' }, 'Zoe')).toEqual([
      '1/1|Seen with [NAME1]',
    ])
  })

  it('masks an original that joining two lines produces', () => {
    expect(
      buildTexts('Mary\nHill', { lineSeparator: 'space' }, 'Mary Hill')
    ).toEqual(['1/1|[NAME1]'])
  })

  it('joins to the exact text for any Unicode text', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom('\n', ' ', '。', '𠮷', 'e\u0301', '[NAME1]', '1/2|')
    )
    fc.assert(
      fc.property(buildTextArbitrary(unit), (text) => {
        expect(scanAndJoin(text, STANDARD_SCANNER_PROFILE)).toBe(text)
      }),
      PROPERTY_OPTIONS
    )
  })

  it.each(ALL_SCANNER_PROFILES)(
    'joins to the exact text in $encoding, $lineSeparator, header $hasHeader',
    (profile) => {
      const japaneseUnits =
        profile.encoding === 'ascii' ? [] : ['表', 'ｱ', '。']
      const unit = fc.constantFrom('\n', ' ', 'mg', '?', '|', ...japaneseUnits)
      fc.assert(
        fc.property(buildTextArbitrary(unit), (text) => {
          expect(scanAndJoin(text, profile)).toBe(
            text.replaceAll('\n', SEPARATORS[profile.lineSeparator])
          )
        }),
        { ...PROPERTY_OPTIONS, numRuns: 5 }
      )
    }
  )

  it('carries or reports every character below U+3400 in ASCII', () => {
    for (let code = 0x80; code < 0x3400; code++) {
      const character = String.fromCharCode(code)
      const { parts, unsupportedCharacters } = buildContent(character, {
        encoding: 'ascii',
        hasHeader: false,
      })
      const isCarried = /^[ -~]+$/.test(parts[0]?.text ?? '')

      expect(isCarried).toBe(unsupportedCharacters.length === 0)
    }
  })
})

describe('buildTestCodeParts', () => {
  it('fits one code in every profile and language', () => {
    const partCounts = ALL_SCANNER_PROFILES.flatMap((profile) => [
      buildTestCodeParts(profile, 'en').length,
      buildTestCodeParts(profile, 'ja').length,
    ])

    expect(new Set(partCounts)).toEqual(new Set([1]))
  })
})
