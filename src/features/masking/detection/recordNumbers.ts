import { NUMBER_WORD } from '../numberParts'
import { anyOf, anyTerm } from '../patternParts'
import { findMatches, type Detector, type Line, type Match } from './detector'
import { ENGLISH_FILLER } from './fillers'
import { JAPANESE_DIGITS } from './japanese/phoneGrammar'

const RECORD_KIND = anyTerm(`nhs chi hospital patient record chart case account
  insurance policy member(?:ship)? subscriber medicare medicaid security`)
const LABEL_PATTERN = new RegExp(
  `${anyOf(
    `\\b${RECORD_KIND} ?(?:(?:id )?number\\b|no\\b|id\\b|#)`, // NHS no, member ID
    '\\b(?:mrn|ssn|id(?= ?[:#]))\\b',
    '(?:患者|診察券|カルテ|保険[証者]|記号・?)の?(?:番号|ID|No)|マイナンバー'
  )}(?:[ ,:.#、はが]|is\\b|it'?s\\b|${ENGLISH_FILLER}){0,10}`,
  'gi'
)

const GROUP = `(?:[a-z]{0,4}\\d[a-z\\d]{0,19}|${NUMBER_WORD})\\b`
const VALUE_PATTERN = new RegExp(
  `^${anyOf(
    `(?:[a-z]{1,3}[ -]){0,3}${GROUP}(?:[ /-]${GROUP}){0,15}`, // XQ-449201A
    JAPANESE_DIGITS
  )}`,
  'i'
)
const MIN_VALUE_LENGTH = 4
const MAX_VALUE_LENGTH = 120

function findRecordNumbers({ text }: Line): Match[] {
  let previousEnd = 0
  return findMatches(text, LABEL_PATTERN).flatMap(({ end: start }) => {
    const textAfter = text.slice(start, start + MAX_VALUE_LENGTH)
    const value = VALUE_PATTERN.exec(textAfter)?.[0] ?? ''
    if (value.length < MIN_VALUE_LENGTH || start < previousEnd) return []
    previousEnd = start + value.length
    return [{ text: value, start, end: previousEnd }]
  })
}

/** Patient and insurance numbers have no type of their own, and count as `phone`. */
export const recordNumberDetector: Detector = {
  type: 'phone',
  findRanges: findRecordNumbers,
}
