import type { TextRange } from '../../matching/tokenize'
import { hasEnglishTag } from '../../wordLists/englishWords'
import { FILLER_WORDS, NAME_PARTICLES, NON_NAME_HEADS } from './vocabulary'
import { getWordKind, isOrdinaryWord } from './wordKinds'
import { isInitial, type Word } from './words'

const MAX_NAME_WORD_COUNT = 6

/** The next field of a form: `Name: Jo Bloggs Ward: 4`. */
export function isFieldLabel(word: Word, nextWord: Word | undefined): boolean {
  return isOrdinaryWord(word.key) && (nextWord?.gap.startsWith(':') ?? false)
}

/** `van` in `van der Berg`, but not `Al` in `hi Al how are you`. */
export function isLeadingParticle(
  word: Word,
  nextWord: Word | undefined
): boolean {
  return (
    NAME_PARTICLES.has(word.key) &&
    word.casing !== 'title' &&
    nextWord?.gap === ' ' &&
    (NAME_PARTICLES.has(nextWord.key) || continuesName(nextWord, true))
  )
}

function continuesName(word: Word, isIntroduced: boolean): boolean {
  const kind = getWordKind(word.key)
  if (kind === 'number' || kind === 'excluded') return false
  if (NON_NAME_HEADS.has(word.key)) return false
  if (kind === 'reserved')
    return isIntroduced && ['title', 'none'].includes(word.casing)
  if (word.casing === 'title') {
    return (
      isIntroduced || kind !== 'word' || !hasEnglishTag(word.key, 'commonWord')
    )
  }
  if (word.casing === 'upper') return isIntroduced
  if (kind === 'givenName' || kind === 'surname') return true
  if (word.casing === 'lower' || kind === 'word') return false
  return kind === 'unlisted'
    ? isIntroduced
    : hasEnglishTag(word.key, 'frequentSurname') && word.key !== 'may'
}

/** Can stand inside a name without being a part of its own. */
function isConnector(word: Word): boolean {
  return (
    isInitial(word) ||
    NAME_PARTICLES.has(word.key) ||
    FILLER_WORDS.has(word.key)
  )
}

function isJoined(
  word: Word,
  previousWord: Word,
  isIntroduced: boolean
): boolean {
  if (previousWord.isPossessive) return false
  if (word.gap === ' ') return true
  if (word.gap === '. ') return isInitial(previousWord)
  // `Name: SMITH, Mark` and `Sarah, um, Jones`, but not `Dr Patel, Cardiology`.
  return (
    isIntroduced &&
    word.gap === ', ' &&
    (previousWord.casing === 'upper' || !isOrdinaryWord(word.key))
  )
}

/**
 * Returns the indexes of the name parts that follow `words[firstIndex]`.
 * `isIntroduced` means that a label or a question announced a name.
 */
export function findLaterPartIndexes(
  words: Word[],
  firstIndex: number,
  isIntroduced: boolean
): number[] {
  const indexes: number[] = []
  const endIndex = firstIndex + MAX_NAME_WORD_COUNT
  for (let index = firstIndex + 1; index < endIndex; index++) {
    const word = words[index]
    const previousWord = words[index - 1]
    if (!word || !previousWord) break
    if (!isJoined(word, previousWord, isIntroduced)) break
    if (isConnector(word)) continue
    if (isFieldLabel(word, words[index + 1])) break
    if (!continuesName(word, isIntroduced)) break
    indexes.push(index)
  }
  return indexes
}

/** Returns the range of `words[index]` with its particles, back to `minIndex` at most. */
export function getPartRange(
  words: Word[],
  index: number,
  minIndex: number
): TextRange {
  let firstIndex = index
  while (
    firstIndex > minIndex &&
    words[firstIndex]?.gap === ' ' &&
    NAME_PARTICLES.has(words[firstIndex - 1]?.key ?? '')
  ) {
    firstIndex -= 1
  }
  return { start: words[firstIndex]?.start ?? 0, end: words[index]?.end ?? 0 }
}
