import {
  findContext,
  findFindingSite,
  findSideSite,
  findValueSubject,
  findTrailingRelative,
  isDefinite,
  isPerson,
} from './attachments'
import { getPolarities, type Polarity } from './polarity'
import { splitSentences, type Sentence } from './sentences'
import { isContent, isFinding, type Token } from './token'
import { tokenize } from './tokenize'

/** A content token with what its sentence says about it. */
export interface Mention extends Term {
  /** `text` with its body part: `chest pain`. */
  phrase: string
  polarity: Polarity
  /** The tokens near a finding or a side that tell it from another mention of the same. */
  context: Token[]
  /** Whether `the`, `your` or a similar word presupposes it. */
  isDefinite: boolean
  /** The key of the body part of a local finding or a side. */
  site: string | null
  /** The drug or measurement that a number is a value of. */
  subject: Term | null
  /** Whom it is said of, when that is not the patient. */
  relative: Term | null
}

export interface Term extends Token {
  /** As written or spoken. */
  text: string
}

export interface ParsedSentence extends Sentence {
  mentions: Mention[]
}

function toTerm(token: Token | null, text: string): Term | null {
  if (!token) return null
  const { kind, key, start, end, quantity } = token
  return { kind, key, start, end, quantity, text: text.slice(start, end) }
}

function getPhrase(token: Token, site: Token | null, text: string): string {
  const { start, end } = site ?? token
  const phrase = text.slice(
    Math.min(token.start, start),
    Math.max(token.end, end)
  )
  return phrase.includes('[') ? text.slice(token.start, token.end) : phrase
}

function findSite(tokens: Token[], index: number): Token | null {
  const kind = tokens[index]?.kind
  if (kind === 'localFinding') return findFindingSite(tokens, index)
  return kind === 'side' ? findSideSite(tokens, index) : null
}

function buildMentions(
  tokens: Token[],
  text: string,
  initialRelative: Term | null
): Mention[] {
  const polarities = getPolarities(tokens)
  const mentions: Mention[] = []
  let relative = initialRelative
  tokens.forEach((token, index) => {
    const { kind, key, start, end, quantity } = token
    if (isPerson(token))
      relative = kind === 'relative' ? toTerm(token, text) : null
    if (!isContent(token)) return
    const site = findSite(tokens, index)
    // Spreading `token` here would cost a quarter of the whole check.
    mentions.push({
      kind,
      key,
      start,
      end,
      quantity,
      text: text.slice(start, end),
      phrase: getPhrase(token, site, text),
      polarity: polarities[index] ?? 'unclear',
      context:
        isFinding(token) || kind === 'side' ? findContext(tokens, index) : [],
      isDefinite: isDefinite(tokens, index),
      site: site?.key ?? null,
      subject: quantity && toTerm(findValueSubject(tokens, index, text), text),
      relative:
        relative ?? toTerm(findTrailingRelative(tokens, index, text), text),
    })
  })
  return mentions
}

/** Parses a turn or a note line. A sentence that opens with `he` or `she` continues the relative before it. */
export function parseText(text: string): ParsedSentence[] {
  let lastRelative: Term | null = null
  return splitSentences(tokenize(text), text).map(
    ({ tokens, questionType }) => {
      const isContinued = tokens[0]?.kind === 'thirdPerson'
      const mentions = buildMentions(
        tokens,
        text,
        isContinued ? lastRelative : null
      )
      lastRelative = mentions.at(-1)?.relative ?? null
      return { tokens, questionType, mentions }
    }
  )
}

export function isDecided({ polarity }: Mention): boolean {
  return polarity === 'affirmed' || polarity === 'negated'
}

/** Whether the mention is stated as a fact about the patient. */
export function isOwnReport({ polarity, relative }: Mention): boolean {
  return polarity === 'affirmed' && !relative
}

export function countSharedContext(first: Mention, second: Mention): number {
  const sharedKeys = first.context
    .map(({ key }) => key)
    .filter((key) => second.context.some((token) => token.key === key))
  return new Set(sharedKeys).size
}
