import { HIRAGANA, KANJI, KATAKANA } from '../../patternParts'
import {
  getJapaneseTags,
  hasJapaneseTag,
  JAPANESE_TAGS,
} from '../../wordLists/japaneseWords'
import { findMatches, type Match } from '../detector'
import { endsKanaName } from './kanaCandidates'
import { getReadingForm } from './kanaNameForms'
import { getKanjiNameForm, scoreNamePart } from './kanjiNameForms'
import { startsWithTitle } from './nameContext'
import { FORM_SCORES, type NameCandidate } from './nameForm'
import { COMMON_ADDRESSEES } from './vocabulary'

const MAX_NAME_LENGTH = 6
const LOOKAHEAD_LENGTH = 8
/** A name inside a longer run of kanji is more likely a part of a compound. */
const COMPOUND_PENALTY = 1.25
const ROLE_PREFIX_PENALTY = 0.5

const RUN_PATTERN = new RegExp(
  `[${KANJI}](?:[${KANJI}]|[ヶノ](?=[${KANJI}]))*`,
  'g'
)
/** The end of an occupation, a date or a pronoun: 歌手, 同年, 私. */
const ROLE_ENDING_PATTERN = /[長者家手官師員士医年日月私僕父母妻夫故]$/
/** Can follow a name at the end of a run: 山田家, 山田宛. */
const GROUP_SUFFIX_PATTERN = /^[家派他等宛宅方]$/

/** Makes the last kanji the stem of a verb: 一戸建て. */
const VERB_ENDING_PATTERN = /^[きけげしてびみめりるれ]/
/** The ending of a verb or an adjective, unless it starts a given name: 林みきさん. */
const INFLECTION_PATTERN =
  /^(?:[いうきけげしすてびみむめりるれわんべえ]|っ[たと])(?!.{0,4}(?:さ[んま]|ちゃん|くん|様))/

const KANJI_GIVEN_NAME_PATTERN = new RegExp(`^ [${KANJI}]{1,4}`)
/** トメ, ひな, えつ子 */
const KANA_GIVEN_NAME_PATTERN = new RegExp(
  `^ ?(?:[${KATAKANA}]{2,6}|[${HIRAGANA}]{2,5})[子江代美]?`
)
const PARTICLE_PATTERN = /^(?:[がはもをにとのでへや]|から|より)/
const MIXED_GIVEN_NAME_PATTERN = /^[ぁ-ヺ]{2,3}[子江代美]$/

/** Infinity means that no name can start at this offset of the run. */
function getStartPenalty(run: Match, offset: number, text: string): number {
  // After a digit, the run starts with a counter.
  if (offset === 0)
    return /\d/.test(text.charAt(run.start - 1)) ? COMPOUND_PENALTY : 0
  const prefix = run.text.slice(Math.max(0, offset - 2), offset)
  if (ROLE_ENDING_PATTERN.test(prefix)) return ROLE_PREFIX_PENALTY
  return prefix.length === 2 && hasJapaneseTag(prefix, 'word')
    ? COMPOUND_PENALTY
    : Infinity
}

function getEndPenalty(run: Match, offset: number, text: string): number {
  const end = run.start + offset
  if (end === run.end) return 0
  if (startsWithTitle(text.slice(end, end + LOOKAHEAD_LENGTH))) return 0
  const suffix = run.text.slice(offset, offset + 2)
  if (GROUP_SUFFIX_PATTERN.test(suffix)) return 0
  return suffix.length === 2 && hasJapaneseTag(suffix, 'word')
    ? COMPOUND_PENALTY
    : Infinity
}

function scoreKanaGivenName(givenName: string, textAfter: string): number {
  if (!endsKanaName(textAfter) || startsWithTitle(givenName)) {
    return FORM_SCORES.impossible
  }
  if (PARTICLE_PATTERN.test(givenName) && !startsWithTitle(textAfter)) {
    return FORM_SCORES.impossible
  }
  return MIXED_GIVEN_NAME_PATTERN.test(givenName)
    ? FORM_SCORES.ambiguous
    : getReadingForm(givenName).score
}

/** Extends a surname over a given name in kana or after a space: 木村トメ, 山口 陽子. */
function findSplitNames(
  start: number,
  end: number,
  text: string
): NameCandidate[] {
  const surname = text.slice(start, end)
  // 孫のりこ is `my grandchild Riko`.
  if (COMMON_ADDRESSEES.has(surname)) return []
  const surnameScore = scoreNamePart(surname, 'surname')
  if (surnameScore < FORM_SCORES.unlikely) return []
  const textAfter = text.slice(end, end + LOOKAHEAD_LENGTH)
  const kanjiText = KANJI_GIVEN_NAME_PATTERN.exec(textAfter)?.[0]
  const givenText =
    kanjiText ?? KANA_GIVEN_NAME_PATTERN.exec(textAfter)?.[0] ?? ''

  const candidates: NameCandidate[] = []
  for (let length = 2; length <= givenText.length; length++) {
    const givenName = givenText.slice(0, length).trim()
    const rest = text.slice(end + length, end + length + LOOKAHEAD_LENGTH)
    if (kanjiText && length < kanjiText.length && !startsWithTitle(rest))
      continue
    // 生まれ: after one kanji, hiragana is far more often a verb's ending.
    if (!kanjiText && end - start === 1 && !startsWithTitle(rest)) continue
    const givenScore = kanjiText
      ? scoreNamePart(givenName, 'givenName')
      : scoreKanaGivenName(givenName, rest)
    candidates.push({
      start,
      end: end + length,
      score: surnameScore + givenScore,
      surnameLength: end - start,
    })
  }
  return candidates
}

function findCandidatesAt(
  run: Match,
  offset: number,
  text: string
): NameCandidate[] {
  const startPenalty = getStartPenalty(run, offset, text)
  if (startPenalty === Infinity) return []

  const start = run.start + offset
  const candidates: NameCandidate[] = []
  const maxEnd = Math.min(run.end, start + MAX_NAME_LENGTH)
  for (let end = start + 1; end <= maxEnd; end++) {
    const penalty = startPenalty + getEndPenalty(run, end - run.start, text)
    if (penalty === Infinity) continue
    const { score, surnameLength } = getKanjiNameForm(text.slice(start, end))
    const endsInVerbStem =
      surnameLength === end - start - 1 &&
      VERB_ENDING_PATTERN.test(text.charAt(end))
    if (endsInVerbStem) continue
    candidates.push({ start, end, score: score - penalty, surnameLength })
    if (end === run.end && penalty < COMPOUND_PENALTY) {
      candidates.push(...findSplitNames(start, end, text))
    }
  }
  return candidates
}

/** Most runs are one dictionary word, which holds no name: 血圧, 飲み. */
function isOrdinaryWord(run: Match, text: string): boolean {
  return run.text.length === 1
    ? INFLECTION_PATTERN.test(text.slice(run.end, run.end + LOOKAHEAD_LENGTH))
    : run.text.length === 2 && getJapaneseTags(run.text) === JAPANESE_TAGS.word
}

/** Returns each stretch of kanji that starts and ends at a plausible word boundary. */
export function findKanjiCandidates(text: string): NameCandidate[] {
  return findMatches(text, RUN_PATTERN)
    .filter((run) => !isOrdinaryWord(run, text))
    .flatMap((run) =>
      run.text
        .split('')
        .flatMap((_, offset) => findCandidatesAt(run, offset, text))
    )
}
