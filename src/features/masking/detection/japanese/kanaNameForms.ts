import { splitTerms } from '../../patternParts'
import { hasJapaneseTag, toHiragana } from '../../wordLists/japaneseWords'
import { NOT_A_NAME, type NameForm } from './kanjiNameForms'

const MIN_PART_LENGTH = 2
const MIN_UNCUED_KATAKANA_LENGTH = 3

/** Kinship terms and set phrases that end in an honorific or follow a cue. */
const NON_NAMES = new Set(
  splitTerms(`みな みんな たく あか おく かあ とう じい ばあ にい ねえ おじ おば
    おかあ おとう おじい おばあ おにい おねえ おこ むすこ むすめ まご だんな よめ
    おつかれ ごくろう おかげ おたがい はい ええ いえ いいえ そう うん えと あの まだ ない
    なし あり いい こと もの ほう とき ため まま それ これ どこ だれ なん なに わん ねこ
    せき たん ねつ かぜ けが うち いま また もう さま さん ちゃん くん です けあまね`)
)

function findReadingSplit(reading: string): number | undefined {
  for (
    let length = reading.length - MIN_PART_LENGTH;
    length >= MIN_PART_LENGTH;
    length--
  ) {
    if (
      hasJapaneseTag(reading.slice(0, length), 'surnameReading') &&
      hasJapaneseTag(reading.slice(length), 'givenNameReading')
    ) {
      return length
    }
  }
  return undefined
}

/** Scores a Japanese name that is written by its reading: たかはしゆうた, サトウ. */
export function getReadingForm(text: string): NameForm {
  const reading = toHiragana(text)
  if (text.length < MIN_PART_LENGTH || NON_NAMES.has(reading)) return NOT_A_NAME
  const isWord = hasJapaneseTag(text, 'word')
  if (
    hasJapaneseTag(reading, 'givenNameReading') ||
    hasJapaneseTag(reading, 'surnameReading')
  ) {
    return { score: isWord ? 0.5 : 1 }
  }
  const surnameLength = isWord ? undefined : findReadingSplit(reading)
  return surnameLength ? { score: 1.25, surnameLength } : NOT_A_NAME
}

function scoreKatakanaPart(text: string): number {
  if (NON_NAMES.has(toHiragana(text))) return -Infinity
  const isListed = (['surname', 'givenName', 'fullName'] as const).some((tag) =>
    hasJapaneseTag(text, tag)
  )
  const isWord = hasJapaneseTag(text, 'word')
  if (!isListed) return isWord ? -Infinity : 0
  const isLikely = hasJapaneseTag(text, 'likelyName') && !isWord
  return isLikely && text.length >= MIN_UNCUED_KATAKANA_LENGTH
    ? 3
    : isWord
      ? 0.5
      : 2
}

/** Scores a foreign name, whose parts are joined by a middle dot: グエン・ティ・ホア. */
export function getKatakanaNameForm(text: string): NameForm {
  const partScores = text.split(/[・=]/).map(scoreKatakanaPart)
  const [firstScore = -Infinity] = partScores
  if (partScores.length === 1) {
    const readingForm = getReadingForm(text)
    return readingForm.score > firstScore ? readingForm : { score: firstScore }
  }
  const score = partScores.reduce(
    (sum, partScore) => sum + Math.max(partScore, -1),
    1
  )
  return { score }
}
