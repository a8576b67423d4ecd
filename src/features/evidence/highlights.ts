import type { Fault } from './checks/fault'
import type { Mention } from './text/mentions'
import { isClinical } from './text/token'
import type { SpokenSentence } from './transcript/spokenSentences'

/** Whether `spoken` is the term or value that the line's `mention` repeats or should have had. */
function isCounterpart(mention: Mention, spoken: Mention): boolean {
  if (isClinical(mention)) return spoken.key === mention.key
  if (!mention.quantity || !spoken.quantity) return false
  if (mention.subject) return spoken.subject?.key === mention.subject.key
  const { unit } = mention.quantity
  return mention.key === spoken.key || (!!unit && unit === spoken.quantity.unit)
}

function findCounterparts(
  mentions: Mention[],
  sentences: SpokenSentence[]
): Mention[] {
  return sentences.flatMap((sentence) =>
    sentence.mentions.filter((spoken) =>
      mentions.some((mention) => isCounterpart(mention, spoken))
    )
  )
}

/** Returns what to embolden: the words behind a flag, or else the clinical terms and values. */
export function findHighlightTerms(
  mentions: Mention[],
  sentences: SpokenSentence[],
  faults: Fault[]
): string[] {
  const flaggedMentions = faults.flatMap(({ flag, spoken }) => {
    if (flag.kind !== 'numberNotSpoken') return spoken ?? []
    return findCounterparts(
      mentions.filter(({ text }) => text === flag.number),
      sentences
    )
  })
  const highlighted =
    flaggedMentions.length > 0
      ? flaggedMentions
      : findCounterparts(mentions, sentences)
  return [...new Set(highlighted.map(({ phrase }) => phrase))]
}
