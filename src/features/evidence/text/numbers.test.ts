import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { splitLexemes } from './lexemes'
import { matchNumber } from './numbers'

const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' '
  )
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')

function spellEnglish(value: number): string {
  if (value < 20) return ONES[value]
  const [size, name] =
    value < 100
      ? [10, '']
      : value < 1000
        ? [100, 'hundred']
        : [1000, 'thousand']
  const count = Math.floor(value / size)
  const head = name ? `${spellEnglish(count)} ${name}` : TENS[count - 2]
  const separator = size === 100 ? ' and ' : ' '
  return value % size ? head + separator + spellEnglish(value % size) : head
}

function spellJapanese(value: number): string {
  return ['万', '千', '百', '十', '']
    .map((name, index) => {
      const digit = Math.floor(value / 10 ** (4 - index)) % 10
      if (digit === 0) return ''
      return digit === 1 && name && name !== '万'
        ? name
        : '〇一二三四五六七八九'[digit] + name
    })
    .join('')
}

function readNumber(text: string) {
  return matchNumber(splitLexemes(text), 0)?.values[0]
}

describe('matchNumber', () => {
  it.each([
    ['English words', spellEnglish],
    ['kanji', spellJapanese],
    ['grouped digits', (value: number) => value.toLocaleString('en')],
  ])('reads any integer in %s', (_, spell) => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999 }), (value) => {
        expect(readNumber(spell(value))).toBe(value)
      }),
      { seed: 7, numRuns: 300 }
    )
  })

  it.each([
    ['one twenty five', 125],
    ['one oh two', 102],
    ['twenty twenty one', 2021],
    ['point two five', 0.25],
    ['twelve . five', 12.5],
    ['two. Five days', 2],
    ['two and a half', 2.5],
    ['two three', 2],
    ['三十七点五', 37.5],
  ])('reads “%s” as %d', (text, expectedValue) => {
    expect(readNumber(text)).toBe(expectedValue)
  })
})
