import { anyOf, HIRAGANA, KATAKANA } from '../../patternParts'
import { findMatches, type Match } from '../detector'
import { getKatakanaNameForm, getReadingForm } from './kanaNameForms'
import { FORM_SCORES, type NameCandidate } from './nameForm'

const MIN_NAME_LENGTH = 2
const MAX_NAME_LENGTH = 10
const LOOKAROUND_LENGTH = 4

const KATAKANA_RUN_PATTERN = new RegExp(
  `[ァ-ヺ][${KATAKANA}]{0,20}(?:[・=][${KATAKANA}]{1,20}){0,4}`,
  'g'
)
/** ヤマダ タロウ */
const SPACED_READING_PATTERN =
  /[ァ-ヺぁ-ゖ]{2,6} [ァ-ヺぁ-ゖ]{2,6}?(?=です|さん|[^ァ-ーぁ-ゖ]|$)/g
/** よっちゃん, みーくん, but not ばーちゃん (grandmother). The stem alone is too short to mask. */
const NICKNAME_PATTERN =
  /(?![おぼ]っ|[ばじかとにね]ー)[あ-ぢつ-もやゆよ-ろわ][っー](?:ちゃん|くん)/g
const HIRAGANA_RUN_PATTERN = new RegExp(`[${HIRAGANA}]+`, 'g')

/** Hiragana straight after a kanji or a katakana word is an ending or a particle. */
const NAME_START_PATTERN = new RegExp(
  anyOf(
    '^$|[^一-鿿ぁ-ゖァ-ー]$',
    '(?:[のはがとにをも]|です|ます|はい|から|って|書いて|じゃあ?|あのー|ですね)$'
  )
)
const NAME_END_PATTERN =
  /^(?:$|[^ぁ-ゖァ-ー]|さん|さま|ちゃん|くん|で[す、]|って|[がはもをにとの])/

export function endsKanaName(textAfter: string): boolean {
  return NAME_END_PATTERN.test(textAfter)
}

function findCandidatesAt(
  run: Match,
  start: number,
  text: string
): NameCandidate[] {
  const textBefore = text.slice(Math.max(0, start - LOOKAROUND_LENGTH), start)
  if (!NAME_START_PATTERN.test(textBefore)) return []

  const candidates: NameCandidate[] = []
  const maxEnd = Math.min(run.end, start + MAX_NAME_LENGTH)
  for (let end = start + MIN_NAME_LENGTH; end <= maxEnd; end++) {
    if (!endsKanaName(text.slice(end, end + LOOKAROUND_LENGTH))) continue
    const { score, surnameLength } = getReadingForm(text.slice(start, end))
    candidates.push({ start, end, score, surnameLength })
  }
  return candidates
}

function toSpacedCandidate({ text, start, end }: Match): NameCandidate {
  const [surname = '', givenName = ''] = text.split(' ')
  const score = getReadingForm(surname).score + getReadingForm(givenName).score
  return { start, end, score, surnameLength: surname.length }
}

export function findKatakanaCandidates(text: string): NameCandidate[] {
  return findMatches(text, KATAKANA_RUN_PATTERN).map((run) => ({
    ...getKatakanaNameForm(run.text),
    start: run.start,
    end: run.end,
  }))
}

export function findNicknameCandidates(text: string): NameCandidate[] {
  return findMatches(text, NICKNAME_PATTERN).map(({ start, end }) => ({
    start,
    end,
    score: FORM_SCORES.likely,
  }))
}

/** Returns the stretches of kana that spell a name. None is a name without a cue. */
export function findReadingCandidates(text: string): NameCandidate[] {
  return [
    ...findMatches(text, SPACED_READING_PATTERN).map(toSpacedCandidate),
    ...findMatches(text, HIRAGANA_RUN_PATTERN).flatMap((run) =>
      run.text
        .split('')
        .flatMap((_, offset) => findCandidatesAt(run, run.start + offset, text))
    ),
  ]
}
