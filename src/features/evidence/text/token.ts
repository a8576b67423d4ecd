import type { ConceptKind } from '../vocabulary/lexicon'

export type TokenKind = ConceptKind | 'comma' | 'placeholder'

export interface Quantity {
  /** The likeliest reading first. */
  values: number[]
  /** The key of a concept in `UNITS`. */
  unit: string | null
  isInDigits: boolean
}

export interface Token {
  kind: TokenKind
  /** Equal for synonyms and inflections. */
  key: string
  /** Offsets in the tokenised text. */
  start: number
  end: number
  /** Set when `kind` is `number`. */
  quantity: Quantity | null
}

export interface TokenConcept {
  kind: TokenKind
  key: string
  quantity?: Quantity
}

/** What a run of lexemes means. A stop word has no concepts. */
export interface TokenMatch {
  concepts: TokenConcept[]
  lexemeCount: number
}

const FINDING_KINDS = new Set<TokenKind>([
  'localFinding',
  'generalFinding',
  'condition',
])
const CLINICAL_KINDS = new Set<TokenKind>([
  ...FINDING_KINDS,
  'bodyPart',
  'measurement',
  'intervention',
  'drug',
])
const CONTENT_KINDS = new Set<TokenKind>([
  ...CLINICAL_KINDS,
  'word',
  'allergen',
  'number',
  'side',
  'relative',
  'placeholder',
])

export function isFinding(token: Token): boolean {
  return FINDING_KINDS.has(token.kind)
}

export function isClinical(token: Token): boolean {
  return CLINICAL_KINDS.has(token.kind)
}

/** Whether the token carries meaning of its own, unlike a cue or punctuation. */
export function isContent(token: Token): boolean {
  return CONTENT_KINDS.has(token.kind)
}
