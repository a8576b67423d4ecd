import type { Omission } from '../evidenceTypes'
import type { Mention } from '../text/mentions'

/** Something spoken that a note should hold. */
export interface SpokenFact {
  /** Facts with one key are the same fact, and the last one spoken stands. */
  key: string
  omission: Omission
  isInLine(lineMentions: Mention[]): boolean
}
