import { hasEnglishTag } from '../../wordLists/englishWords'
import type { NameCue } from './nameCues'
import { getWordKind, type WordKind } from './wordKinds'
import type { Word } from './words'

/** A possible name: its first word, and what surrounds it. */
export interface NameCandidate {
  word: Word
  kind: WordKind
  cue: NameCue | null
  /** Whether it stands where the reply to a request for a name would. */
  isAnswer: boolean
  /** The other parts of the name, if it is one. */
  laterWords: Word[]
  /** The word and the text after the last part. */
  nextWord: Word | undefined
  textAfter: string
}

export function hasPersonCue({ cue }: NameCandidate): boolean {
  return cue === 'relative' || cue === 'person'
}

export function hasDirectCue(candidate: NameCandidate): boolean {
  return candidate.cue === 'greeting' || hasPersonCue(candidate)
}

export function hasSurname({ laterWords }: NameCandidate): boolean {
  return laterWords.some(
    ({ key }) =>
      getWordKind(key) === 'surname' || hasEnglishTag(key, 'frequentSurname')
  )
}
