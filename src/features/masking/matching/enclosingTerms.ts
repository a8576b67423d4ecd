import { KANJI_NUMERAL, NUMBER_WORD } from '../numberParts'
import { KANJI, KATAKANA } from '../patternParts'
import {
  findEnclosingDuration,
  findEnclosingMeasurement,
} from './enclosingQuantities'
import { findEnclosingWord } from './enclosingWords'
import type { TokenMatch } from './spanTrie'
import { joinKeys, type TextRange, type Token } from './tokenize'

const SHORT_NAME_PATTERN = new RegExp(
  `^(?:[${KANJI}]|[ぁ-ゖ${KATAKANA}]{1,2})$`
)
const SHORT_NUMBER_PATTERN = new RegExp(
  `^(?:\\d{1,4}|${KANJI_NUMERAL}{1,4}|${NUMBER_WORD}(?:[ -]${NUMBER_WORD}){0,2})$`
)
/** A part of a birth date that was said alone, and is a duration too: 十日, 3年. */
const DATE_FRAGMENT_PATTERN = new RegExp(
  `^(?:\\d{1,2}|${KANJI_NUMERAL}{1,3})[日年]$`
)
const MAX_SHORT_TOKEN_COUNT = 5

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
  if (DATE_FRAGMENT_PATTERN.test(text))
    return findEnclosingDuration(tokens, match)
  // A given name can be a numeral too: 一, 十三.
  const measurement = SHORT_NUMBER_PATTERN.test(text)
    ? findEnclosingMeasurement(tokens, match)
    : null
  const isShortName =
    match.span.type === 'name' && SHORT_NAME_PATTERN.test(text)
  return measurement ?? (isShortName ? findEnclosingWord(tokens, match) : null)
}
