import { hasEnglishTag } from '../../wordLists/englishWords'
import { findMatches, type Detector } from '../detector'
import { FUNCTION_WORDS } from './vocabulary'

const TITLED_WORD_PATTERN = /\b(?:Mrs?|Ms|Miss|Dr)\.? [A-Z][a-z]{1,9}\b(?!')/g

function isFunctionWordSurname(titledWord: string): boolean {
  const key = titledWord.slice(titledWord.indexOf(' ') + 1).toLowerCase()
  return FUNCTION_WORDS.has(key) && hasEnglishTag(key, 'surname')
}

/** Masks `Mr He` or `Mrs Good` with its title, because the word alone is in most sentences. */
export const titledNameDetector: Detector = {
  type: 'name',
  findRanges: ({ text }) =>
    findMatches(text, TITLED_WORD_PATTERN).filter((match) =>
      isFunctionWordSurname(match.text)
    ),
}
