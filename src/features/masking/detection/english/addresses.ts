import type { TextRange } from '../../matching/tokenize'
import { anyOf } from '../../patternParts'
import {
  getTextBefore,
  isExpected,
  isInAnswer,
  type Detector,
  type Line,
} from '../detector'
import { ENGLISH_FILLER, isBackchannel, isWholeLine } from '../fillers'
import { ADDRESS_LABEL } from '../questions'
import {
  isNumber,
  isPlaceName,
  isStreetType,
  readAddressWords,
  splitAddress,
} from './addressWords'
import {
  AMBIGUOUS_STREET_TYPES,
  DWELLING_WORDS,
  STREET_TYPES,
} from './vocabulary'
import { isProperCased, splitWords, type Word } from './words'

const LABEL = anyOf(`${ADDRESS_LABEL}(?:'s)?`, '(?:city|town|street)(?=:)')
const RESIDENCE =
  '(?:live[sd]?|living|stay(?:s|ing)?|moved|resides?) (?:at|on|to)'
const PAUSE = `(?:[ ,:.?]{1,3}(?:is|it'?s|as|still|now|${ENGLISH_FILLER})){0,5}[ ,:.?]*$`
const LABEL_PREFIX_PATTERN = new RegExp(`\\b${LABEL}${PAUSE}`, 'i')
const RESIDENCE_PREFIX_PATTERN = new RegExp(`\\b${RESIDENCE}${PAUSE}`, 'i')
const CUE_PATTERN = new RegExp(`\\b${anyOf(LABEL, RESIDENCE)}\\b`, 'i')
const STREET_TYPE_PATTERN = new RegExp(
  `\\b${anyOf(...STREET_TYPES, ...AMBIGUOUS_STREET_TYPES, 'po box')}\\b`,
  'i'
)
const ORDINAL_PATTERN = /\d(?:st|nd|rd|th)$/
const MAX_STREET_WORD_COUNT = 8

function isHouseNumber(word: Word): boolean {
  return isNumber(word) || DWELLING_WORDS.has(word.key)
}

function canStartStreetAddress(word: Word): boolean {
  return isHouseNumber(word) || isProperCased(word) || word.key === 'po'
}

function isStreetName(nameWord: Word, typeWord: Word): boolean {
  if (typeWord.gap !== ' ' || nameWord.key === 'the') return false
  if (isNumber(nameWord) && !ORDINAL_PATTERN.test(nameWord.key)) return false
  if (STREET_TYPES.has(typeWord.key)) return true
  if (!AMBIGUOUS_STREET_TYPES.has(typeWord.key)) return false
  return typeWord.casing === 'none'
    ? typeWord.key.length > 2 && isPlaceName(nameWord) // Not `dr` or `ct`.
    : typeWord.casing === 'title' && nameWord.casing === 'title'
}

/** `12 Mill Lane` or `Acacia Avenue`: an address even when nothing announced one. */
function isStreetAddress(firstWord: Word, laterWords: Word[]): boolean {
  if (firstWord.key === 'po') return laterWords[0]?.key === 'box'
  if (!isHouseNumber(firstWord)) {
    // Acacia Avenue, or Rose Cottage, Mill Lane
    const typeIndex = laterWords.findIndex(({ key }) => STREET_TYPES.has(key))
    return (
      isProperCased(firstWord) &&
      laterWords[typeIndex]?.gap === ' ' &&
      laterWords
        .slice(0, typeIndex + 1)
        .every(({ casing }) => casing === 'title')
    )
  }
  return laterWords
    .slice(0, MAX_STREET_WORD_COUNT)
    .some((word, index) =>
      isStreetName(laterWords[index - 1] ?? firstWord, word)
    )
}

/** Whether a label, a question or `I live at` makes looser wording an address. */
function isAnnouncedAddress(
  firstWord: Word,
  words: Word[],
  line: Line
): boolean {
  const range = { start: firstWord.start, end: (words.at(-1) ?? firstWord).end }
  const textBefore = getTextBefore(line, range)
  const hasNumber = words.some(isNumber)
  const hasPlace = words.some(isPlaceName)
  const hasStreet =
    (words.length > 1 &&
      words.some(isStreetType) &&
      words.at(-1)?.key !== 'number') ||
    (hasNumber && DWELLING_WORDS.has(firstWord.key))
  if (LABEL_PREFIX_PATTERN.test(textBefore)) {
    return hasNumber || hasPlace || hasStreet
  }
  if (RESIDENCE_PREFIX_PATTERN.test(textBefore)) {
    // `stay on allopurinol three hundred` has a number too, but not in front.
    return hasStreet || (isHouseNumber(firstWord) && hasPlace)
  }

  const isAnswer = isInAnswer(line, 'address', range.start)
  if (!isAnswer && !line.continuedTypes.includes('address')) return false
  if (hasStreet) return hasNumber || hasPlace || isBackchannel(textBefore)
  if (!hasPlace) return false
  if (isNumber(firstWord)) {
    return isAnswer || textBefore.endsWith(' at ') || isWholeLine(line, range)
  }
  if (words.some((word) => word.casing === 'lower' && !isNumber(word)))
    return false
  // `Lives in Leeds` is a statement, and `South Croydon` is a place.
  if (!isPlaceName(firstWord) && words[1]?.start !== firstWord.end + 1)
    return false
  // While a name is still expected, a bare proper noun is that name.
  return line.answerOffsets.name === undefined && isWholeLine(line, range)
}

function findAddresses(line: Line): TextRange[] {
  const isAnnounced = isExpected(line, 'address') || CUE_PATTERN.test(line.text)
  if (!isAnnounced && !STREET_TYPE_PATTERN.test(line.text)) return []

  const words = splitWords(line.text)
  const ranges: TextRange[] = []
  words.forEach((word, index) => {
    if (word.start < (ranges.at(-1)?.end ?? 0)) return
    if (!isAnnounced && !canStartStreetAddress(word)) return
    const addressWords = readAddressWords(words, index, line)
    if (addressWords.length === 0) return
    if (
      isStreetAddress(word, addressWords.slice(1)) ||
      (isAnnounced && isAnnouncedAddress(word, addressWords, line))
    ) {
      ranges.push(...splitAddress(addressWords))
    }
  })
  return ranges
}

export const englishAddressDetector: Detector = {
  type: 'address',
  findRanges: findAddresses,
}
