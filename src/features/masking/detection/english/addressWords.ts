import type { TextRange } from '../../matching/tokenize'
import { UNIT_PREFIX_PATTERN } from '../../numberParts'
import { splitTerms } from '../../patternParts'
import { getTextAfter, type Line } from '../detector'
import {
  AMBIGUOUS_STREET_TYPES,
  DWELLING_WORDS,
  FILLER_WORDS,
  STREET_TYPES,
} from './vocabulary'
import { getWordKind, isOrdinaryWord } from './wordKinds'
import { isProperCased, type Word } from './words'

const MAX_ADDRESS_WORD_COUNT = 20
const MAX_CODE_LENGTH = 2

/** Can stand between the parts of an address, but never start or end one. */
const CONNECTORS = new Set(splitTerms('in upon sorry'))
const PLACE_WORDS = new Set(
  splitTerms('north south east west new old upper lower city town number unit')
)
const LABEL_WORDS = new Set(
  splitTerms('address postcode post zip code phone mobile date born name email')
)
const ABBREVIATIONS = new Set(splitTerms('st rd ave apt n s e w'))
const GAP_PATTERN = /^ ?[,#/'-]? ?#?$/
const ZIP_CODE_PATTERN = /^ \d{5}\b/
const FULL_STOP_PATTERN = /^\.,? $/

export function isNumber(word: Word): boolean {
  return getWordKind(word.key) === 'number'
}

export function isStreetType({ key }: Word): boolean {
  return STREET_TYPES.has(key) || AMBIGUOUS_STREET_TYPES.has(key)
}

function isProperNoun({ key }: Word): boolean {
  return ['givenName', 'surname', 'unlisted'].includes(getWordKind(key))
}

export function isPlaceName(word: Word): boolean {
  return isProperCased(word) || isProperNoun(word)
}

/** A state (`OR`), a flat's letter (`9 C`), or a word after a number (`four oh five`, `9 The Mews`). */
function isAttachedWord(word: Word, previousWord: Word): boolean {
  const { key } = word
  if (key === 'oh' || key === 'the') {
    return isNumber(previousWord) && word.gap === ' '
  }
  if (key.length === 1) return key !== 'a' && key !== 'i'
  return (
    key.length === MAX_CODE_LENGTH && word.casing === 'upper' && key !== 'ok'
  )
}

/** Before the street type any word can be the street's name; after it, only a place. */
function isAddressWord(
  word: Word,
  nextWord: Word | undefined,
  addressWords: Word[]
): boolean {
  const { key } = word
  if (key === 'po') return nextWord?.key === 'box'
  // The Old Rectory
  if (word.text === 'The') return nextWord?.casing === 'title'
  if (isStreetType(word) || DWELLING_WORDS.has(key)) return true
  if (LABEL_WORDS.has(key)) return false
  if (getWordKind(key) === 'excluded') {
    const previousWord = addressWords.at(-1)
    return previousWord !== undefined && isAttachedWord(word, previousWord)
  }
  return (
    word.casing === 'title' ||
    PLACE_WORDS.has(key) ||
    !isOrdinaryWord(key) ||
    STREET_TYPES.has(nextWord?.key ?? '') ||
    !addressWords.slice(1).some(isStreetType)
  )
}

function isJoined(word: Word, previousWord: Word): boolean {
  return (
    GAP_PATTERN.test(word.gap) ||
    (ABBREVIATIONS.has(previousWord.key) && FULL_STOP_PATTERN.test(word.gap))
  )
}

/** Returns the words from `firstIndex` on that could form one address, without connectors. */
export function readAddressWords(
  words: Word[],
  firstIndex: number,
  line: Line
): Word[] {
  const addressWords: Word[] = []
  const nextWords = words.slice(firstIndex, firstIndex + MAX_ADDRESS_WORD_COUNT)
  for (const [index, word] of nextWords.entries()) {
    const previousWord = addressWords.at(-1)
    if (previousWord && !isJoined(word, previousWord)) break
    const textAfter = getTextAfter(line, word)
    if (isNumber(word) && UNIT_PREFIX_PATTERN.test(textAfter)) break
    const isState =
      word.key.length === MAX_CODE_LENGTH && ZIP_CODE_PATTERN.test(textAfter)
    const isConnector = CONNECTORS.has(word.key) || FILLER_WORDS.has(word.key)
    if (
      (previousWord && isState) ||
      isAddressWord(word, nextWords[index + 1], addressWords)
    )
      addressWords.push(word)
    else if (!previousWord || !isConnector) break
  }
  return addressWords.at(-1)?.key === 'the'
    ? addressWords.slice(0, -1)
    : addressWords
}

/**
 * Splits an address before each place that follows a pause, so that a town is
 * masked when said alone. Numbers, codes and ordinary words stay attached to a
 * neighbour, because alone they would match clinical text.
 */
export function splitAddress(words: Word[]): TextRange[] {
  const ranges: TextRange[] = []
  let hasName = false
  for (const word of words) {
    const lastRange = ranges.at(-1)
    const isLong = word.key.length > MAX_CODE_LENGTH
    const isAfterPause = word.start - (lastRange?.end ?? 0) > 1
    if (
      lastRange &&
      !(hasName && isLong && isAfterPause && isProperNoun(word))
    ) {
      lastRange.end = word.end
    } else {
      ranges.push({ start: word.start, end: word.end })
    }
    hasName ||= isStreetType(word) || isProperNoun(word)
  }
  return ranges
}
