import { anyTerm } from '../../patternParts'
import { hasEnglishTag } from '../../wordLists/englishWords'
import {
  hasDirectCue,
  hasPersonCue,
  hasSurname,
  type NameCandidate,
} from './nameCandidate'
import { VERB_OR_MONTH_NAMES } from './vocabulary'
import { isProperCased } from './words'

const CLAUSE_END_PATTERN = /^ ?(?:$|[,.?!])/
const CLAUSE_START = anyTerm(
  "so how what tell let's i i'm do_you are_you can_you have_you your good_to nice_to"
)
/** What follows a name in unpunctuated speech: `alright carol so let's`. */
const CLAUSE_START_PATTERN = new RegExp(`^(?: ?,)? ${CLAUSE_START}\\b`, 'i')
/** Cannot follow the verbs `will` and `may`. */
const NOUN_SUFFIX_PATTERN = /^ (?:said|says|is|was|has|who|how)\b/i
/** `Will you`, `May I`, `June 9th`. */
const VERB_OR_MONTH_SUFFIX_PATTERN =
  /^ (?:(?:i|you|we|s?he|they|it|there|th(?:e|at|is))\b|\d)/i

function isVocative({ word, cue, textAfter }: NameCandidate): boolean {
  if (word.gap.includes(',') && CLAUSE_END_PATTERN.test(textAfter)) return true
  return cue === 'mention' && CLAUSE_START_PATTERN.test(textAfter)
}

/** `hey mason good to see you` */
function isGreeted({ cue, textAfter }: NameCandidate): boolean {
  return (
    cue === 'greeting' &&
    (CLAUSE_END_PATTERN.test(textAfter) || CLAUSE_START_PATTERN.test(textAfter))
  )
}

/** `Grace, can you hear me?` */
function opensSentence({ textAfter }: NameCandidate): boolean {
  return textAfter.startsWith(',') && CLAUSE_START_PATTERN.test(textAfter)
}

/** A false positive here would mask every `will` or `may` in the note. */
function fitsVerbOrMonthName(candidate: NameCandidate): boolean {
  const { word, cue, textAfter } = candidate
  if (VERB_OR_MONTH_SUFFIX_PATTERN.test(textAfter)) return false
  if (word.casing === 'none') {
    return (
      cue === 'greeting' ||
      (hasPersonCue(candidate) && NOUN_SUFFIX_PATTERN.test(textAfter))
    )
  }
  if (word.casing !== 'title') return false
  return (
    cue === 'greeting' ||
    (hasPersonCue(candidate) && word.gap === ' ' && isProperCased(word)) ||
    (isVocative(candidate) && textAfter.startsWith('?')) ||
    (word.gap !== ' ' && opensSentence(candidate)) ||
    (isProperCased(word) && hasSurname(candidate))
  )
}

/** Mark, Rose or Will needs a capital or, in text without capitals, a clear cue. */
export function fitsHomograph(candidate: NameCandidate): boolean {
  const { word } = candidate
  if (!hasEnglishTag(word.key, 'givenName')) return false
  if (VERB_OR_MONTH_NAMES.has(word.key)) return fitsVerbOrMonthName(candidate)

  const isFrequent = hasEnglishTag(word.key, 'frequentGivenName')
  const isSupported = hasDirectCue(candidate) || hasSurname(candidate)
  if (word.casing === 'none') {
    return isFrequent
      ? isSupported || isVocative(candidate)
      : isGreeted(candidate)
  }
  if (word.casing !== 'title') return false
  if (!isProperCased(word)) {
    return hasSurname(candidate) || (isFrequent && opensSentence(candidate))
  }
  // After a comma, a capital can also be an item of a list.
  return (
    isSupported || (isFrequent && (word.gap === ' ' || isVocative(candidate)))
  )
}
