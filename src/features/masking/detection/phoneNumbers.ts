import {
  DIGIT_WORD,
  MEASURE_PREFIX_PATTERN,
  UNIT_PREFIX_PATTERN,
} from '../numberParts'
import { anyOf } from '../patternParts'
import {
  findMatches,
  getTextAfter,
  getTextBefore,
  isInAnswer,
  type Detector,
  type Line,
  type Match,
} from './detector'
import { isBackchannel, isWholeLine } from './fillers'

export interface PhoneGrammar {
  /** Global; finds a run of digits, written or spoken, with its pauses. */
  candidatePattern: RegExp
  /** Returns the digits that a candidate stands for. */
  parseDigits(text: string): string
  /** Matches the text before a number that is introduced as a phone number. */
  prefixPattern: RegExp
}

const MIN_FRAGMENT_DIGIT_COUNT = 3
const MIN_LOCAL_DIGIT_COUNT = 6
const MIN_FULL_DIGIT_COUNT = 10
const EMERGENCY_NUMBER_PATTERN = /^(?:999|911|11[0129])$/
const COUNTING_PATTERN = /12345|98765/
/** A decimal, a ratio or a time goes on where a phone number would end. */
const NUMBER_SUFFIX_PATTERN = /^[./:]\d/
/** Ends a dose schedule, as in `3 3 4 3 3 4 3 mg`. */
const DOSE_UNIT_PATTERN = /^ ?(?:mg|mcg|milligrams?|units)\b/i

const WRITTEN_NUMBER_PATTERN = new RegExp(
  anyOf(
    '\\d{9}',
    '^\\+\\d.{7}', // +44 20 7946 0321
    '\\d{3}\\)?[ .-]\\d{3}[ .-]\\d{4}\\b', // (415) 555-0142, 943 476 5919
    '^\\d{3}-\\d\\d-\\d{4}$', // 078-05-1120
    '^0\\d{4}$' // 07700, before the rest
  )
)
const SPOKEN_DIGIT = `\\b${anyOf(DIGIT_WORD, 'o|double|\\d')}\\b[ ,-]*`
/** Measurements are not read digit by digit, though a long number can end in pairs. */
const SEVEN_DIGITS_PATTERN = new RegExp(`(?:${SPOKEN_DIGIT}){7}`, 'i')
const FIVE_DIGITS_PATTERN = new RegExp(`(?:${SPOKEN_DIGIT}){5}`, 'i')
/** A national number, which a self-correction can lengthen. */
const TRUNK_NUMBER_PATTERN = /^0[1-9]\d{8,14}$/

function isShapedLikePhoneNumber(text: string, digits: string): boolean {
  if (WRITTEN_NUMBER_PATTERN.test(text)) return true
  if (COUNTING_PATTERN.test(digits.slice(0, 7)) && !digits.startsWith('0'))
    return false
  return (
    TRUNK_NUMBER_PATTERN.test(digits) ||
    SEVEN_DIGITS_PATTERN.test(text) ||
    (digits.length >= MIN_FULL_DIGIT_COUNT && FIVE_DIGITS_PATTERN.test(text))
  )
}

function isPhoneNumber(
  match: Match,
  line: Line,
  grammar: PhoneGrammar
): boolean {
  const digits = grammar.parseDigits(match.text)
  const isContinued = line.continuedTypes.includes('phone')
  if (digits.length < MIN_FRAGMENT_DIGIT_COUNT) {
    const isFiller = isBackchannel(match.text)
    return isContinued && !isFiller && isWholeLine(line, match)
  }

  const textBefore = getTextBefore(line, match)
  const textAfter = getTextAfter(line, match)
  const isLong = digits.length >= MIN_LOCAL_DIGIT_COUNT
  const isIntroduced = grammar.prefixPattern.test(textBefore)
  if (isIntroduced && isLong) return true
  if (MEASURE_PREFIX_PATTERN.test(textBefore)) return false
  if (DOSE_UNIT_PATTERN.test(textAfter)) return false
  if (isShapedLikePhoneNumber(match.text, digits)) return true
  if (UNIT_PREFIX_PATTERN.test(textAfter)) return false
  if (NUMBER_SUFFIX_PATTERN.test(textAfter)) return false

  if (isContinued && isBackchannel(textBefore)) return true
  if (EMERGENCY_NUMBER_PATTERN.test(digits)) return false
  if (isIntroduced) return isBackchannel(textAfter)
  return (
    isInAnswer(line, 'phone', match.start) &&
    (isLong || digits.startsWith('0') || isWholeLine(line, match))
  )
}

export function createPhoneNumberDetector(grammar: PhoneGrammar): Detector {
  return {
    type: 'phone',
    findRanges: (line) =>
      findMatches(line.text, grammar.candidatePattern).filter((match) =>
        isPhoneNumber(match, line, grammar)
      ),
  }
}
