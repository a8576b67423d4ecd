import { KANJI_NUMERAL } from '../../numberParts'
import { anyOf, splitTerms } from '../../patternParts'
import {
  getJapaneseTags,
  hasJapaneseTag,
  JAPANESE_TAGS,
} from '../../wordLists/japaneseWords'
import { NON_PERSON_PATTERN } from './nameCues'
import { FORM_SCORES, type NameForm } from './nameForm'
import { NON_NAME_WORDS } from './vocabulary'

type NamePart = 'surname' | 'givenName'

const MAX_PART_LENGTH = 4
const MAX_UNLISTED_LENGTH = 3
/** By the length of a full name: two characters are more often an unlisted word. */
const LENGTH_BONUSES: Record<number, number> = { 2: -0.5, 3: 0.25 }
const LONG_NAME_BONUS = 0.75
const SPLIT_WORD_PENALTY = 1
const CHARACTER_TAGS = {
  surname: JAPANESE_TAGS.surnameCharacter,
  givenName: JAPANESE_TAGS.givenNameCharacter,
}
const UNSPLITTABLE_TAGS = [
  JAPANESE_TAGS.word,
  JAPANESE_TAGS.properNoun,
  JAPANESE_TAGS.surname,
]

const NUMERAL_PATTERN = new RegExp(`^${KANJI_NUMERAL}+$`)
/** Ends an occupation or a clinical term. */
const TERM_ENDING_PATTERN = /[士師者員医長屋炎癌瘤腫痛骨筋脈膜腺薬剤]$/
/** A counter, a suffix or an era, which would mask too much as a name of its own. */
const AFFIX_PATTERN =
  /^(?:[年月日家方門]$|[年月日]生$|.階$|明治|大正|昭和|平成|令和)/

/** Pairs of a traditional form, which family registers keep, and its modern form. */
const MODERN_FORMS = new Map(
  splitTerms(`澤沢 邊辺 邉辺 齋斎 齊斉 髙高 﨑崎 嶋島 濱浜 廣広 眞真 惠恵 櫻桜 瀧滝 德徳
    實実 藏蔵 國国 冨富 榮栄 壽寿 條条 與与 龍竜 𠮷吉`).map((pair) => [
    pair.slice(0, -1),
    pair.slice(-1),
  ])
)

const TRADITIONAL_FORM_PATTERN = new RegExp(anyOf(...MODERN_FORMS.keys()))

function modernizeKanji(text: string): string {
  return [...text]
    .map((character) => MODERN_FORMS.get(character) ?? character)
    .join('')
}

/** The share of characters that are typical of `part`. A kanji that is in no word counts half. */
function getTypicalShare(text: string, part: NamePart): number {
  let typicalCount = 0
  for (const character of text.split('')) {
    const tags = getJapaneseTags(character)
    if (tags.includes(CHARACTER_TAGS[part])) typicalCount += 1
    else if (!tags.includes(JAPANESE_TAGS.word)) typicalCount += 0.5
  }
  return typicalCount / text.length
}

function scoreListedPart(text: string, part: NamePart): number {
  const isLikely = hasJapaneseTag(text, 'likelyName')
  if (text.length === 1) {
    if (isLikely) return FORM_SCORES.typical
    return getTypicalShare(text, part) === 1
      ? FORM_SCORES.ambiguous
      : FORM_SCORES.unlikely
  }
  if (!hasJapaneseTag(text, 'word')) {
    return isLikely ? FORM_SCORES.likely : FORM_SCORES.listed
  }
  if (isLikely)
    return part === 'surname' ? FORM_SCORES.likely : FORM_SCORES.typical
  return part === 'surname' && getTypicalShare(text, part) === 1
    ? FORM_SCORES.ambiguous
    : FORM_SCORES.unlikely
}

function scoreUnlistedPart(text: string, part: NamePart): number {
  if (text.length > MAX_UNLISTED_LENGTH) return FORM_SCORES.impossible
  if (NON_PERSON_PATTERN.test(text.slice(-1))) return FORM_SCORES.impossible
  if (TERM_ENDING_PATTERN.test(text)) return FORM_SCORES.impossible
  const share = getTypicalShare(text, part)
  if (text.length === 1) {
    return share > 0 ? FORM_SCORES.unknown : FORM_SCORES.impossible
  }
  const holdsWord =
    hasJapaneseTag(text.slice(0, 2), 'word') ||
    hasJapaneseTag(text.slice(-2), 'word')
  if (holdsWord)
    return share === 1 ? FORM_SCORES.unknown : FORM_SCORES.impossible
  if (share === 1) return FORM_SCORES.typical
  return share >= 0.5 ? FORM_SCORES.unlikely : -FORM_SCORES.unlikely
}

export function scoreNamePart(text: string, part: NamePart): number {
  if (text.length > MAX_PART_LENGTH) return FORM_SCORES.impossible
  if (NON_NAME_WORDS.has(text) || NUMERAL_PATTERN.test(text))
    return FORM_SCORES.unknown
  if (AFFIX_PATTERN.test(text)) return FORM_SCORES.impossible
  if (hasJapaneseTag(text, part)) return scoreListedPart(text, part)
  return TRADITIONAL_FORM_PATTERN.test(text)
    ? scoreNamePart(modernizeKanji(text), part)
    : scoreUnlistedPart(text, part)
}

function isListedTerm(text: string): boolean {
  return hasJapaneseTag(text, 'word') || hasJapaneseTag(text, 'properNoun')
}

function scoreFullName(text: string, surnameLength: number): number {
  const surnameScore = scoreNamePart(text.slice(0, surnameLength), 'surname')
  if (surnameScore === FORM_SCORES.impossible) return surnameScore
  // 前総務 splits into names only by cutting through 総務.
  const boundaryText = text.slice(surnameLength - 1, surnameLength + 1)
  const splitsWord =
    surnameLength === 1
      ? isListedTerm(boundaryText)
      : hasJapaneseTag(boundaryText, 'word')
  return (
    surnameScore +
    scoreNamePart(text.slice(surnameLength), 'givenName') +
    (LENGTH_BONUSES[[...text].length] ?? LONG_NAME_BONUS) -
    (splitsWord ? SPLIT_WORD_PENALTY : 0)
  )
}

/** Returns the likeliest reading of `text`: a surname, a given name or both. */
export function getKanjiNameForm(text: string): NameForm {
  const tags = getJapaneseTags(text)
  if (tags === JAPANESE_TAGS.word && text.length > 1) {
    return { score: FORM_SCORES.impossible }
  }
  let bestForm: NameForm = {
    score: Math.max(
      scoreNamePart(text, 'surname'),
      scoreNamePart(text, 'givenName'),
      text.length > 2 && tags.includes(JAPANESE_TAGS.otherName)
        ? FORM_SCORES.likely
        : FORM_SCORES.impossible
    ),
  }
  if (UNSPLITTABLE_TAGS.some((tag) => tags.includes(tag))) return bestForm

  const maxLength = Math.min(text.length - 1, MAX_PART_LENGTH)
  for (let surnameLength = 1; surnameLength <= maxLength; surnameLength++) {
    const score = scoreFullName(text, surnameLength)
    if (score > bestForm.score) bestForm = { score, surnameLength }
  }
  return bestForm
}
