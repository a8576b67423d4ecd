import {
  DIGIT_WORD,
  ENGLISH_UNIT,
  NUMBER_WORD,
  TEEN_WORD,
  TENS_WORD,
} from '../../numberParts'
import { anyOf, anyTerm } from '../../patternParts'
import { NOT_AFTER_PLACE, NUMERIC_DATE, type DateGrammar } from '../birthDates'
import { ENGLISH_FILLER } from '../fillers'

const MONTH =
  anyTerm(`jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june?
  july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`)
const HOLIDAY = anyOf(
  "(?:christmas|boxing|new year'?s|valentine'?s) (?:day|eve)",
  'halloween'
)
const ORDINAL = anyOf(
  '\\d\\d?(?:st|nd|rd|th)',
  anyTerm(`first second third fourth fifth sixth seventh eighth ninth tenth
    eleventh twelfth \\w{3,5}teenth twentieth thirtieth`)
)
/** Not the `forty` of `forty two years old`. */
const NUMBER = `(?:\\d{1,8}|${NUMBER_WORD})\\b(?!(?:[ -]${DIGIT_WORD})?[ -]{1,2}${ENGLISH_UNIT})`
const DATE_PART = `${anyOf(
  NUMERIC_DATE,
  `\\d\\d?${MONTH}\\d{2,4}`, // 12APR1985
  ORDINAL,
  `${MONTH}(?:\\.(?= \\d))?`,
  HOLIDAY,
  NUMBER
)}(?![\\w'])`
const CONNECTOR = anyOf(
  'of|the|in|o',
  '(?<=(?:thousand|hundred),? )and',
  ENGLISH_FILLER
)
/** The house number in `5 May 1952, 3 Elm Grove`. */
const HOUSE_NUMBER = `(?<=\\d{4}),? (?:of )?\\d{1,4}[a-z]? (?!${MONTH}\\b)[a-z]{3}`
const SEPARATOR = `(?!${HOUSE_NUMBER})[ ,/'-]{1,3}(?:${CONNECTOR}[ ,.]{1,3}){0,4}`

/** Either word of the age in `I'm seventy one, the twelfth of May`. */
const AGE = `(?<=\\b(?:i'm|i am|aged?) (?:${TENS_WORD}[ -])?)(?:\\d\\d?|${NUMBER_WORD})\\b`
const RELATIVE_YEAR = '(?:,? (?:last|this) year\\b)'

const YEAR = anyOf(
  '(?:19|20)\\d\\d',
  `nineteen[ ,-]+(?:${ENGLISH_FILLER}[ ,]+)?(?:${TENS_WORD}|oh|hundred)`,
  `twenty[ -](?:twenty|oh|${TEEN_WORD})`,
  'two thousand'
)

const BIRTH_LABEL = anyOf(
  'date of birth|d\\.? ?o\\.? ?b|birth ?da(?:y|te)|year of birth|born',
  `turn(?:s|ed|ing)? (?:\\d\\d?|${NUMBER_WORD}(?:[ -]${DIGIT_WORD})?) on` // I turn 30 on
)
const LINKING_WORD = anyOf(
  "is|was|it'?s|'s|on|in|of|as|the|back|would be|that'?s",
  ENGLISH_FILLER
)
const EVENT_WORD = anyTerm(`on since in from until till by for due next last
  before after around about seen dated? started diagnosed admitted onset lmp i'm
  am aged?`)
const EVENT_PREFIX_PATTERN = new RegExp(`\\b${EVENT_WORD}[ ,:]*$`, 'i')

export const ENGLISH_DATE_GRAMMAR: DateGrammar = {
  hintPattern: /birth|born|d\.? ?o\.? ?b\b|\bturn|19\d\d|nineteen/i,
  candidatePattern: new RegExp(
    anyOf(
      '\\bmay\\.$', // With its full stop, so that the verb is not masked too.
      `\\b${NOT_AFTER_PLACE}(?:the )?(?!oh,|${AGE})${DATE_PART}(?:${SEPARATOR}${DATE_PART}){0,11}${RELATIVE_YEAR}?`
    ),
    'gi'
  ),
  datePattern: new RegExp(
    anyOf(
      `${NUMERIC_DATE}|${HOLIDAY}|\\b${YEAR}\\b`,
      `${MONTH}\\b\\W+\\w|\\d${MONTH}|\\w\\W+${MONTH}\\b`, // May 3, third of May
      `${ORDINAL},? (?:of )?(?:the )?\\w` // fourth of the ninth
    ),
    'i'
  ),
  // 06 15 63, 150663, eighty two, the fourth, June
  fragmentPattern: new RegExp(
    `\\w+\\W+\\w+\\W+\\w|\\d{6}|^${TENS_WORD}[ -]\\w|^the ${ORDINAL}|^${MONTH}`,
    'i'
  ),
  oldDatePattern: new RegExp(
    anyOf(
      `(?:\\d|${ORDINAL}).*${MONTH}\\W+(?:19\\d\\d|nineteen \\w)`,
      `${MONTH}\\W+\\w.*\\W(?:19\\d\\d|nineteen \\w)`,
      '\\d[/.-]\\d\\d?[/.-]19\\d\\d|19\\d\\d[/.-]\\d\\d?[/.-]\\d'
    ),
    'i'
  ),
  birthPrefixPattern: new RegExp(
    `\\b${BIRTH_LABEL}(?:[ ,:.?-]{0,4}${LINKING_WORD}){0,5}[ ,:.?(-]*$`,
    'i'
  ),
  birthSuffixPattern: /^,? (?:is|that'?s) (?:my|his|her) (?:birthday|date of)/i,
  isEventContext: (textBefore) => EVENT_PREFIX_PATTERN.test(textBefore),
}
