import buckets from './english.json'
import { createWordList } from './wordList'

export const ENGLISH_TAGS = {
  commonWord: 'c',
  rareWord: 'r',
  givenName: 'g',
  frequentGivenName: 'G',
  surname: 's',
  frequentSurname: 'S',
} as const

const getTags = createWordList(buckets)

/** `word` must be in lower case. */
export function hasEnglishTag(
  word: string,
  tag: keyof typeof ENGLISH_TAGS
): boolean {
  return getTags(word).includes(ENGLISH_TAGS[tag])
}
