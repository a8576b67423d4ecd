import {
  DIGIT_WORD,
  NUMBER_WORD,
  TEEN_WORD,
  TENS_WORD,
} from '../../numberParts'
import { anyOf, anyTerm, splitTerms } from '../../patternParts'
import { ENGLISH_FILLER } from '../fillers'
import type { PhoneGrammar } from '../phoneNumbers'

const GROUP = `(?:\\d{1,20}|${NUMBER_WORD}|o(?= ))\\b`
const PAUSE_WORD = anyOf(ENGLISH_FILLER, 'and|then|dash|ext(?:ension)?')
const SEPARATOR = anyOf(
  `[ ,()-]{1,3}(?:${PAUSE_WORD}[ ,.]{1,3}){0,4}`,
  '\\.(?=\\d{3})' // 415.555.0142
)

const DOSE_UNIT = '(?:mg|(?:milligram|tablet|puff|unit|time|day|week)s?)'
/** A dose or a duration that follows the number is not its last group: `and then two tablets`. */
const QUANTITY = `(?:,|,? and|,? (?:and )?then) (?:\\d{1,2}|[a-z]{3,7}) ?${DOSE_UNIT}\\b`

const DIGIT_NAMES = splitTerms(
  'zero one two three four five six seven eight nine'
)
const SPOKEN_GROUP_PATTERN = new RegExp(
  `\\d+|\\b${anyOf(
    `${TENS_WORD}(?:[ -]${DIGIT_WORD})?|${TEEN_WORD}`,
    NUMBER_WORD,
    'o'
  )}\\b`,
  'g'
)

/** Only the count and the leading digits are judged, so other values are approximate. */
function parseGroup(group: string): string {
  if (/^\d/.test(group)) return group
  if (DIGIT_NAMES.includes(group)) return String(DIGIT_NAMES.indexOf(group))
  if (['o', 'oh', 'nought'].includes(group)) return '0'
  if (group === 'double') return '7'
  return group === 'thousand' ? '000' : '77'
}

const PHONE_LABEL = anyOf(
  anyTerm(`(?:tele)?phone tel mobile mob cell landline fax contact pager bleep
    extension (?:my|his|her|their|your|the|new|\\w+'s)_number`),
  '(?:call|ring|reach|text|phone|get) (?:me|us|him|her|them|you)(?: back)? (?:on|at)'
)
const LINKING_WORD = anyOf(
  "number|no|is|was|it'?s|'s|on|at|as|still|now",
  ENGLISH_FILLER
)

export const ENGLISH_PHONE_GRAMMAR: PhoneGrammar = {
  candidatePattern: new RegExp(
    `(?:\\+|\\((?=\\d+\\))|\\b(?:plus )?)(?<!\\d[./:])${GROUP}(?:(?!${QUANTITY})${SEPARATOR}${GROUP}){0,23}`,
    'gi'
  ),
  parseDigits: (text) =>
    (text.toLowerCase().match(SPOKEN_GROUP_PATTERN) ?? [])
      .map(parseGroup)
      .join(''),
  prefixPattern: new RegExp(
    `\\b${PHONE_LABEL}(?:[ ,:.]{0,3}${LINKING_WORD}){0,4}[ ,:.#]*$`,
    'i'
  ),
}
