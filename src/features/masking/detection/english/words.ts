import { findMatches, type Match } from '../detector'

export interface Word extends Match {
  /** In lower case. Like `text` and `end`, it leaves out a possessive `'s`. */
  key: string
  /** The text between the previous word and this one. */
  gap: string
  isPossessive: boolean
  /** `none` in a line that a recogniser wrote all in one case. */
  casing: 'none' | 'lower' | 'title' | 'upper'
}

const LETTERS = '[A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ]{1,40}'
const WORD_PATTERN = new RegExp(
  `(?:\\d{1,20}[A-Za-z]{0,2}(?![A-Za-z])|${LETTERS}(?:['-]${LETTERS}){0,3}\\d{0,4})`,
  'g'
)
const CONTRACTED_PRONOUN_PATTERN =
  /^(?:it|that|he|she|what|there|here|let|who)'s$/
const SENTENCE_END_PATTERN = /[.?!:;。]/
/** A shorter line in capitals is more likely an abbreviation than speech. */
const MIN_UPPER_CASE_WORD_COUNT = 4

function getCasing(text: string): Word['casing'] {
  if (text === text.toLowerCase()) return 'lower'
  if (text === text.toUpperCase()) return 'upper'
  return text.charAt(0) === text.charAt(0).toLowerCase() ? 'lower' : 'title'
}

export function splitWords(text: string): Word[] {
  const matches = findMatches(text, WORD_PATTERN)
  const isCaseless =
    text === text.toLowerCase() ||
    (text === text.toUpperCase() && matches.length >= MIN_UPPER_CASE_WORD_COUNT)

  return matches.map(({ text: fullText, start, end }, index) => {
    const fullKey = fullText.toLowerCase()
    const isPossessive =
      fullKey.endsWith("'s") && !CONTRACTED_PRONOUN_PATTERN.test(fullKey)
    const wordText = isPossessive ? fullText.slice(0, -2) : fullText
    return {
      text: wordText,
      key: isPossessive ? fullKey.slice(0, -2) : fullKey,
      start,
      end: isPossessive ? end - 2 : end,
      gap: text.slice(matches[index - 1]?.end ?? 0, start),
      isPossessive,
      casing: isCaseless ? 'none' : getCasing(wordText),
    }
  })
}

function startsSentence(word: Word): boolean {
  return word.gap.length === word.start || SENTENCE_END_PATTERN.test(word.gap)
}

/** Whether the word has a capital that its position does not explain. */
export function isProperCased(word: Word): boolean {
  return word.casing === 'title' && !startsSentence(word)
}

export function isInitial(word: Word): boolean {
  return word.key.length === 1 && word.casing === 'upper' && word.key !== 'i'
}
