import type { TextRange } from '../../matching/tokenize'

/** The score of a name's form and the score of its context must add up to this. */
export const MIN_NAME_SCORE = 3

/** How much a string looks like a name, from its form alone. */
export const FORM_SCORES = {
  /** Listed, and more often a name than anything else: 佐藤. */
  likely: 3,
  /** Listed, and a place too: 山口. */
  listed: 2.5,
  /** Unlisted, but made of kanji that are typical of names: 陽翔. */
  typical: 1.5,
  /** Listed, and a common word too: 林, さくら. */
  ambiguous: 1,
  unlikely: 0.5,
  unknown: 0,
  impossible: -Infinity,
}

export interface NameForm {
  score: number
  /** The length of the surname in a full name. */
  surnameLength?: number
}

export interface NameCandidate extends NameForm, TextRange {}
