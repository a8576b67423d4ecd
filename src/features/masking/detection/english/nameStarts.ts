import { hasEnglishTag } from '../../wordLists/englishWords'
import { getTextAfter, getTextBefore, isInAnswer, type Line } from '../detector'
import { isBackchannel, isWholeLine } from '../fillers'
import {
  ADDRESSEE_SUFFIX_PATTERN,
  PERSON_SUFFIX_PATTERN,
  type NameCue,
} from './nameCues'
import { EPONYMS, NON_NAME_HEADS, VERB_OR_MONTH_NAMES } from './vocabulary'
import { getWordKind, isFrequentName, type WordKind } from './wordKinds'
import { isProperCased, type Word } from './words'

/** A possible name: its first word, and the words that would continue it. */
export interface NameCandidate {
  word: Word
  kind: WordKind
  cue: NameCue | null
  laterWords: Word[]
  nextWord: Word | undefined
}

const MIN_UNCUED_NAME_LENGTH = 4
const DOSE_PATTERN = /^ ?\d[\d.]* ?(?:mg|mcg|ml|g)\b/i
const VOCATIVE_END_PATTERN = /^ ?(?:$|[,.?!])/

function isClinicalTerm(
  { word, nextWord }: NameCandidate,
  textAfter: string
): boolean {
  return (
    (nextWord?.gap === ' ' && NON_NAME_HEADS.has(nextWord.key)) ||
    (EPONYMS.has(word.key) && (word.isPossessive || word.key.endsWith('s'))) ||
    DOSE_PATTERN.test(textAfter)
  )
}

/** After `my name is` or `Mrs`, anything but an ordinary word is a name. */
function fitsLabel({ word, kind }: NameCandidate, textAfter: string): boolean {
  if (word.casing === 'title') return !textAfter.startsWith(':')
  if (kind === 'word') return word.casing === 'upper'
  if (kind !== 'homograph') return true
  return word.casing !== 'lower' || isFrequentName(word.key)
}

function fitsTitle({ word, kind }: NameCandidate): boolean {
  if (kind !== 'homograph') return kind !== 'word' && word.casing !== 'upper'
  return (
    word.casing === 'title' ||
    (word.casing === 'none' &&
      isFrequentName(word.key) &&
      !VERB_OR_MONTH_NAMES.has(word.key))
  )
}

/** Mark, Rose or Will needs a capital or, where there are none, a clear cue. */
function fitsHomograph(
  { word, cue, laterWords }: NameCandidate,
  textAfter: string
): boolean {
  if (!hasEnglishTag(word.key, 'givenName')) return false
  const isFrequent = hasEnglishTag(word.key, 'frequentGivenName')
  const isDirectCue = cue === 'greeting' || cue === 'person'
  const isVocative =
    word.gap.includes(',') && VOCATIVE_END_PATTERN.test(textAfter)
  const hasSurname = laterWords.some(
    ({ key }) =>
      getWordKind(key) === 'surname' || hasEnglishTag(key, 'frequentSurname')
  )

  if (VERB_OR_MONTH_NAMES.has(word.key)) {
    if (word.casing === 'none') {
      return (
        isDirectCue &&
        ((word.key !== 'will' && word.key !== 'may') ||
          /^ (?:said|is|was|has|and|who)\b|^ ?(?:$|[,.])/i.test(textAfter))
      )
    }
    return (
      word.casing === 'title' &&
      (isDirectCue ||
        isVocative ||
        hasSurname ||
        (/^, [a-z]/.test(textAfter) && word.start === 0)) &&
      !/^ (?:I|you|we|\d)/.test(textAfter)
    )
  }
  if (word.casing === 'none') {
    return (
      isFrequent &&
      (isDirectCue || hasSurname || (isVocative && cue === 'mention'))
    )
  }
  if (isProperCased(word))
    return (
      isDirectCue ||
      hasSurname ||
      (isFrequent && word.gap !== ', ') ||
      (isFrequent && isVocative)
    )
  return word.casing === 'title' && isFrequent && hasSurname
}

function fitsGivenName(
  { word, cue, laterWords }: NameCandidate,
  line: Line
): boolean {
  if (cue === 'greeting' || cue === 'person')
    return word.casing !== 'upper' || laterWords.length > 0
  if (word.casing === 'upper') return false
  const isFrequent = hasEnglishTag(word.key, 'frequentGivenName')
  const isLong = word.key.length >= MIN_UNCUED_NAME_LENGTH
  if (word.casing === 'title')
    return isFrequent || isLong || laterWords.length > 0
  // In a Japanese visit, lower-case Latin text is units and drug names.
  if (line.language === 'ja') return false
  return isFrequent || (isLong && (cue === 'mention' || laterWords.length > 0))
}

function fitsUnlistedName({
  word,
  kind,
  cue,
  laterWords,
}: NameCandidate): boolean {
  if (word.isPossessive && kind === 'unlisted') return false
  if (cue === 'greeting')
    return word.casing === 'title' || word.casing === 'none'
  if (word.casing !== 'title') return false
  // `Mother: Lupus` in a chart is a history, not a name.
  if (cue === 'person' && !word.gap.includes(':')) return true
  return (
    laterWords.some(({ key }) => getWordKind(key) === 'surname') &&
    (kind === 'unlisted' || cue === 'mention')
  )
}

/** Whether the candidate is the reply to a request for a name. */
export function isNameAnswer(
  word: Word,
  cue: NameCue | null,
  line: Line
): boolean {
  if (line.continuedTypes.includes('name')) return isWholeLine(line, word)
  if (!isInAnswer(line, 'name', word.start)) return false
  return (
    cue === 'mention' ||
    cue === 'person' ||
    isBackchannel(getTextBefore(line, word)) ||
    /[.?,^] ?$/.test(word.gap)
  )
}

function fitsAnswer(candidate: NameCandidate, line: Line): boolean {
  const { word, kind, laterWords } = candidate
  if (kind === 'word') return isProperCased(word) && laterWords.length > 0
  if (kind !== 'homograph') return true
  return (
    isProperCased(word) ||
    (hasEnglishTag(word.key, 'givenName') && laterWords.length > 0) ||
    (isFrequentName(word.key) && isWholeLine(line, word))
  )
}

export function isName(candidate: NameCandidate, line: Line): boolean {
  const { word, kind, cue, laterWords } = candidate
  const textAfter = getTextAfter(line, laterWords.at(-1) ?? word)
  if (cue === 'label') return fitsLabel(candidate, textAfter)
  if (cue === 'title') return fitsTitle(candidate)
  if (isClinicalTerm(candidate, textAfter)) return false
  if (isNameAnswer(word, cue, line) && fitsAnswer(candidate, line)) return true
  if (kind === 'word') return false
  if (cue === 'thing') return kind === 'givenName' && laterWords.length > 0

  const isNameLike = kind !== 'homograph' || isFrequentName(word.key)
  if (isNameLike && PERSON_SUFFIX_PATTERN.test(textAfter)) return true
  if (
    isNameLike &&
    ADDRESSEE_SUFFIX_PATTERN.test(textAfter) &&
    (kind === 'givenName' || word.casing === 'title')
  )
    return true
  if (kind === 'homograph') return fitsHomograph(candidate, textAfter)
  if (kind === 'givenName') return fitsGivenName(candidate, line)
  return fitsUnlistedName(candidate)
}
