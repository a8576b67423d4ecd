import type { TextRange } from '../../matching/tokenize'
import { hasEnglishTag } from '../../wordLists/englishWords'
import type { Detector, Line } from '../detector'
import { findNameCue } from './nameCues'
import { isName, isNameAnswer } from './nameStarts'
import { FILLER_WORDS, NAME_PARTICLES, NON_NAME_HEADS } from './vocabulary'
import { getWordKind } from './wordKinds'
import { splitWords, type Word } from './words'

const MAX_NAME_WORD_COUNT = 6

/** `isIntroduced` means that a label or a question announced a name. */
function continuesName(word: Word, isIntroduced: boolean): boolean {
  const kind = getWordKind(word.key)
  if (kind === 'number' || kind === 'excluded') return false
  if (NON_NAME_HEADS.has(word.key)) return false
  if (word.casing === 'title') return kind !== 'word' || isIntroduced
  if (word.casing === 'upper') return isIntroduced
  if (kind === 'givenName' || kind === 'surname') return true
  if (word.casing === 'lower' || kind === 'word') return false
  return kind === 'unlisted'
    ? isIntroduced
    : hasEnglishTag(word.key, 'frequentSurname') && word.key !== 'may'
}

/** Can stand inside a name without being masked alone: an initial, a particle or a filler. */
function isConnector(word: Word): boolean {
  return (
    (word.key.length === 1 && word.casing === 'upper' && word.key !== 'i') ||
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
  if (word.gap === '. ') return previousWord.key.length === 1
  // `Name: SMITH, John` and `Sarah, um, Jones`, but not `Dr Patel, Cardiology`.
  const isOrdinaryWord = ['word', 'homograph'].includes(getWordKind(word.key))
  return (
    isIntroduced &&
    word.gap === ', ' &&
    (!isOrdinaryWord || previousWord.casing === 'upper')
  )
}

/** Returns the indexes of the name parts that follow `words[firstIndex]`. */
function findLaterIndexes(
  words: Word[],
  firstIndex: number,
  isIntroduced: boolean
): number[] {
  const indexes: number[] = []
  for (let offset = 1; offset < MAX_NAME_WORD_COUNT; offset++) {
    const index = firstIndex + offset
    const word = words[index]
    const previousWord = words[index - 1]
    if (!word || !previousWord) break
    if (!isJoined(word, previousWord, isIntroduced)) break
    // The next field of a form: `Name: Jo Bloggs Ward: 4`.
    if (
      words[index + 1]?.gap.startsWith(':') &&
      getWordKind(word.key) !== 'surname'
    )
      break
    if (isConnector(word)) continue
    if (!continuesName(word, isIntroduced)) break
    indexes.push(index)
  }
  return indexes
}

/** Returns the range of `words[index]` with the particles before it. */
function getPartRange(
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

/** Returns the indexes of the parts of a name that starts at `index`, if one does. */
function findNameIndexes(words: Word[], index: number, line: Line): number[] {
  const word = words[index]
  if (!word) return []
  const kind = getWordKind(word.key)
  if (kind === 'number' || kind === 'excluded') return []
  if (kind === 'word' && word.casing !== 'title' && word.casing !== 'upper')
    return []

  const cue = findNameCue(words, index)
  const isIntroduced =
    cue === 'label' || cue === 'title' || isNameAnswer(word, cue, line)
  const laterIndexes = findLaterIndexes(words, index, isIntroduced)
  const laterWords = laterIndexes.flatMap(
    (laterIndex) => words[laterIndex] ?? []
  )
  const nextWord = words[(laterIndexes.at(-1) ?? index) + 1]
  return isName({ word, kind, cue, laterWords, nextWord }, line)
    ? [index, ...laterIndexes]
    : []
}

/** Each part of a full name is a range of its own, so that it is masked when said alone. */
function findNames(line: Line): TextRange[] {
  const words = splitWords(line.text)
  const ranges: TextRange[] = []
  let nextIndex = 0
  for (let index = 0; index < words.length; index++) {
    if (index < nextIndex) continue
    for (const partIndex of findNameIndexes(words, index, line)) {
      ranges.push(getPartRange(words, partIndex, nextIndex))
      nextIndex = partIndex + 1
    }
  }
  return ranges
}

export const englishNameDetector: Detector = {
  type: 'name',
  findRanges: findNames,
}
