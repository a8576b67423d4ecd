import { findKanji } from '../text/lexemes'
import type { Mention } from '../text/mentions'
import { isClinical, type TokenKind } from '../text/token'
import {
  findSpokenMentions,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'
import { getTopicKeys } from '../vocabulary/topics'

const WORD_WEIGHT = 1
const CLINICAL_WEIGHT = 6
/** Numbers have a check of their own. */
const WEIGHT_BY_KIND: Partial<Record<TokenKind, number>> = {
  number: 0,
  bodyPart: 4,
  condition: 8,
}

function getWeight(mention: Mention): number {
  const defaultWeight = isClinical(mention) ? CLINICAL_WEIGHT : WORD_WEIGHT
  return WEIGHT_BY_KIND[mention.kind] ?? defaultWeight
}

/** `Pain` and `left` give no support to `left knee pain` when nobody spoke of a knee. */
function isSpoken(mention: Mention, index: TranscriptIndex): boolean {
  const isSiteSpoken = !mention.site || index.mentionsByKey.has(mention.site)
  return isSiteSpoken && findSpokenMentions(index, mention).length > 0
}

/**
 * Whether its topic was spoken, or half of its kanji, as 硬い has of 硬直. A
 * drug that `checkDrug` let pass was spoken and misheard.
 */
function isPossibleParaphrase(
  mention: Mention,
  index: TranscriptIndex
): boolean {
  if (mention.kind === 'drug') return true
  if (getTopicKeys(mention.key).some((key) => index.mentionsByKey.has(key)))
    return true
  const kanji = findKanji(mention.text)
  const spokenCount = kanji.filter((character) =>
    index.kanji.has(character)
  ).length
  return (
    spokenCount > 0 &&
    spokenCount >= kanji.length / 2 &&
    mention.kind !== 'condition'
  )
}

/** Whether most of a line, weighted towards its clinical terms, was never spoken. */
export function isUnsupported(
  mentions: Mention[],
  index: TranscriptIndex
): boolean {
  let spokenWeight = 0
  let missingWeight = 0
  for (const mention of mentions) {
    if (isSpoken(mention, index)) spokenWeight += getWeight(mention)
    else if (!isPossibleParaphrase(mention, index))
      missingWeight += getWeight(mention)
  }
  // A paraphrase changes a few everyday words, but seldom all of them.
  const minMissingWeight = spokenWeight > 0 ? CLINICAL_WEIGHT : 3 * WORD_WEIGHT
  return missingWeight >= minMissingWeight && missingWeight > spokenWeight
}
