import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { splitTokens } from './splitTokens'
import { createTermReplacer } from './termReplacer'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 }

function replaceTerms(text: string, correctedByHeard: Record<string, string>) {
  const terms = Object.entries(correctedByHeard).map(([heard, corrected]) => ({
    heard,
    corrected,
  }))
  return createTermReplacer(terms)(text)
}

describe('choosing a match', () => {
  it('takes the longer of two terms that start together', () => {
    expect(
      replaceTerms('met for men daily', {
        met: 'MET',
        'met for men': 'metformin',
      })
    ).toBe('metformin daily')
  })

  it('takes the longer of two terms that overlap', () => {
    expect(
      replaceTerms('再新房再動', { 再新: '再診', 新房再動: '心房細動' })
    ).toBe('再心房細動')
  })

  it('takes a shorter term when the longer one ends inside a word', () => {
    expect(
      replaceTerms('met for mental', { met: 'MET', 'met for men': 'metformin' })
    ).toBe('MET for mental')
  })

  it('does not replace the output of another term', () => {
    expect(replaceTerms('left right', { left: 'right', right: 'left' })).toBe(
      'right left'
    )
  })

  it('leaves text that already reads as its correction', () => {
    expect(
      replaceTerms('ムコダイとムコダイン', { ムコダイ: 'ムコダイン' })
    ).toBe('ムコダインとムコダイン')
  })

  it('treats the characters of patterns as text', () => {
    expect(replaceTerms('a.* (b) abc', { 'a.*': '$&', '(b)': '$1' })).toBe(
      '$& $1 abc'
    )
  })
})

describe('word boundaries', () => {
  it.each([
    ['a Latin word', 'ace', 'face aces ace2 acé'],
    ['a contraction', 'can', "can't can’t"],
    ['a decimal number', '5 mg', '2.5 mg, 25 mg'],
    ['a number in kanji', '十ミリ', '五十ミリ、百十ミリ'],
    ['the start of a number in kanji', 'ラシックス二', 'ラシックス二十'],
    ['a unit with a Greek prefix', 'g', '50 μg, 50 µg'],
    ['the Latin end of a mixed term', 'ビタミンB', 'ビタミンB12'],
    ['a voiced kana', 'ｶ', 'ｶﾞ ガ カ\u3099'],
  ])('does not match inside %s', (_name, heard, text) => {
    expect(replaceTerms(text, { [heard]: 'X' })).toBe(text)
  })

  it('matches beside punctuation and before a possessive', () => {
    expect(replaceTerms("(crone), crone's.", { crone: 'Crohn' })).toBe(
      "(Crohn), Crohn's."
    )
  })

  it('matches a Japanese term with no boundary', () => {
    expect(replaceTerms('慢性新房再動です', { 新房再動: '心房細動' })).toBe(
      '慢性心房細動です'
    )
  })

  it('matches a term that starts with a whole number in kanji', () => {
    expect(replaceTerms('朝に十ミリです', { 十ミリ: '10mg' })).toBe(
      '朝に10mgです'
    )
  })

  it('matches a Latin word between Japanese characters', () => {
    expect(replaceTerms('今日のa1cは', { a1c: 'HbA1c' })).toBe('今日のHbA1cは')
  })
})

describe('spelling', () => {
  it.each([
    ['case', 'sat', 'SAT'],
    ['full-width letters', 'copd', 'ＣＯＰＤ'],
    ['half-width kana', 'ガスター', 'ｶﾞｽﾀｰ'],
    ['the amount of whitespace', 'a fib', 'a \u3000fib'],
    ['the style of an apostrophe', "crone's", 'crone’s'],
  ])('ignores %s', (_name, heard, text) => {
    expect(replaceTerms(`＜${text}＞`, { [heard]: 'X' })).toBe('＜X＞')
  })
})

describe('properties', () => {
  const anyText = fc.string({ unit: 'binary' })

  it('loses no character when it splits text', () => {
    fc.assert(
      fc.property(anyText, (text) => splitTokens(text).join('') === text),
      PROPERTY_OPTIONS
    )
  })

  it('replaces a text that is exactly the heard text', () => {
    const heardText = fc.string({
      unit: fc.constantFrom(..."aZé5.,'’s -ｶﾞガ薬𠮷Ａσ℃"),
      minLength: 1,
    })
    fc.assert(
      fc.property(heardText, (text) => {
        const heard = text.trim()
        fc.pre(heard !== '')
        expect(createTermReplacer([{ heard, corrected: '正' }])(heard)).toBe(
          '正'
        )
      }),
      PROPERTY_OPTIONS
    )
  })

  it('does not depend on the order of the terms', () => {
    const buildKanaArbitrary = (maxLength: number) =>
      fc.string({ unit: fc.constantFrom(...'あいう'), minLength: 1, maxLength })
    const terms = fc.uniqueArray(
      fc.record({
        heard: buildKanaArbitrary(3),
        corrected: buildKanaArbitrary(4),
      }),
      {
        selector: ({ heard }) => heard,
      }
    )
    fc.assert(
      fc.property(terms, buildKanaArbitrary(12), (terms, text) => {
        expect(createTermReplacer([...terms].reverse())(text)).toBe(
          createTermReplacer(terms)(text)
        )
      }),
      PROPERTY_OPTIONS
    )
  })
})
