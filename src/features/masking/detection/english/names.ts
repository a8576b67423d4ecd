import type { TextRange } from '../../matching/tokenize'
import {
  getTextAfter,
  getTextBefore,
  isInAnswer,
  type Detector,
  type Line,
} from '../detector'
import { isBackchannel, isWholeLine } from '../fillers'
import { findNameCue, type NameCue } from './nameCues'
import {
  findLaterPartIndexes,
  getPartRange,
  isFieldLabel,
  isLeadingParticle,
} from './nameParts'
import { isName } from './nameRules'
import { getWordKind, type WordKind } from './wordKinds'
import { splitWords, type Word } from './words'

/** Punctuation or an identifier that is already blanked. */
const CLAUSE_START_GAP_PATTERN = /[.?,^] ?$/

function isNameAnswer(word: Word, cue: NameCue | null, line: Line): boolean {
  if (line.continuedTypes.includes('name')) return isWholeLine(line, word)
  return (
    isInAnswer(line, 'name', word.start) &&
    (cue === 'mention' ||
      cue === 'person' ||
      cue === 'relative' ||
      CLAUSE_START_GAP_PATTERN.test(word.gap) ||
      isBackchannel(getTextBefore(line, word)))
  )
}

function followsThisIs(words: Word[], index: number): boolean {
  return words[index - 2]?.key === 'this' && words[index - 1]?.key === 'is'
}

function canStartName(word: Word, kind: WordKind): boolean {
  if (kind === 'number' || kind === 'excluded') return false
  return kind !== 'word' || word.casing === 'title' || word.casing === 'upper'
}

/** Returns the indexes of the parts of the name that starts at `index`, if one does. */
function findPartIndexes(words: Word[], index: number, line: Line): number[] {
  const word = words[index]
  if (!word) return []
  const kind = getWordKind(word.key)
  if (!canStartName(word, kind)) return []
  if (isFieldLabel(word, words[index + 1])) return []
  if (isLeadingParticle(word, words[index + 1])) return []

  const cue = findNameCue(words, index)
  const isAnswer = isNameAnswer(word, cue, line)
  const isPresented =
    kind === 'givenName' && (cue === 'person' || followsThisIs(words, index))
  const isIntroduced =
    cue === 'label' || cue === 'title' || isAnswer || isPresented
  const laterIndexes = findLaterPartIndexes(words, index, isIntroduced)
  const laterWords = laterIndexes.flatMap((partIndex) => words[partIndex] ?? [])
  const candidate = {
    word,
    kind,
    cue,
    isAnswer,
    laterWords,
    nextWord: words[(laterIndexes.at(-1) ?? index) + 1],
    textAfter: getTextAfter(line, laterWords.at(-1) ?? word),
  }
  return isName(candidate, line) ? [index, ...laterIndexes] : []
}

/** Each part of a full name is a range of its own, so that it is masked when said alone. */
function findNames(line: Line): TextRange[] {
  const words = splitWords(line.text)
  const ranges: TextRange[] = []
  let nextIndex = 0
  for (let index = 0; index < words.length; index++) {
    if (index < nextIndex) continue
    for (const partIndex of findPartIndexes(words, index, line)) {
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
