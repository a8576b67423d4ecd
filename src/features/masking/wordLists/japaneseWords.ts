import wordList from './japanese.json'
import { createWordList } from './wordList'

export const JAPANESE_TAGS = {
  word: 'w',
  /** A place, an organisation or a product. */
  properNoun: 'p',
  surname: 's',
  givenName: 'g',
  /** A foreign name or a well-known person's full name. */
  otherName: 'o',
  /** More often a person's name than anything else. */
  likelyName: 'n',
  /** Readings are listed in hiragana. */
  surnameReading: 'S',
  givenNameReading: 'G',
  /** A kanji that is typical of names, for guessing unlisted ones. */
  surnameCharacter: 'a',
  givenNameCharacter: 'b',
} as const

type JapaneseTag = keyof typeof JAPANESE_TAGS

const KATAKANA_PATTERN = /[ァ-ヶ]/g
const KATAKANA_OFFSET = 0x60

export const getJapaneseTags = createWordList(wordList.buckets)

export function hasJapaneseTag(word: string, tag: JapaneseTag): boolean {
  return getJapaneseTags(word).includes(JAPANESE_TAGS[tag])
}

export function toHiragana(text: string): string {
  return text.replace(KATAKANA_PATTERN, (character) =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET)
  )
}
