import { anyOf, anyTerm } from '../../patternParts'
import { hasEnglishTag } from '../../wordLists/englishWords'
import type { Line } from '../detector'
import { isWholeLine } from '../fillers'
import { fitsHomograph } from './homographRules'
import { hasDirectCue, hasSurname, type NameCandidate } from './nameCandidate'
import {
  BRAND_NAMES,
  EPONYMS,
  NON_NAME_HEADS,
  VERB_OR_MONTH_NAMES,
} from './vocabulary'
import { isFrequentName } from './wordKinds'
import { isProperCased } from './words'

const MIN_UNCUED_NAME_LENGTH = 4

/** `the dr will see you` */
const VERB_PATTERN = /^ (?!and\b|i\b|i'm\b)[a-z]/i

const AGE =
  '(?:\\d{1,3}|[a-z]+(?:[ -][a-z]+)?)[ -]{0,2}(?:years?|months?|y/?o)\\b'
/** Text that follows only a person's name. */
const PERSON_SUFFIX_PATTERN = new RegExp(
  `^ ?,? ?${anyOf(
    `(?:is |who is |(?<=, ))an? (?:very )?(?:pleasant )?${AGE}`, // is a 50-year-old
    `\\(?${anyTerm(`date_of_birth dob born speaking spel(?:led|t)
      (?:i'm_|here,?_)?one_of_the_(?:doctors|nurses|gps) md rn`)}\\b`,
    'さん|さま|ちゃん|くん|先生|医師|氏'
  )}`,
  'i'
)

/** Text that addresses the person just named: `, how are you`. */
const ADDRESSEE_SUFFIX_PATTERN = new RegExp(
  `^ ?,? ${anyOf(
    '(?:how|what) (?:are|can|have|brings) (?:you|i)',
    '(?:nice|good|lovely) to (?:see|meet)',
    '(?:take|have) a seat|come (?:on )?in'
  )}\\b`,
  'i'
)

const CLINICAL_SUFFIX_PATTERN = new RegExp(
  anyOf(
    '^ ?\\d[\\d.]* ?(?:mg|mcg|ml|g)\\b', // Allegra 180 mg
    '^-\\d', // Jo-1
    '^ ?(?!先生|医師|氏|様)[一-鿿ァ-ヺ]' // Barrett食道
  ),
  'i'
)

function isClinicalTerm({ word, nextWord, textAfter }: NameCandidate): boolean {
  return (
    (nextWord?.gap === ' ' && NON_NAME_HEADS.has(nextWord.key)) ||
    (EPONYMS.has(word.key) && (word.isPossessive || word.key.endsWith('s'))) ||
    CLINICAL_SUFFIX_PATTERN.test(textAfter)
  )
}

/** After `my name is` or `Mrs`, anything but an ordinary word is a name. */
function fitsLabel({
  word,
  kind,
  laterWords,
  textAfter,
}: NameCandidate): boolean {
  // `Seen by Dr. Review in a week.`
  if (kind === 'word' && word.gap.includes('.')) return false
  if (word.casing === 'title' || word.casing === 'upper') return true
  if (kind !== 'homograph') return kind !== 'word'
  if (word.key === 'will' && laterWords.length === 0)
    return !VERB_PATTERN.test(textAfter)
  return word.casing === 'none' || isFrequentName(word.key)
}

function fitsTitle({ word, kind }: NameCandidate): boolean {
  if (kind === 'word' || word.casing === 'upper') return false
  if (kind !== 'homograph' || word.casing === 'title') return true
  return (
    word.casing === 'none' &&
    isFrequentName(word.key) &&
    !VERB_OR_MONTH_NAMES.has(word.key)
  )
}

function fitsAnswer(candidate: NameCandidate, line: Line): boolean {
  const { word, kind, laterWords } = candidate
  if (kind !== 'word' && kind !== 'homograph') return true
  if (laterWords.length > 0) {
    return word.casing === 'title' || hasEnglishTag(word.key, 'givenName')
  }
  return (
    kind === 'homograph' &&
    (isProperCased(word) ||
      (isFrequentName(word.key) && isWholeLine(line, word)))
  )
}

function fitsSuffix({ word, kind, textAfter }: NameCandidate): boolean {
  if (kind === 'homograph' && !isFrequentName(word.key)) return false
  if (PERSON_SUFFIX_PATTERN.test(textAfter)) return word.casing !== 'upper'
  return (
    (kind === 'givenName' || word.casing === 'title') &&
    ADDRESSEE_SUFFIX_PATTERN.test(textAfter)
  )
}

function fitsGivenName(candidate: NameCandidate, line: Line): boolean {
  const { word, cue, laterWords } = candidate
  const isFullName = laterWords.length > 0
  if (word.casing === 'upper') return isFullName
  if (hasDirectCue(candidate)) return true
  if (BRAND_NAMES.has(word.key)) return isFullName

  const isFrequent = hasEnglishTag(word.key, 'frequentGivenName')
  const isLong = word.key.length >= MIN_UNCUED_NAME_LENGTH
  if (word.casing === 'title') return isFrequent || isLong || isFullName
  // In a Japanese visit, lower-case Latin text is units and drug names.
  if (line.language === 'ja') return false
  return isFrequent || (isLong && (cue === 'mention' || isFullName))
}

/** A surname or an unlisted word could as well be a brand, a place or an eponym. */
function fitsOtherName(candidate: NameCandidate): boolean {
  const { word, cue } = candidate
  if (word.casing === 'upper' || word.casing === 'lower') return false
  if (word.isPossessive) return false
  if (cue === 'greeting') return true
  if (word.casing === 'none') return false
  // `Mother: Alzheimers` in a chart is a history, not a name.
  return (cue === 'person' && !/[:-]/.test(word.gap)) || hasSurname(candidate)
}

function fitsReservedWord({ word, cue, isAnswer }: NameCandidate): boolean {
  if (word.casing === 'upper' || word.casing === 'lower') return false
  if (cue === 'label' || (isAnswer && word.casing === 'title')) return true
  const isAddressed =
    cue === 'greeting' ||
    ((cue === 'person' || cue === 'title') && isProperCased(word))
  return isAddressed && hasEnglishTag(word.key, 'frequentGivenName')
}

export function isName(candidate: NameCandidate, line: Line): boolean {
  const { kind, cue, laterWords } = candidate
  if (kind === 'reserved') return fitsReservedWord(candidate)
  if (cue === 'label') return fitsLabel(candidate)
  if (cue === 'title') return fitsTitle(candidate)
  if (isClinicalTerm(candidate)) return false
  if (candidate.isAnswer && fitsAnswer(candidate, line)) return true
  if (kind === 'word') return false
  if (cue === 'thing') return kind === 'givenName' && laterWords.length > 0
  if (fitsSuffix(candidate)) return true
  if (kind === 'homograph') return fitsHomograph(candidate)
  if (kind === 'givenName') return fitsGivenName(candidate, line)
  return fitsOtherName(candidate)
}
