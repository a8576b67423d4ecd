import fc from 'fast-check'
import { expect, it } from 'vitest'
import { maskTypeSchema } from '@/types/maskSpan'
import { toTurns } from '../../../test/builders/maskingExamples'
import { toDisplayText } from './displayText'
import { createLiveMaskMapBuilder } from './liveMaskMap'
import { toMaskedText } from './maskedText'
import { addManualSpan, extendMaskMap } from './maskMap'
import { PLACEHOLDER_PATTERN } from './placeholders'

const PARAMETERS = { seed: 6, numRuns: 150 }

const PHRASES =
  `My name is|Mrs|Ada|QUILL|ａｄａ|Name|de la|Your date of birth?|May
  9 March 1961|nineteen sixty|Your number?|07700|900123|oh seven|20|1|mg|pulse
  Your address?|14 Mill Lane|Leeds|LS6 2AB|a@example.com|um|OK|q u i l l|[NAME1]
  [PHONE2]|[|]|お名前は。|山田|花子|さん|関|節|ゆい|か|リン|ｶﾞ|ちゃん|です|昭和三十年
  住所は|港区芝1の2の3|携帯は|ゼロキューゼロ|の|𠮷|㎎`.split(/\||\n +/)

const textArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(
        { arbitrary: fc.constantFrom(...PHRASES), weight: 9 },
        { arbitrary: fc.string({ unit: 'grapheme', maxLength: 3 }), weight: 1 }
      ),
      fc.constantFrom(' ', ' ', '', ', ', '. ', '/', '\n')
    ),
    { maxLength: 10 }
  )
  .map((pairs) => pairs.flat().join(''))
const textsArbitrary = fc.array(textArbitrary, { maxLength: 6 })

/** Texts with their detected spans and some manual ones. */
const noteArbitrary = fc
  .tuple(
    textsArbitrary,
    fc.array(
      fc.tuple(
        fc.constantFrom(...PHRASES),
        fc.constantFrom(...maskTypeSchema.options)
      ),
      { maxLength: 4 }
    )
  )
  .map(([texts, manualSpans]) => ({
    texts,
    maskMap: manualSpans.reduce(
      (maskMap, [original, type]) =>
        addManualSpan(maskMap, original, type, texts),
      extendMaskMap([], toTurns(...texts), 'en')
    ),
  }))

const foldCase = (text: string) =>
  text
    .replace(/[\uff01-\uff9f]+/g, (run) => run.normalize('NFKC'))
    .toLowerCase()

/** An oracle that shares no code with the matcher. */
function containsOriginal(text: string, original: string) {
  const source = foldCase(original).replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
  const wordCharacter =
    "[\\p{Script=Latin}\\p{Script=Greek}\\p{Script=Cyrillic}\\p{M}\\d']"
  const prefix = /^[\p{Script=Latin}\d]/u.test(original)
    ? `(?<!${wordCharacter})`
    : ''
  const suffix = /[\p{Script=Latin}\d]$/u.test(original)
    ? `(?!${wordCharacter})`
    : ''
  return text
    .split(PLACEHOLDER_PATTERN)
    .some((fragment) =>
      new RegExp(prefix + source + suffix, 'u').test(foldCase(fragment))
    )
}

/** These stay where they are only a part of a word or a measurement. */
const VERY_SHORT_PATTERN =
  /^(?:[一-鿿]|[ぁ-ー]{1,2}|\d{1,4}|oh seven|nineteen sixty)$/

it('leaves no original in masked text', () => {
  fc.assert(
    fc.property(noteArbitrary, ({ texts, maskMap }) => {
      const maskedTexts = texts.map((text) => toMaskedText(text, maskMap))
      const leakedSpans = maskMap.filter(
        ({ original }) =>
          !VERY_SHORT_PATTERN.test(original) &&
          maskedTexts.some((text) => containsOriginal(text, original))
      )

      expect(leakedSpans).toEqual([])
    }),
    PARAMETERS
  )
})

it('masks every original that stands alone, however short', () => {
  fc.assert(
    fc.property(noteArbitrary, ({ maskMap }) => {
      for (const { original, placeholder } of maskMap) {
        expect(toMaskedText(original, maskMap)).toBe(placeholder)
      }
    }),
    PARAMETERS
  )
})

it('detects only originals that it can match where it found them', () => {
  fc.assert(
    fc.property(textsArbitrary, (texts) => {
      const unmatchedSpans = extendMaskMap([], toTurns(...texts), 'en').filter(
        (span) =>
          !VERY_SHORT_PATTERN.test(span.original) &&
          texts.every((text) => toMaskedText(text, [span]) === text)
      )

      expect(unmatchedSpans).toEqual([])
    }),
    PARAMETERS
  )
})

it('changes nothing when it masks masked text', () => {
  fc.assert(
    fc.property(noteArbitrary, textArbitrary, ({ texts, maskMap }, edit) => {
      for (const text of [...texts, edit]) {
        const maskedText = toMaskedText(text, maskMap)
        expect(toMaskedText(maskedText, maskMap)).toBe(maskedText)
      }
    }),
    PARAMETERS
  )
})

it('only appends to the map, under unused placeholders', () => {
  fc.assert(
    fc.property(noteArbitrary, textsArbitrary, ({ maskMap }, edits) => {
      const extendedMap = extendMaskMap(maskMap, toTurns(...edits), 'ja')

      expect(extendedMap.slice(0, maskMap.length)).toEqual(maskMap)
      expect(new Set(extendedMap.map((span) => span.placeholder)).size).toBe(
        extendedMap.length
      )
      expect(extendMaskMap(extendedMap, toTurns(...edits), 'ja')).toBe(
        extendedMap
      )
    }),
    PARAMETERS
  )
})

it('restores raw text exactly when every span is unmasked', () => {
  fc.assert(
    fc.property(noteArbitrary, ({ texts, maskMap }) => {
      const unmaskedMap = maskMap.map((span) => ({
        ...span,
        userUnmasked: true,
      }))

      expect(texts.map((text) => toDisplayText(text, unmaskedMap))).toEqual(
        texts
      )
    }),
    PARAMETERS
  )
})

it('builds the same map live as at once, while turns grow, change and shrink', () => {
  const revisionArbitrary = fc.tuple(fc.nat(8), textsArbitrary)
  fc.assert(
    fc.property(fc.array(revisionArbitrary, { maxLength: 4 }), (revisions) => {
      const buildMaskMap = createLiveMaskMapBuilder('en')
      let texts: string[] = []
      for (const [keptCount, newTexts] of revisions) {
        texts = [...texts.slice(0, keptCount), ...newTexts]
        const turns = toTurns(...texts)
        expect(buildMaskMap(turns)).toEqual(extendMaskMap([], turns, 'en'))
      }
    }),
    { ...PARAMETERS, numRuns: 50 }
  )
})
