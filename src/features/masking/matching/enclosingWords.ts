import { KANJI, KATAKANA } from '../patternParts'
import { hasJapaneseTag } from '../wordLists/japaneseWords'
import { joinKeys, type TextRange, type Token } from './tokenize'

const KANJI_PATTERN = new RegExp(`^[${KANJI}]`)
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
  /^(?:[のはがとにをもでへや様君氏殿家]|って|さ[んま]|ちゃ|くん|から|先)/
/** Makes a single kanji the stem of a verb or an adjective: 歩く, 強い. */
const INFLECTION_PATTERN =
  /^(?:く(?![んら])|[るれ]|い(?:[てたとの。、]|です)|きま|しい)/
const LOOKAHEAD_TOKEN_COUNT = 3

/** Returns the token range of the word that holds a very short Japanese name. */
export function findEnclosingWord(
  tokens: Token[],
  { start, end }: TextRange
): TextRange | null {
  const textAfter = joinKeys(tokens, end, end + LOOKAHEAD_TOKEN_COUNT)
  const isKanji = KANJI_PATTERN.test(tokens[start]?.key ?? '')
  const inflection = isKanji ? INFLECTION_PATTERN.exec(textAfter)?.[0] : ''
  if (inflection) return { start, end: end + inflection.length }

  for (const [countBefore, countAfter] of WORD_EXTENSIONS) {
    const range = { start: start - countBefore, end: end + countAfter }
    if (range.start < 0 || range.end > tokens.length) continue
    if (NAME_PREFIX_PATTERN.test(joinKeys(tokens, range.start, start))) continue
    if (countAfter > 0 && NAME_SUFFIX_PATTERN.test(textAfter)) continue
    const text = joinKeys(tokens, range.start, range.end)
    if (KATAKANA_PATTERN.test(text) || hasJapaneseTag(text, 'word'))
      return range
  }
  return null
}
