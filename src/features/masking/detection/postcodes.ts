import { DIGIT_WORD, NUMBER_WORD } from '../numberParts'
import { anyOf } from '../patternParts'
import {
  findMatches,
  getTextBefore,
  isExpected,
  type Detector,
  type Line,
  type Match,
} from './detector'
import { ENGLISH_FILLER, isWholeLine, JAPANESE_FILLER } from './fillers'
import { JAPANESE_DIGITS } from './japanese/phoneGrammar'

/** The last two letters never include C, I, K, M, O or V, which rules out `B12 1mg`. */
const UK_POSTCODE = '\\b[a-z]{1,2}\\d[a-z\\d]? ?\\d[abd-hjlnp-uw-z]{2}\\b'
const NUMBER = `(?:\\d{1,2}|${NUMBER_WORD})`
const LETTER = '[a-z](?: (?:for|as in) [a-z]{3,10})?' // b, b for bravo
const LETTER_PAIR = `${LETTER},? ${LETTER}|[a-z]{2}`
/** s w nineteen four a b */
const SPOKEN_UK_POSTCODE = [
  `\\b(?:${LETTER_PAIR}|${LETTER}),? ?${NUMBER}`,
  `(?:,? (?:${NUMBER}|[a-z])){1,3},? (?:${LETTER_PAIR})\\b`,
].join('')
/** 78212, nine four one oh seven */
const ZIP_CODE = `\\b(?:\\d{5}|${DIGIT_WORD}(?:,? ${DIGIT_WORD}){4})\\b`
const JAPANESE_POSTCODE = '(?:〒 ?\\d{3}-?|(?<![\\d-])\\d{3}-)\\d{4}(?![\\d-])'

const WRITTEN_PATTERN = new RegExp(anyOf(UK_POSTCODE, JAPANESE_POSTCODE), 'gi')
const ANY_FORM_PATTERN = new RegExp(
  anyOf(
    UK_POSTCODE,
    SPOKEN_UK_POSTCODE,
    JAPANESE_POSTCODE,
    ZIP_CODE,
    JAPANESE_DIGITS
  ),
  'gi'
)
const LABEL_PATTERN = /post ?code|zip(?: code)?|郵便番号/i
const PREFIX_PATTERN = new RegExp(
  `(?:${LABEL_PATTERN.source})(?:[ ,:、はが]|is|it'?s|${ENGLISH_FILLER}|${JAPANESE_FILLER}){0,10}$`,
  'i'
)
/** `L4 5TH`, `D3 2BD` and the like are chart shorthand. */
const SHORTHAND_SUFFIX_PATTERN = /(?:ST|ND|RD|TH|BD|HR|YR|UG)$/
const ZIP_CODE_PATTERN = new RegExp(`^${ZIP_CODE}$`, 'i')
const JAPANESE_DIGIT_GROUPS_PATTERN =
  /^[\d〇一-九]{3}[のー-][\d〇一-九]{4}$|^\d{7}$/

function isPostcode(match: Match, line: Line): boolean {
  const { text } = match
  if (text.startsWith('〒')) return true
  if (PREFIX_PATTERN.test(getTextBefore(line, match))) return true

  const isAnnounced = isExpected(line, 'address')
  if (JAPANESE_DIGIT_GROUPS_PATTERN.test(text)) return isAnnounced
  if (ZIP_CODE_PATTERN.test(text)) {
    return isAnnounced && !isExpected(line, 'phone') && isWholeLine(line, match)
  }
  if (!/^[a-z]/i.test(text)) return false
  return (
    isAnnounced ||
    (text === text.toUpperCase() && !SHORTHAND_SUFFIX_PATTERN.test(text))
  )
}

function findPostcodes(line: Line): Match[] {
  const isAddressTopic =
    isExpected(line, 'address') || LABEL_PATTERN.test(line.text)
  if (!isAddressTopic && !/\d/.test(line.text)) return []
  return findMatches(
    line.text,
    isAddressTopic ? ANY_FORM_PATTERN : WRITTEN_PATTERN
  ).filter((match) => isPostcode(match, line))
}

export const postcodeDetector: Detector = {
  type: 'address',
  findRanges: findPostcodes,
}
