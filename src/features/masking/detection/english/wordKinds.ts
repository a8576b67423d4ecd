import { NUMBER_WORD } from '../../numberParts'
import {
  ENGLISH_TAGS,
  getEnglishTags,
  hasEnglishTag,
} from '../../wordLists/englishWords'
import {
  CLINICAL_ENDING_PATTERN,
  FILLER_WORDS,
  FUNCTION_WORDS,
  NON_NAME_WORDS,
  VERB_OR_MONTH_NAMES,
} from './vocabulary'

export type WordKind =
  | 'number'
  /** A function word, a filler, a single letter or a clinical term. */
  | 'excluded'
  | 'givenName'
  | 'surname'
  /** Both a word and a name: Mark, Rose, Baker. */
  | 'homograph'
  /** A name that more often means something else in a chart: Max, Tia, French. */
  | 'reserved'
  | 'word'
  | 'unlisted'

const NUMBER_PATTERN = new RegExp(`\\d|^${NUMBER_WORD}(?:-|$)`)
const CONTRACTION_PATTERN = /'(?:s|t|m|d|re|ve|ll)$/
/** Codes such as `Ia-Ib`. */
const STAGE_RANGE_PATTERN = /^..-..$/
const NAME_PREFIX_PATTERN = /^(?:o'|d'|mc)/

function isExcluded(key: string): boolean {
  return (
    FUNCTION_WORDS.has(key) ||
    FILLER_WORDS.has(key) ||
    (key.length === 1 && !NUMBER_PATTERN.test(key)) ||
    CONTRACTION_PATTERN.test(key)
  )
}

function getListedKind(key: string): WordKind {
  const tags = getEnglishTags(key)
  const isGivenName = tags.includes(ENGLISH_TAGS.givenName)
  const isSurname = tags.includes(ENGLISH_TAGS.surname)
  if (NON_NAME_WORDS.has(key)) {
    return isGivenName || isSurname ? 'reserved' : 'excluded'
  }
  // A frequent name outweighs a rare word: john, roger.
  const isWord =
    tags.includes(ENGLISH_TAGS.commonWord) ||
    (tags.includes(ENGLISH_TAGS.rareWord) && !isFrequentName(key)) ||
    VERB_OR_MONTH_NAMES.has(key)
  if (isWord) return isGivenName || isSurname ? 'homograph' : 'word'
  if (isGivenName) return 'givenName'
  if (isSurname || NAME_PREFIX_PATTERN.test(key)) return 'surname'
  return CLINICAL_ENDING_PATTERN.test(key) ? 'excluded' : 'unlisted'
}

export function isFrequentName(key: string): boolean {
  return (
    hasEnglishTag(key, 'frequentGivenName') ||
    hasEnglishTag(key, 'frequentSurname')
  )
}

/** A hyphenated word (Anne-Marie, follow-up) is judged by its parts. */
export function getWordKind(key: string): WordKind {
  if (isExcluded(key)) return 'excluded'
  if (NUMBER_PATTERN.test(key)) return 'number'
  if (!key.includes('-')) return getListedKind(key)

  if (STAGE_RANGE_PATTERN.test(key)) return 'excluded'
  const [firstKind = 'word', ...otherKinds] = key.split('-').map(getWordKind)
  const isWordKind = (kind: WordKind): boolean =>
    ['word', 'excluded', 'reserved', 'number'].includes(kind)
  return [firstKind, ...otherKinds].some(isWordKind) ? 'word' : firstKind
}

export function isOrdinaryWord(key: string): boolean {
  const kind = getWordKind(key)
  return kind === 'word' || kind === 'homograph' || kind === 'reserved'
}
