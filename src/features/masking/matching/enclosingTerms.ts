import {
  KANJI_NUMERAL,
  MEASURE_PREFIX_PATTERN,
  NUMBER_WORD,
  UNIT_PREFIX_PATTERN,
} from '../numberParts'
import { KANJI, KATAKANA } from '../patternParts'
import { hasJapaneseTag } from '../wordLists/japaneseWords'
import type { TokenMatch } from './spanTrie'
import type { TextRange, Token } from './tokenize'

const SHORT_NAME_PATTERN = new RegExp(
  `^(?:[${KANJI}]|[ぁ-ゖ${KATAKANA}]{1,2})$`
)
const KATAKANA_PATTERN = new RegExp(`^[${KATAKANA}]+$`)
/** How many tokens a word can add before and after a short name. */
const WORD_EXTENSIONS = [
  [0, 1],
  [1, 0],
  [1, 1],
  [0, 2],
  [2, 0],
] as const

/** A particle or an honorific can spell a word with a name by chance: ゆうが, 王様. */
const NAME_PREFIX_PATTERN = /^[のはがとにをもで]/
const NAME_SUFFIX_PATTERN =
  /^(?:[のはがとにをもでへやっさちく様君氏殿家]|から|先)/

const SHORT_NUMBER_PATTERN = new RegExp(
  `^(?:\\d{1,4}|${KANJI_NUMERAL}{1,4}|${NUMBER_WORD}(?:[ -]${NUMBER_WORD}){0,2})$`
)
const MAX_SHORT_TOKEN_COUNT = 5
const MAX_UNIT_TOKEN_COUNT = 6
const MAX_MEASURE_TOKEN_COUNT = 6
/** The other half of a decimal or a ratio: 37.2, 120/80, 132の84. */
const NUMBER_BEFORE_PATTERN = /^\d+[./の]$/
const NUMBER_AFTER_PATTERN = /^[./の]\d+$/

/** Joins the keys of the tokens from `start` to `end`, with a space wherever the text has one. */
function joinKeys(tokens: Token[], start: number, end: number): string {
  return tokens
    .slice(Math.max(0, start), end)
    .map((token, index, slice) =>
      token.start > (slice[index - 1]?.end ?? Infinity)
        ? ` ${token.key}`
        : token.key
    )
    .join('')
}

function findEnclosingWord(
  tokens: Token[],
  { start, end }: TokenMatch
): TextRange | null {
  for (const [countBefore, countAfter] of WORD_EXTENSIONS) {
    const range = { start: start - countBefore, end: end + countAfter }
    if (range.start < 0 || range.end > tokens.length) continue
    if (NAME_PREFIX_PATTERN.test(joinKeys(tokens, range.start, start))) continue
    if (NAME_SUFFIX_PATTERN.test(joinKeys(tokens, end, range.end))) continue
    const text = joinKeys(tokens, range.start, range.end)
    if (KATAKANA_PATTERN.test(text) || hasJapaneseTag(text, 'word'))
      return range
  }
  return null
}

function findEnclosingMeasurement(
  tokens: Token[],
  { start, end }: TokenMatch
): TextRange | null {
  if (/^\d/.test(tokens[start]?.key ?? '')) {
    if (NUMBER_BEFORE_PATTERN.test(joinKeys(tokens, start - 2, start)))
      return { start: start - 2, end }
    if (NUMBER_AFTER_PATTERN.test(joinKeys(tokens, end, end + 2)))
      return { start, end: end + 2 }
  }
  for (let count = 1; count <= MAX_UNIT_TOKEN_COUNT; count++) {
    if (UNIT_PREFIX_PATTERN.test(joinKeys(tokens, end, end + count)))
      return { start, end: end + count }
  }
  for (let count = 1; count <= MAX_MEASURE_TOKEN_COUNT; count++) {
    if (MEASURE_PREFIX_PATTERN.test(joinKeys(tokens, start - count, start)))
      return { start: start - count, end }
  }
  return null
}

/**
 * Returns the token range of the term that a very short original is only a
 * part of, if there is one. The surname 関 is not in 関節 (joint), and the last
 * digits of a phone number, `20`, are not in `20 mg`.
 */
export function findEnclosingTerm(
  tokens: Token[],
  match: TokenMatch
): TextRange | null {
  if (match.end - match.start > MAX_SHORT_TOKEN_COUNT) return null
  const text = joinKeys(tokens, match.start, match.end)
  if (match.span.type === 'name') {
    return SHORT_NAME_PATTERN.test(text)
      ? findEnclosingWord(tokens, match)
      : null
  }
  return SHORT_NUMBER_PATTERN.test(text)
    ? findEnclosingMeasurement(tokens, match)
    : null
}
