import type { TextRange } from '../../matching/tokenize'
import { findMatches, type Detector, type Line } from '../detector'
import { findKanaCandidates } from './kanaCandidates'
import { findKanjiCandidates } from './kanjiCandidates'
import { MAX_CONTEXT_SCORE, scoreNameContext } from './nameContext'
import { MIN_NAME_SCORE, type NameCandidate } from './nameForm'

/** Between overlapping names, the longer one leaks less. */
const SCORE_PER_CHARACTER = 0.5
const FOREIGN_PART_PATTERN = /[^・=]+/g

function getRank({ score, start, end }: NameCandidate): number {
  return score + (end - start) * SCORE_PER_CHARACTER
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
  const names = [...findKanjiCandidates(text), ...findKanaCandidates(text)]
    .filter(({ score }) => score + MAX_CONTEXT_SCORE >= MIN_NAME_SCORE)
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
