import type { TextRange } from '../../matching/tokenize'
import { HIRAGANA, KANJI, KATAKANA } from '../../patternParts'
import { hasJapaneseTag } from '../../wordLists/japaneseWords'
import { findMatches, type Detector, type Line, type Match } from '../detector'
import { getKatakanaNameForm, getReadingForm } from './kanaNameForms'
import {
  getKanjiNameForm,
  scoreNamePart,
  type NameForm,
} from './kanjiNameForms'
import { scoreNameContext, startsWithTitle } from './nameContext'

/** The form and the context of a name must add up to this. */
const MIN_NAME_SCORE = 3
const MAX_KANJI_NAME_LENGTH = 6
const MAX_KANA_NAME_LENGTH = 10
const COMPOUND_PENALTY = 1.25

interface Candidate extends TextRange, NameForm {}

const KANJI_RUN_PATTERN = new RegExp(
  `[${KANJI}](?:[${KANJI}]|[ヶノ](?=[${KANJI}]))*`,
  'g'
)
const KATAKANA_RUN_PATTERN = new RegExp(
  `[ァ-ヺ][${KATAKANA}]{0,20}(?:[・=][${KATAKANA}]{1,20}){0,4}`,
  'g'
)
const HIRAGANA_RUN_PATTERN = new RegExp(`[${HIRAGANA}]+`, 'g')
const KANA_PREFIX_PATTERN = new RegExp(
  `^ ?(?:[${KATAKANA}]{2,6}|[${HIRAGANA}]{2,5})`
)
const SPACED_NAME_PATTERN = new RegExp(`^ ([${KANJI}]{1,4})`)
const ROLE_ENDING_PATTERN = /[長者家手官師員士医年日月私僕父母妻夫故]$/
const PARTICLE_ENDING_PATTERN =
  /(?:[のはがとにをもで]|です|ます|はい|から|って|じゃあ?)$/
const KANA_NAME_END_PATTERN =
  /^(?:$|[^ぁ-ゖ]|さん|さま|ちゃん|くん|で[す、]|と[申言い書読]|[がはもをにとの])/

function getBoundaryPenalty(
  run: Match,
  start: number,
  end: number,
  text: string
): number {
  let penalty = 0
  if (start > run.start) {
    const prefix = text.slice(Math.max(run.start, start - 2), start)
    if (ROLE_ENDING_PATTERN.test(prefix)) penalty += 0.5
    else if (prefix.length === 2 && hasJapaneseTag(prefix, 'word'))
      penalty += COMPOUND_PENALTY
    else return Infinity
  }
  const suffix = text.slice(end, end + 8)
  if (end < run.end && !startsWithTitle(suffix)) {
    if (
      end + 1 === run.end
        ? /^[家派他等宛]/.test(suffix)
        : hasJapaneseTag(suffix.slice(0, 2), 'word')
    )
      penalty += COMPOUND_PENALTY
    else return Infinity
  }
  return penalty
}

/** A surname followed by a given name in kana or after a space: 木村トメ, 山口 陽子. */
function findSplitNames(start: number, end: number, text: string): Candidate[] {
  const surnameScore = scoreNamePart(text.slice(start, end), 'surname')
  if (surnameScore < 0.5) return []
  const textAfter = text.slice(end, end + 8)
  const kanjiText = SPACED_NAME_PATTERN.exec(textAfter)?.[0]
  const givenText = kanjiText ?? KANA_PREFIX_PATTERN.exec(textAfter)?.[0] ?? ''
  const candidates: Candidate[] = []
  for (let length = 2; length <= givenText.length; length++) {
    const givenName = givenText.slice(0, length).trim()
    const rest = text.slice(end + length, end + length + 8)
    if (
      !startsWithTitle(rest) &&
      !(kanjiText
        ? length === givenText.length
        : KANA_NAME_END_PATTERN.test(rest) && !/^[ァ-ー]/.test(rest))
    )
      continue
    const isHiragana = /^[ぁ-ゖ]/.test(givenName)
    if (
      isHiragana &&
      (startsWithTitle(textAfter) ||
        (/^(?:[がはもをにとのでへや]|から|より)/.test(givenName) &&
          !startsWithTitle(rest)))
    )
      continue
    const givenScore = kanjiText
      ? scoreNamePart(givenName, 'givenName')
      : isHiragana
        ? getReadingForm(givenName).score
        : Math.min(getKatakanaNameForm(givenName).score, 1)
    candidates.push({
      start,
      end: end + length,
      score: surnameScore + givenScore,
      surnameLength: end - start,
    })
  }
  return candidates
}

function findKanjiCandidates(text: string): Candidate[] {
  const candidates: Candidate[] = []
  for (const run of findMatches(text, KANJI_RUN_PATTERN)) {
    for (let start = run.start; start < run.end; start++) {
      const maxEnd = Math.min(run.end, start + MAX_KANJI_NAME_LENGTH)
      for (let end = start + 1; end <= maxEnd; end++) {
        const penalty = getBoundaryPenalty(run, start, end, text)
        if (penalty === Infinity) continue
        const form = getKanjiNameForm(text.slice(start, end))
        candidates.push({ ...form, start, end, score: form.score - penalty })
        if (end === run.end && penalty < 1)
          candidates.push(...findSplitNames(start, end, text))
      }
    }
  }
  return candidates
}

function findHiraganaCandidates(text: string): Candidate[] {
  const candidates: Candidate[] = []
  for (const run of findMatches(text, HIRAGANA_RUN_PATTERN)) {
    for (let start = run.start; start < run.end; start++) {
      const isAfterKanji = /[一-鿿]/.test(text.charAt(start - 1))
      if (
        start > run.start
          ? !PARTICLE_ENDING_PATTERN.test(
              text.slice(Math.max(run.start, start - 3), start)
            )
          : isAfterKanji
      )
        continue
      const maxEnd = Math.min(run.end, start + MAX_KANA_NAME_LENGTH)
      for (let end = start + 2; end <= maxEnd; end++) {
        if (!KANA_NAME_END_PATTERN.test(text.slice(end, end + 3))) continue
        candidates.push({
          ...getReadingForm(text.slice(start, end)),
          start,
          end,
        })
      }
    }
  }
  return candidates
}

function findKatakanaCandidates(text: string): Candidate[] {
  return findMatches(text, KATAKANA_RUN_PATTERN).map(
    ({ start, end, text: name }) => ({
      ...getKatakanaNameForm(name),
      start,
      end,
    })
  )
}

function splitName(
  { start, end, surnameLength }: Candidate,
  text: string
): TextRange[] {
  if (surnameLength === undefined) {
    return findMatches(text.slice(start, end), /[^・=]+/g).map((part) => ({
      start: start + part.start,
      end: start + part.end,
    }))
  }
  const surnameEnd = start + surnameLength
  return [
    { start, end: surnameEnd },
    { start: surnameEnd + (text[surnameEnd] === ' ' ? 1 : 0), end },
  ]
}

function findNames(line: Line): TextRange[] {
  const { text } = line
  const names = [
    ...findKanjiCandidates(text),
    ...findKatakanaCandidates(text),
    ...findHiraganaCandidates(text),
  ]
    .filter((candidate) => candidate.score >= -1)
    .map((candidate) => ({
      ...candidate,
      score: candidate.score + scoreNameContext(line, candidate),
    }))
    .filter((candidate) => candidate.score >= MIN_NAME_SCORE)
    .sort(
      (left, right) =>
        right.score +
        (right.end - right.start) / 2 -
        left.score -
        (left.end - left.start) / 2
    )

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
