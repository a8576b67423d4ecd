import { findKanji } from '../text/lexemes'
import type { Mention } from '../text/mentions'
import { isClinical, isFinding, type TokenKind } from '../text/token'
import { isTopicSpoken } from '../transcript/topicCues'
import {
  findSpokenMentions,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'

const WORD_WEIGHT = 1
const CLINICAL_WEIGHT = 6
const WEIGHT_BY_KIND: Partial<Record<TokenKind, number>> = {
  bodyPart: 4,
  condition: 8,
}
/** A chart term that may paraphrase what was spoken gives this share of its weight as support. */
const PARAPHRASE_SHARE = 0.5
/** An unspoken warning or differential claims less than an unspoken finding. */
const HYPOTHESIS_SHARE = 0.5

type Support = 'spoken' | 'paraphrased' | 'missing'

function getWeight(mention: Mention): number {
  // `checkNumber` has passed the value. A small one is spoken in most visits.
  if (mention.quantity) return Number(mention.key) > 10 ? CLINICAL_WEIGHT : 0
  const defaultWeight = isClinical(mention) ? CLINICAL_WEIGHT : WORD_WEIGHT
  return WEIGHT_BY_KIND[mention.kind] ?? defaultWeight
}

/** Whether half of its kanji were spoken, as 硬い has of 硬直. */
function hasSpokenKanji(
  { kind, text }: Mention,
  index: TranscriptIndex
): boolean {
  if (kind === 'condition') return false
  const kanji = findKanji(text)
  const spokenKanji = kanji.filter((character) =>
    index.mentionsByKanji.has(character)
  )
  return spokenKanji.length > 0 && spokenKanji.length >= kanji.length / 2
}

function isSiteMissing(
  { site, polarity }: Mention,
  index: TranscriptIndex
): boolean {
  return (
    site !== null &&
    !index.mentionsByKey.has(site) &&
    !isTopicSpoken(site, polarity === 'affirmed', index)
  )
}

function getSupport(mention: Mention, index: TranscriptIndex): Support {
  // `Pain` and `left` give no support to `left knee pain` when nobody spoke of a knee.
  if (isSiteMissing(mention, index)) return 'missing'
  if (findSpokenMentions(index, mention).length > 0) return 'spoken'
  // A drug that `checkDrug` has passed was spoken and misheard.
  const isParaphrased =
    mention.kind === 'drug' ||
    isTopicSpoken(mention.key, mention.polarity === 'affirmed', index) ||
    hasSpokenKanji(mention, index)
  return isParaphrased ? 'paraphrased' : 'missing'
}

/** In `cough, fever, diarrhoea` each item is a claim of its own. */
function isFindingList(mentions: Mention[]): boolean {
  return mentions.every(
    (mention) =>
      mention.polarity === 'affirmed' &&
      (isFinding(mention) || mention.kind === 'bodyPart')
  )
}

/** Whether it alone decides the line: the knee of `left knee`, or an item in a list of findings. */
function isEssential({ kind, key }: Mention, mentions: Mention[]): boolean {
  if (kind === 'bodyPart')
    return (
      key !== 'side' &&
      mentions.some(
        (other) =>
          other.kind === 'side' && other.key !== 'both' && other.site === key
      )
    )
  return kind === 'generalFinding' && isFindingList(mentions)
}

/** Whether most of a line, weighted towards its clinical terms, was never spoken. */
export function isUnsupported(
  mentions: Mention[],
  index: TranscriptIndex
): boolean {
  const weights = { spoken: 0, paraphrased: 0, missing: 0 }
  const mentionByKey = new Map(
    mentions.map((mention) => [`${mention.site} ${mention.key}`, mention])
  )
  for (const mention of mentionByKey.values()) {
    const support = getSupport(mention, index)
    if (support === 'missing' && isEssential(mention, mentions)) return true
    const isUnspokenHypothesis =
      support === 'missing' && mention.polarity === 'hypothetical'
    weights[support] +=
      getWeight(mention) * (isUnspokenHypothesis ? HYPOTHESIS_SHARE : 1)
  }
  const supportWeight = weights.spoken + weights.paraphrased * PARAPHRASE_SHARE
  // A paraphrase changes a few everyday words, but seldom all of them.
  const minMissingWeight = supportWeight > 0 ? CLINICAL_WEIGHT : 3 * WORD_WEIGHT
  return weights.missing >= minMissingWeight && weights.missing > supportWeight
}
