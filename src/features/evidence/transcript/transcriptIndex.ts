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
  kanji: Set<string>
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

export function buildTranscriptIndex(maskedTurns: Turn[]): TranscriptIndex {
  const sentences = parseTurns(maskedTurns)
  const mentionsByKey = new Map<string, SpokenMention[]>()
  for (const sentence of sentences) {
    for (const mention of sentence.mentions) {
      const spokenMention = Object.assign(mention, { sentence })
      for (const key of getLookupKeys(mention)) {
        const mentions = mentionsByKey.get(key) ?? []
        mentionsByKey.set(key, mentions)
        mentions.push(spokenMention)
      }
    }
  }
  const kanji = new Set(findKanji(maskedTurns.map(({ text }) => text).join('')))
  return {
    sentences,
    mentionsByKey,
    words: listWords(sentences),
    kanji,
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
