import { hasEnglishTag } from '../../wordLists/englishWords'
import type { TextRange } from '../../matching/tokenize'
import {
  findMatches,
  getTextBefore,
  isInAnswer,
  type Detector,
  type Line,
  type Match,
} from '../detector'
import { getWordKind } from './wordKinds'

const LETTER = "(?:double )?[a-z](?: (?:for|as in) [a-z]{2,12})?(?![\\w'])" // S, double L, B for bravo
const SPELLING_PATTERN = new RegExp(
  `(?<![\\w'])${LETTER}(?:[ ,.-]{1,3}${LETTER}){2,29}`,
  'gi'
)
const SPELLING_PREFIX_PATTERN = /\b(?:spel(?:l|led|t|ling)|name)\b[^.?]{0,30}$/i
const MIN_UNCUED_LETTER_COUNT = 4

function joinLetters(spelling: string): string {
  return spelling
    .toLowerCase()
    .replace(/ (?:for|as in) [a-z]+/g, '')
    .replace(/double ([a-z])/g, '$1$1')
    .replace(/[^a-z]/g, '')
}

/** Returns the spelling and, if it was said just before, the word that it spells. */
function findNameRanges(
  spelling: Match,
  line: Line,
  minOffset: number
): TextRange[] {
  const key = joinLetters(spelling.text)
  const kind = getWordKind(key)
  if (kind === 'excluded' || /^(.)\1+$/.test(key)) return []

  const textBefore = getTextBefore(line, spelling)
  const wordOffset = textBefore.toLowerCase().search(new RegExp(`\\b${key}\\b`))
  const wordStart = spelling.start - textBefore.length + wordOffset
  if (wordOffset >= 0 && wordStart >= minOffset && kind !== 'word') {
    return [{ start: wordStart, end: wordStart + key.length }, spelling]
  }

  const isIntroduced =
    SPELLING_PREFIX_PATTERN.test(textBefore) ||
    isInAnswer(line, 'name', spelling.start) ||
    line.continuedTypes.includes('name')
  // `Katherine with a k, k a t h e r i n e` runs into the letters before it.
  const repeatsWord = textBefore
    .toLowerCase()
    .split(/\W+/)
    .some(
      (word) =>
        word.length >= MIN_UNCUED_LETTER_COUNT &&
        key.endsWith(word) &&
        getWordKind(word) === 'givenName'
    )
  const isListedName =
    hasEnglishTag(key, 'givenName') || hasEnglishTag(key, 'surname')
  return isIntroduced ||
    repeatsWord ||
    (isListedName && key.length >= MIN_UNCUED_LETTER_COUNT)
    ? [spelling]
    : []
}

export const spelledNameDetector: Detector = {
  type: 'name',
  findRanges: (line) =>
    findMatches(line.text, SPELLING_PATTERN).flatMap(
      (spelling, index, spellings) =>
        findNameRanges(spelling, line, spellings[index - 1]?.end ?? 0)
    ),
}
