import type { Turn } from '@/types/segment'
import { findKanji } from '../text/lexemes'
import type { Mention } from '../text/mentions'
import { getAmountKeys } from '../text/quantities'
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
}

/** A number is found by each of its readings, and by its amount in any unit. */
function getLookupKeys({ key, quantity }: Mention): string[] {
  return quantity
    ? [...quantity.values.map(String), ...getAmountKeys(quantity)]
    : [key]
}

function listWords(sentences: SpokenSentence[]): string[] {
  const words = sentences.flatMap(({ mentions }) =>
    mentions.flatMap(({ kind, text, end }, index) => {
      if (kind !== 'word') return []
      const next = mentions[index + 1]
      const isPair = next?.kind === 'word' && next.start - end <= 1
      return isPair ? [text, text + next.text] : [text]
    })
  )
  return [...new Set(words)].map((word) => word.toLowerCase())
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
  const kanji = new Set(maskedTurns.flatMap(({ text }) => findKanji(text)))
  return { sentences, mentionsByKey, words: listWords(sentences), kanji }
}

export function findMentionsByKeys(
  index: TranscriptIndex,
  keys: string[]
): SpokenMention[] {
  const [first = [], ...rest] = keys.map(
    (key) => index.mentionsByKey.get(key) ?? []
  )
  return rest.length === 0 ? first : first.concat(...rest)
}

/** Returns the mentions of the same concept, word or value. */
export function findSpokenMentions(
  index: TranscriptIndex,
  mention: Mention
): SpokenMention[] {
  return findMentionsByKeys(index, getLookupKeys(mention))
}
