import type { TextRange } from '../../matching/tokenize'
import { splitTerms } from '../../patternParts'
import {
  AMBIGUOUS_STREET_TYPES,
  DWELLING_WORDS,
  FILLER_WORDS,
  STREET_TYPES,
} from './vocabulary'
import { getWordKind } from './wordKinds'
import type { Word } from './words'

const MAX_ADDRESS_WORD_COUNT = 20
/** Can stand between the parts of an address, but never starts or ends one. */
const CONNECTORS = new Set(splitTerms('in upon sorry'))
const PLACE_WORDS = new Set(
  splitTerms('north south east west new old upper lower city town number unit')
)
const LABEL_WORDS = new Set(
  splitTerms('address postcode post zip code phone mobile date born name email')
)
const GAP_PATTERN = /^(?:'| ?[,#/-]? ?#?)$/

function isStreetType(key: string): boolean {
  return STREET_TYPES.has(key) || AMBIGUOUS_STREET_TYPES.has(key)
}

/** Before the street type any word can be the street's name; after it only a place or a code. */
function isAddressWord(
  word: Word,
  previousWord: Word | undefined,
  hasStreet: boolean
): boolean {
  const { key, casing } = word
  if (isStreetType(key) || DWELLING_WORDS.has(key) || PLACE_WORDS.has(key))
    return true
  if (LABEL_WORDS.has(key)) return false
  const kind = getWordKind(key)
  if (kind === 'excluded') {
    if (key === 'oh')
      return (
        previousWord !== undefined && getWordKind(previousWord.key) === 'number'
      )
    // A state (OR), a flat's letter (9 C) or a spelled postcode.
    const isCode =
      (key.length === 2 && casing === 'upper' && key !== 'ok') ||
      /^[b-hj-z]$/.test(key)
    return previousWord !== undefined && isCode
  }
  const isOrdinaryWord = kind === 'word' || kind === 'homograph'
  return !(isOrdinaryWord && hasStreet && casing !== 'title')
}

/** Returns the words from `firstIndex` on that could form one address, without connectors. */
export function readAddressWords(
  words: Word[],
  firstIndex: number,
  isQuantity: (word: Word) => boolean
): Word[] {
  const addressWords: Word[] = []
  let hasStreet = false
  for (const word of words.slice(
    firstIndex,
    firstIndex + MAX_ADDRESS_WORD_COUNT
  )) {
    const previousWord = addressWords.at(-1)
    const isAfterAbbreviation =
      /^\.,? $/.test(word.gap) &&
      /^(?:st|rd|ave|apt|[nsew])$/.test(previousWord?.key ?? '')
    if (previousWord && !GAP_PATTERN.test(word.gap) && !isAfterAbbreviation)
      break
    if (isAddressWord(word, previousWord, hasStreet)) {
      if (getWordKind(word.key) === 'number' && isQuantity(word)) break
      hasStreet ||= previousWord !== undefined && isStreetType(word.key)
      addressWords.push(word)
    } else if (
      !previousWord ||
      !(CONNECTORS.has(word.key) || FILLER_WORDS.has(word.key))
    ) {
      break
    }
  }
  return addressWords
}

/**
 * Splits an address into its street and its places, so that each is masked
 * when said alone. A number or a code stays attached to a neighbour, because
 * alone it would match doses.
 */
export function splitAddress(words: Word[]): TextRange[] {
  const ranges: TextRange[] = []
  let hasName = false
  words.forEach((word, index) => {
    const isName =
      word.key.length > 2 &&
      getWordKind(word.key) !== 'number' &&
      !DWELLING_WORDS.has(word.key)
    const isAfterPause =
      word.start - (words[index - 1]?.end ?? 0) > 1 &&
      !words[index - 1]?.isPossessive &&
      !word.gap.startsWith('.')
    const lastRange = ranges.at(-1)
    const isPlace =
      ['surname', 'givenName', 'unlisted'].includes(getWordKind(word.key)) ||
      PLACE_WORDS.has(word.key)
    if (!lastRange || (hasName && isName && isPlace && isAfterPause)) {
      ranges.push({ start: word.start, end: word.end })
    } else {
      lastRange.end = word.end
    }
    hasName ||= isName
  })
  return ranges
}
