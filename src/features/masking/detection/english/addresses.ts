import type { TextRange } from '../../matching/tokenize'
import { UNIT_PREFIX_PATTERN } from '../../numberParts'
import { anyOf } from '../../patternParts'
import {
  getTextAfter,
  getTextBefore,
  isInAnswer,
  type Detector,
  type Line,
} from '../detector'
import { ENGLISH_FILLER, isBackchannel, isWholeLine } from '../fillers'
import { readAddressWords, splitAddress } from './addressWords'
import {
  AMBIGUOUS_STREET_TYPES,
  DWELLING_WORDS,
  STREET_TYPES,
} from './vocabulary'
import { getWordKind } from './wordKinds'
import { isProperCased, splitWords, type Word } from './words'

const LABEL = anyOf(
  "(?<!(?:to|will|can|mail|ll|we) )address(?:'s)?",
  'post ?code|postal code|zip(?: code)?|(?:city|town|street)(?=:)'
)
const RESIDENCE =
  '(?:li[vf]e[sd]?|living|stay(?:s|ing)?|moved|resides?) (?:at|on|to)'
const PAUSE = `(?:[ ,:.?]{1,3}(?:is|it'?s|as|still|now|number|${ENGLISH_FILLER})){0,5}[ ,:.?]*$`
const LABEL_PREFIX_PATTERN = new RegExp(`\\b${LABEL}${PAUSE}`, 'i')
const RESIDENCE_PREFIX_PATTERN = new RegExp(`\\b${RESIDENCE}${PAUSE}`, 'i')
/** Rules out most lines before they are split into words. */
const HINT_PATTERN = new RegExp(
  `\\b${anyOf(LABEL, RESIDENCE, ...STREET_TYPES, ...AMBIGUOUS_STREET_TYPES, ...DWELLING_WORDS)}\\b`,
  'i'
)
const MAX_STREET_WORD_COUNT = 8

const isNumber = (word: Word): boolean => getWordKind(word.key) === 'number'

function isPlaceName(word: Word): boolean {
  return (
    isProperCased(word) ||
    ['givenName', 'surname', 'unlisted'].includes(getWordKind(word.key))
  )
}

function isStreetType({ key }: Word): boolean {
  return STREET_TYPES.has(key) || AMBIGUOUS_STREET_TYPES.has(key)
}

/** Whether the words are an address even when nothing announced one. */
function isStreetAddress(words: Word[]): boolean {
  const [firstWord] = words
  if (!firstWord) return false
  const hasHouseNumber =
    isNumber(firstWord) || DWELLING_WORDS.has(firstWord.key)
  return words.slice(0, MAX_STREET_WORD_COUNT).some((word, index) => {
    const nameWord = words[index - 1]
    if (!nameWord || word.gap !== ' ' || !isStreetType(word)) return false
    if (isNumber(nameWord) && !/\d(?:st|nd|rd|th)/.test(nameWord.key))
      return false
    const isCapitalised = word.casing === 'title' && nameWord.casing === 'title'
    if (!hasHouseNumber)
      return (
        index === 1 &&
        isCapitalised &&
        isProperCased(nameWord) &&
        STREET_TYPES.has(word.key)
      )
    return (
      STREET_TYPES.has(word.key) ||
      isCapitalised ||
      (word.casing === 'none' && word.key.length > 2 && isPlaceName(nameWord))
    )
  })
}

function isAddress(words: Word[], range: TextRange, line: Line): boolean {
  if (isStreetAddress(words)) return true
  const textBefore = getTextBefore(line, range)
  const hasNumber = words.some(isNumber)
  const hasPlace = words.some(isPlaceName)
  const hasStreet =
    (words.length > 1 && words.some(isStreetType)) ||
    (hasNumber && DWELLING_WORDS.has(words[0]?.key ?? ''))
  if (LABEL_PREFIX_PATTERN.test(textBefore))
    return hasNumber || hasPlace || hasStreet
  if (RESIDENCE_PREFIX_PATTERN.test(textBefore))
    return hasStreet || (hasNumber && hasPlace)

  const isAnswer = isInAnswer(line, 'address', range.start)
  if (!isAnswer && !line.continuedTypes.includes('address')) return false
  if (hasStreet && (hasNumber || hasPlace || isBackchannel(textBefore)))
    return true
  // While a name is still expected, a bare proper noun is the name.
  if (line.answerOffsets.name !== undefined && !isNumber(words[0]!))
    return false
  return (
    hasPlace && (isWholeLine(line, range) || (isAnswer && isNumber(words[0]!)))
  )
}

function findAddresses(line: Line): TextRange[] {
  const isExpected =
    line.answerOffsets.address !== undefined ||
    line.continuedTypes.includes('address')
  if (!isExpected && !HINT_PATTERN.test(line.text)) return []

  const words = splitWords(line.text)
  const ranges: TextRange[] = []
  let index = 0
  while (index < words.length) {
    const addressWords = readAddressWords(words, index, (word) =>
      UNIT_PREFIX_PATTERN.test(getTextAfter(line, word))
    )
    const start = addressWords[0]?.start ?? 0
    const end = addressWords.at(-1)?.end ?? 0
    if (start < end && isAddress(addressWords, { start, end }, line)) {
      ranges.push(...splitAddress(addressWords))
      while ((words[index]?.start ?? end) < end) index += 1
    } else {
      index += 1
    }
  }
  return ranges
}

export const englishAddressDetector: Detector = {
  type: 'address',
  findRanges: findAddresses,
}
