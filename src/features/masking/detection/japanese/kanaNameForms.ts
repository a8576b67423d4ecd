import { hasJapaneseTag, toHiragana } from '../../wordLists/japaneseWords'
import { FORM_SCORES, type NameForm } from './nameForm'
import { EPONYMS, NON_NAME_READINGS } from './vocabulary'

const MIN_PART_LENGTH = 2
const MIN_LIKELY_KATAKANA_LENGTH = 3
/** Enough with a title such as 教授, but not after 母の, where it is as often a drug. */
const UNLISTED_KATAKANA_SCORE = 0.75
/** Enough in an answer or with an honorific. Many short phrases split into two readings. */
const WEAK_READING_SCORE = 0.75
const LONG_READING_SCORE = 1.25
const MIN_LONG_READING_LENGTH = 6
const MIN_DISTINCT_NAME_LENGTH = 3

function findSurnameLength(reading: string): number | undefined {
  const maxLength = reading.length - MIN_PART_LENGTH
  for (let length = maxLength; length >= MIN_PART_LENGTH; length--) {
    const surname = reading.slice(0, length)
    const givenName = reading.slice(length)
    if (
      hasJapaneseTag(surname, 'surnameReading') &&
      hasJapaneseTag(givenName, 'givenNameReading') &&
      !NON_NAME_READINGS.has(surname) &&
      !NON_NAME_READINGS.has(givenName)
    ) {
      return length
    }
  }
  return undefined
}

/** Scores a Japanese name that is written by its reading: たかはしゆうた, サトウ. */
export function getReadingForm(text: string): NameForm {
  const reading = toHiragana(text)
  if (text.length < MIN_PART_LENGTH || NON_NAME_READINGS.has(reading)) {
    return { score: FORM_SCORES.impossible }
  }
  const isWord = hasJapaneseTag(text, 'word')
  // さくら is a word, and a name that is usually written in kana.
  const isKanaName =
    text.length >= MIN_DISTINCT_NAME_LENGTH && hasJapaneseTag(text, 'givenName')
  if (isKanaName) return { score: FORM_SCORES.ambiguous }
  if (
    hasJapaneseTag(reading, 'givenNameReading') ||
    hasJapaneseTag(reading, 'surnameReading')
  ) {
    return { score: isWord ? FORM_SCORES.unlikely : FORM_SCORES.ambiguous }
  }
  const surnameLength = isWord ? undefined : findSurnameLength(reading)
  if (!surnameLength) return { score: FORM_SCORES.impossible }
  const isLong = text.length >= MIN_LONG_READING_LENGTH
  return {
    score: isLong ? LONG_READING_SCORE : WEAK_READING_SCORE,
    surnameLength,
  }
}

function scoreForeignPart(text: string): number {
  if (EPONYMS.has(text)) return FORM_SCORES.unknown
  const isWord = hasJapaneseTag(text, 'word')
  const isListed =
    hasJapaneseTag(text, 'surname') ||
    hasJapaneseTag(text, 'givenName') ||
    hasJapaneseTag(text, 'otherName')
  if (!isListed)
    return isWord ? FORM_SCORES.impossible : UNLISTED_KATAKANA_SCORE
  if (isWord) return FORM_SCORES.unlikely
  if (text.length < MIN_LIKELY_KATAKANA_LENGTH) return FORM_SCORES.typical
  return hasJapaneseTag(text, 'likelyName')
    ? FORM_SCORES.likely
    : FORM_SCORES.listed
}

/** Scores a reading, or a foreign name whose parts a middle dot joins: グエン・ティ・ホア. */
export function getKatakanaNameForm(text: string): NameForm {
  const partScores = text.split(/[・=]/).map(scoreForeignPart)
  const bestScore = Math.max(...partScores)
  // One listed part makes a name of the rest. A list of drugs has none.
  if (partScores.length > 1) return { score: bestScore + FORM_SCORES.typical }
  const readingForm = getReadingForm(text)
  return readingForm.score > bestScore ? readingForm : { score: bestScore }
}
