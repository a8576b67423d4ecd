import { NUMBER_WORD } from '../numberParts'
import { anyOf, anyTerm, KATAKANA } from '../patternParts'
import { findMatches, type Detector } from './detector'

const WRITTEN_EMAIL =
  '(?<![\\w.+-])[\\w.+-]{1,64} ?@ ?[\\w-]{1,63}(?:\\.[\\w-]{1,63}){1,4}'

const WORD = '\\w{1,30}'
const TOP_LEVEL_DOMAIN = anyTerm('com co org net edu gov nhs ac uk io me jp')
/** jo dot smith eighty two at example dot co dot uk */
const SPOKEN_EMAIL = [
  `\\b${WORD}(?:(?:\\.| (?:dot|underscore|dash|hyphen) )${WORD}){0,4}`,
  `(?: (?:\\d{1,4}|${NUMBER_WORD})){0,4},? at ${WORD}(?: ${WORD})?`,
  `(?:(?:\\.| dot )${TOP_LEVEL_DOMAIN}\\b){1,3}`,
].join('')

const KANA_PART = `[\\w.${KATAKANA}-]{1,40}`
/** タナカアットマークジーメールドットコム */
const KANA_EMAIL = `${KANA_PART}[、 ]?(?:アット(?:マーク)?|@)[、 ]?${KANA_PART}(?:ドット|\\.)${KANA_PART}`

const EMAIL_PATTERN = new RegExp(
  anyOf(WRITTEN_EMAIL, SPOKEN_EMAIL, KANA_EMAIL),
  'gi'
)
/** Rules out most lines before the costly pattern runs. */
const HINT_PATTERN = /@|ドット| dot |\.(?:com?|org|net|edu|gov|uk)\b/i

/** Email addresses have no type of their own, and count as `address`. */
export const emailDetector: Detector = {
  type: 'address',
  findRanges: ({ text }) =>
    HINT_PATTERN.test(text) ? findMatches(text, EMAIL_PATTERN) : [],
}
