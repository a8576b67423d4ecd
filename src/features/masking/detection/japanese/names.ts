import type { TextRange } from '../../matching/tokenize'
import { findMatches, type Detector, type Line } from '../detector'
import {
  findKatakanaCandidates,
  findNicknameCandidates,
  findReadingCandidates,
} from './kanaCandidates'
import { findKanjiCandidates } from './kanjiCandidates'
import { getMaxContextScore, hasNameCue, scoreNameContext } from './nameContext'
import { MIN_NAME_SCORE, type NameCandidate } from './nameForm'

/** Between overlapping names, the longer one leaks less. */
const SCORE_PER_CHARACTER = 0.5
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/
const FOREIGN_PART_PATTERN = /[^・=]+/g

function getRank({ score, start, end }: NameCandidate): number {
  return score + (end - start) * SCORE_PER_CHARACTER
}

/** A rare kanji such as 𠮷 is two code units, and the candidates count in units. */
function splitsCharacter(
  { start, end, surnameLength = 0 }: NameCandidate,
  text: string
): boolean {
  return [start, start + surnameLength, end].some((offset) =>
    LOW_SURROGATE_PATTERN.test(text.charAt(offset))
  )
}

/** Each part of a full name is a range of its own, so that it is masked when said alone. */
function splitName(name: NameCandidate, text: string): TextRange[] {
  const { start, end, surnameLength } = name
  if (surnameLength === undefined) {
    return findMatches(text.slice(start, end), FOREIGN_PART_PATTERN).map(
      (part) => ({ start: start + part.start, end: start + part.end })
    )
  }
  const surnameEnd = start + surnameLength
  return [
    { start, end: surnameEnd },
    { start: text[surnameEnd] === ' ' ? surnameEnd + 1 : surnameEnd, end },
  ]
}

function findNames(line: Line): TextRange[] {
  const { text } = line
  const hasCue = hasNameCue(line)
  const minFormScore = MIN_NAME_SCORE - getMaxContextScore(hasCue)
  const names = [
    ...findKanjiCandidates(text),
    ...findKatakanaCandidates(text),
    ...findNicknameCandidates(text),
    ...(hasCue ? findReadingCandidates(text) : []),
  ]
    .filter(
      (name) => name.score >= minFormScore && !splitsCharacter(name, text)
    )
    .map((name) => ({
      ...name,
      score: name.score + scoreNameContext(line, name),
    }))
    .filter(({ score }) => score >= MIN_NAME_SCORE)
    .sort((left, right) => getRank(right) - getRank(left))

  const isTaken = new Uint8Array(text.length)
  const ranges: TextRange[] = []
  for (const name of names) {
    if (isTaken.subarray(name.start, name.end).includes(1)) continue
    isTaken.fill(1, name.start, name.end)
    ranges.push(...splitName(name, text))
  }
  return ranges.sort((left, right) => left.start - right.start)
}

export const japaneseNameDetector: Detector = {
  type: 'name',
  findRanges: findNames,
}
