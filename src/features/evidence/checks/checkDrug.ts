import { distance } from 'fastest-levenshtein'
import type { Mention } from '../text/mentions'
import type { TranscriptIndex } from '../transcript/transcriptIndex'
import type { Fault } from './fault'

const LETTERS_PER_EDIT = 4

/** Whether a recogniser may have written the drug as `lisinoprel` or `met formin`. */
function isSpokenMisspelt(drug: Mention, index: TranscriptIndex): boolean {
  const name = drug.text.toLowerCase()
  const maxEditCount = Math.floor(name.length / LETTERS_PER_EDIT)
  return index.words.some(
    (word) =>
      Math.abs(word.length - name.length) <= maxEditCount &&
      distance(name, word) <= maxEditCount
  )
}

/** Finds a drug that was spoken by none of its names. */
export function checkDrug(
  mention: Mention,
  index: TranscriptIndex
): Fault | null {
  if (mention.kind !== 'drug' || index.mentionsByKey.has(mention.key)) {
    return null
  }
  if (isSpokenMisspelt(mention, index)) return null
  return { flag: { kind: 'drugNotSpoken', drug: mention.text } }
}
