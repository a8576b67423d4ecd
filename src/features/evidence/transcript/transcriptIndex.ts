import type { Turn } from '@/types/segment'
import { findKanji } from '../text/lexemes'
import type { Mention } from '../text/mentions'
import { getAmountKeys } from '../text/quantities'
import { findAllergens, type SpokenAllergen } from './allergens'
import { parseTurns, type SpokenSentence } from './spokenSentences'

export interface SpokenMention extends Mention {
  sentence: SpokenSentence
}

export interface TranscriptIndex {
  sentences: SpokenSentence[]
  mentionsByKey: Map<string, SpokenMention[]>
  /** The non-clinical words in lower case, each alone and joined to the next. */
  words: string[]
  mentionsByKanji: Map<string, SpokenMention[]>
  allergens: SpokenAllergen[]
}

/** A number is found by each of its readings, and by its amount in any unit. */
function getLookupKeys({ key, quantity }: Mention): string[] {
  return quantity
    ? [...quantity.values.map(String), ...getAmountKeys(quantity)]
    : [key]
}

function listWords(sentences: SpokenSentence[]): string[] {
  const words = new Set<string>()
  for (const { mentions } of sentences) {
    mentions.forEach(({ kind, text, end }, index) => {
      if (kind !== 'word') return
      words.add(text)
      const next = mentions[index + 1]
      if (next?.kind === 'word' && next.start - end <= 1)
        words.add(text + next.text)
    })
  }
  return [...words].map((word) => word.toLowerCase())
}

function groupMentions(
  mentions: SpokenMention[],
  getKeys: (mention: Mention) => string[]
): Map<string, SpokenMention[]> {
  const groups = new Map<string, SpokenMention[]>()
  for (const mention of mentions) {
    for (const key of getKeys(mention)) {
      const group = groups.get(key)
      if (group) group.push(mention)
      else groups.set(key, [mention])
    }
  }
  return groups
}

export function buildTranscriptIndex(maskedTurns: Turn[]): TranscriptIndex {
  const sentences = parseTurns(maskedTurns)
  const mentions = sentences.flatMap((sentence) =>
    sentence.mentions.map((mention) => Object.assign(mention, { sentence }))
  )
  return {
    sentences,
    mentionsByKey: groupMentions(mentions, getLookupKeys),
    mentionsByKanji: groupMentions(mentions, ({ text }) => findKanji(text)),
    words: listWords(sentences),
    allergens: sentences.flatMap(findAllergens),
  }
}

export function findMentionsByKeys(
  index: TranscriptIndex,
  keys: string[]
): SpokenMention[] {
  const noMentions: SpokenMention[] = []
  return noMentions.concat(
    ...keys.map((key) => index.mentionsByKey.get(key) ?? [])
  )
}

/** Returns the mentions of the same concept, word or value. */
export function findSpokenMentions(
  index: TranscriptIndex,
  mention: Mention
): SpokenMention[] {
  return mention.quantity
    ? findMentionsByKeys(index, getLookupKeys(mention))
    : (index.mentionsByKey.get(mention.key) ?? [])
}
