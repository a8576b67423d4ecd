import { hasEnglishTag } from '../../wordLists/englishWords'
import type { Line } from '../detector'
import { isWholeLine } from '../fillers'
import { fitsHomograph } from './homographRules'
import {
  hasDirectCue,
  hasPersonCue,
  hasSurname,
  type NameCandidate,
} from './nameCandidate'
import {
  ADDRESSEE_SUFFIX_PATTERN,
  CLINICAL_SUFFIX_PATTERN,
  PERSON_SUFFIX_PATTERN,
  PERSON_VERB_PATTERN,
  ROLE_SUFFIX_PATTERN,
  VERB_PATTERN,
} from './nameSuffixes'
import {
  BRAND_NAMES,
  EPONYMS,
  NON_NAME_HEADS,
  VERB_OR_MONTH_NAMES,
} from './vocabulary'
import { isFrequentName } from './wordKinds'
import { isProperCased } from './words'

const MIN_UNCUED_NAME_LENGTH = 4
/** A given name this long is seldom a recogniser's error, or a brand unless it is a surname too. */
const MIN_DISTINCT_NAME_LENGTH = 6

/** Nigerian, Burmese */
const NATIONALITY_PATTERN = /(?:ian|ean|can|ese|ish)$/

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
  if (PERSON_VERB_PATTERN.test(candidate.textAfter)) return true
  if (BRAND_NAMES.has(word.key)) return isFullName

  const isFrequent = hasEnglishTag(word.key, 'frequentGivenName')
  const isLong = word.key.length >= MIN_UNCUED_NAME_LENGTH
  if (word.casing === 'title') return isFrequent || isLong || isFullName
  // In a Japanese visit, lower-case Latin text is units and drug names.
  if (line.language === 'ja') return false
  const isDistinct =
    word.key.length >= MIN_DISTINCT_NAME_LENGTH &&
    !hasEnglishTag(word.key, 'surname')
  if (isFrequent || isDistinct) return true
  return isLong && (cue === 'mention' || isFullName)
}

/** A surname or an unlisted word could as well be a brand, a place or an eponym. */
function fitsOtherName(candidate: NameCandidate): boolean {
  const { word, cue, textAfter } = candidate
  if (word.casing === 'upper' || word.casing === 'lower') return false
  if (word.isPossessive) return false
  if (cue === 'greeting') return true
  const isLong = word.key.length >= MIN_UNCUED_NAME_LENGTH
  if (isLong && PERSON_VERB_PATTERN.test(textAfter)) return true
  if (cue === 'person' && ROLE_SUFFIX_PATTERN.test(textAfter)) return true
  if (word.casing === 'none') return cue === 'relative' && isLong
  if (hasSurname(candidate)) return true
  if (cue === 'person' && NATIONALITY_PATTERN.test(word.key)) return false
  // `Mother: Alzheimers` in a chart is a history, not a name.
  return hasPersonCue(candidate) && !/[:-]/.test(word.gap)
}

/** In `my nan Dot` and `call me Buzz`, only a name explains the capital. */
function isCapitalisedAfterCue({ word, cue }: NameCandidate): boolean {
  return (
    (cue === 'relative' || cue === 'greeting') &&
    word.gap === ' ' &&
    word.casing === 'title' &&
    !VERB_OR_MONTH_NAMES.has(word.key)
  )
}

function fitsReservedWord(candidate: NameCandidate): boolean {
  const { word, cue, isAnswer } = candidate
  if (word.casing === 'upper' || word.casing === 'lower') return false
  if (cue === 'label' || (isAnswer && word.casing === 'title')) return true
  const isAddressed =
    cue === 'greeting' ||
    ((hasPersonCue(candidate) || cue === 'title') && isProperCased(word))
  return isAddressed && hasEnglishTag(word.key, 'frequentGivenName')
}

export function isName(candidate: NameCandidate, line: Line): boolean {
  const { kind, cue, laterWords } = candidate
  if (kind === 'reserved') return fitsReservedWord(candidate)
  if (cue === 'label') return fitsLabel(candidate)
  if (cue === 'title') return fitsTitle(candidate)
  if (isClinicalTerm(candidate)) return false
  if (candidate.isAnswer && fitsAnswer(candidate, line)) return true
  if (isCapitalisedAfterCue(candidate)) return true
  if (kind === 'word') return false
  if (cue === 'thing') return kind === 'givenName' && laterWords.length > 0
  if (fitsSuffix(candidate)) return true
  if (kind === 'homograph') return fitsHomograph(candidate)
  if (kind === 'givenName') return fitsGivenName(candidate, line)
  return fitsOtherName(candidate)
}
