import wordList from './english.json'
import { createWordList } from './wordList'

export const ENGLISH_TAGS = {
  commonWord: 'c',
  rareWord: 'r',
  givenName: 'g',
  frequentGivenName: 'G',
  surname: 's',
  frequentSurname: 'S',
} as const

export const getEnglishTags = createWordList(wordList.buckets)

/** `word` must be in lower case. */
export function hasEnglishTag(
  word: string,
  tag: keyof typeof ENGLISH_TAGS
): boolean {
  return getEnglishTags(word).includes(ENGLISH_TAGS[tag])
}
