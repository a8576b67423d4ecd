import { CLINICAL_ENDING_PATTERN } from '../detection/english/vocabulary'
import {
  DIGIT_WORD,
  KANJI_NUMERAL,
  MEASURE_PREFIX_PATTERN,
  TEEN_WORD,
  TENS_WORD,
  UNIT_PREFIX_PATTERN,
} from '../numberParts'
import { anyOf } from '../patternParts'
import { joinKeys, type TextRange, type Token } from './tokenize'

/** 十日分, 二日前, 一日三回 */
const DURATION_SUFFIX_PATTERN = new RegExp(
  `^(?:[分間前後目量]|おき|ほど|[くぐ]らい|に?(?:\\d+|${KANJI_NUMERAL})[回錠包])`
)
/** Two tokens that read as one number: twenty five, one twenty, two hundred, 二十. */
const COMPOUND_NUMBER_PATTERN = new RegExp(
  `^${anyOf(
    `${TENS_WORD} ${DIGIT_WORD}`,
    `${DIGIT_WORD} (?:${TENS_WORD}|${TEEN_WORD}|hundred|thousand)`,
    `hundred (?:${TENS_WORD}|${TEEN_WORD})`,
    `${KANJI_NUMERAL}[十百千]|[十百千]${KANJI_NUMERAL}`
  )}$`
)
const MAX_COMPOUND_TOKEN_COUNT = 4
const MAX_UNIT_TOKEN_COUNT = 6
const MAX_MEASURE_TOKEN_COUNT = 6
/** The other half of a decimal or a ratio: 37.2, 120/80, 132の84. */
const NUMBER_BEFORE_PATTERN = /^\d+[./の]$/
const NUMBER_AFTER_PATTERN = /^[./の]\d+$/

/** Widens `range` over the number words that it forms one number with. */
function widenNumber(tokens: Token[], range: TextRange): TextRange {
  const isCompoundAt = (index: number): boolean =>
    index > 0 &&
    COMPOUND_NUMBER_PATTERN.test(joinKeys(tokens, index - 1, index + 1))
  let { start, end } = range
  while (range.start - start < MAX_COMPOUND_TOKEN_COUNT && isCompoundAt(start))
    start -= 1
  while (end - range.end < MAX_COMPOUND_TOKEN_COUNT && isCompoundAt(end))
    end += 1
  return { start, end }
}

function extendOverSuffix(
  tokens: Token[],
  { start, end }: TextRange,
  suffixPattern: RegExp
): TextRange | null {
  for (let count = 1; count <= MAX_UNIT_TOKEN_COUNT; count++) {
    if (suffixPattern.test(joinKeys(tokens, end, end + count)))
      return { start, end: end + count }
  }
  return null
}

/** Returns the token range of the duration or longer date that holds a day or a year. */
export function findEnclosingDuration(
  tokens: Token[],
  { start, end }: TextRange
): TextRange | null {
  const number = widenNumber(tokens, { start, end: start + 1 })
  if (number.start < start) return { start: number.start, end }
  return extendOverSuffix(tokens, { start, end }, DURATION_SUFFIX_PATTERN)
}

/** Returns the token range of the dose or vital sign that holds a short number. */
export function findEnclosingMeasurement(
  tokens: Token[],
  range: TextRange
): TextRange | null {
  const { start, end } = widenNumber(tokens, range)
  // metformin 500
  if (CLINICAL_ENDING_PATTERN.test(tokens[start - 1]?.key ?? ''))
    return { start: start - 1, end }
  if (/^\d/.test(tokens[start]?.key ?? '')) {
    if (NUMBER_BEFORE_PATTERN.test(joinKeys(tokens, start - 2, start)))
      return { start: start - 2, end }
    if (NUMBER_AFTER_PATTERN.test(joinKeys(tokens, end, end + 2)))
      return { start, end: end + 2 }
  }
  for (let count = 1; count <= MAX_MEASURE_TOKEN_COUNT; count++) {
    if (MEASURE_PREFIX_PATTERN.test(joinKeys(tokens, start - count, start)))
      return { start: start - count, end }
  }
  return extendOverSuffix(tokens, { start, end }, UNIT_PREFIX_PATTERN)
}
