import { DOSE_UNITS } from '../vocabulary/units'
import { isDuration } from './quantities'
import { isContent, isFinding, type Token, type TokenKind } from './token'

const MAX_SITE_DISTANCE = 4
const CONTEXT_RADIUS = 6
const MAX_SUBJECT_DISTANCE = 8
const CLAUSE_BREAKS = new Set<TokenKind>([
  'comma',
  'contrast',
  'denial',
  'conjunction',
  'slash',
])
const PERSON_KINDS = new Set<TokenKind>([
  'relative',
  'firstPerson',
  'participant',
  'questionStart',
])

/** Returns the tokens on one side of `index`, nearest first, up to the first that `isBoundary` accepts. */
function getNeighbours(
  tokens: Token[],
  index: number,
  offset: number,
  isBoundary: (token: Token) => boolean
): Token[] {
  const neighbours =
    offset > 0
      ? tokens.slice(index + 1, index + 1 + offset)
      : tokens.slice(Math.max(0, index + offset), index).reverse()
  const boundaryIndex = neighbours.findIndex(isBoundary)
  return boundaryIndex < 0 ? neighbours : neighbours.slice(0, boundaryIndex)
}

function isContextBoundary({ kind }: Token): boolean {
  return kind === 'contrast' || kind === 'denial'
}

/** Returns the other content tokens, and the history and circumstance cues, near `index`, up to a `but` or `no`. */
export function findContext(tokens: Token[], index: number): Token[] {
  const key = tokens[index]?.key
  return getNeighbours(tokens, index, -CONTEXT_RADIUS, isContextBoundary)
    .concat(getNeighbours(tokens, index, CONTEXT_RADIUS, isContextBoundary))
    .filter(
      (token) =>
        token.key !== key &&
        (isContent(token) ||
          token.kind === 'history' ||
          token.kind === 'circumstance')
    )
}

function isBodyPart(token: Token | undefined): token is Token {
  return token?.kind === 'bodyPart'
}

function isFindingBoundary(token: Token): boolean {
  return CLAUSE_BREAKS.has(token.kind) || isFinding(token)
}

/** Returns the body part of a finding: `chest pain`, `pain in my chest`, `my chest hurts`. */
export function findFindingSite(tokens: Token[], index: number): Token | null {
  const previous = tokens[index - 1]
  if (isBodyPart(previous)) return previous
  return (
    getNeighbours(tokens, index, MAX_SITE_DISTANCE, isFindingBoundary).find(
      isBodyPart
    ) ??
    getNeighbours(tokens, index, -MAX_SITE_DISTANCE, isFindingBoundary).find(
      isBodyPart
    ) ??
    null
  )
}

/** Returns the body part or condition that follows `left` or `right`, with only unlisted words between. */
export function findSideSite(tokens: Token[], index: number): Token | null {
  const site = tokens
    .slice(index + 1, index + 1 + MAX_SITE_DISTANCE)
    .find(({ kind }) => kind !== 'word')
  return site?.kind === 'bodyPart' || site?.kind === 'condition' ? site : null
}

export function isDose(token: Token): boolean {
  return DOSE_UNITS.includes(token.quantity?.unit ?? '')
}

export function isSubject({ kind }: Token): boolean {
  return kind === 'drug' || kind === 'measurement'
}

function canBeValueOf(value: Token, subject: Token, isNear: boolean): boolean {
  const unit = value.quantity?.unit
  if (!unit) return isNear
  if (subject.kind === 'drug') return isDose(value)
  if (unit === 'kg' || unit === 'lb') return subject.key === 'weight'
  return unit !== 'time' && !isDuration(value.quantity)
}

/** Returns the drug or measurement that the number at `index` is a value of. */
export function findValueSubject(
  tokens: Token[],
  index: number,
  text: string
): Token | null {
  const [value, next] = [tokens[index], tokens[index + 1]]
  if (!value) return null
  const previous = tokens.slice(
    Math.max(0, index - MAX_SUBJECT_DISTANCE),
    index
  )
  const subject = previous.filter(isSubject).at(-1)
  // `500 mg of amoxicillin`, `500ミリのカロナール`
  if (next?.kind === 'drug' && isDose(value)) {
    const gapText = text.slice(value.end, next.start).trim()
    if (!subject || gapText === 'of' || gapText === 'の') return next
  }
  if (!subject) return null
  const between = previous.slice(previous.lastIndexOf(subject) + 1)
  const valueIndex = between.findIndex(({ quantity }) => quantity)
  // In `Cr 0.8, K 4.2` the comma after the first value starts another item.
  if (
    valueIndex >= 0 &&
    between
      .slice(valueIndex)
      .some(({ kind }) => kind === 'comma' || kind === 'word')
  ) {
    return subject.kind === 'drug' && isDose(value) ? subject : null
  }
  const isNear = between.every(
    (token) => !isFinding(token) && token.kind !== 'conjunction'
  )
  return canBeValueOf(value, subject, isNear) ? subject : null
}

/** Whether the token changes whom the sentence is about. */
export function isPerson({ kind }: Token): boolean {
  return PERSON_KINDS.has(kind)
}

export function isDefinite(tokens: Token[], index: number): boolean {
  const previousKind = tokens[index - 1]?.kind
  // `the chest pain` presupposes the pain, and `your chest hurts` only the chest.
  if (previousKind === 'bodyPart') return tokens[index - 2]?.kind === 'definite'
  return previousKind === 'definite' || previousKind === 'possessive'
}

/** Returns the relative that follows a finding: `diabetes runs in my family`. */
export function findTrailingRelative(
  tokens: Token[],
  index: number,
  text: string
): Token | null {
  const finding = tokens[index]
  if (!finding || !isFinding(finding)) return null
  const relative = getNeighbours(
    tokens,
    index,
    CONTEXT_RADIUS,
    ({ kind }) => kind === 'contrast' || kind === 'firstPerson'
  ).find(({ kind }) => kind === 'relative')
  const gapText = text.slice(finding.end, relative?.start)
  return relative && /\bin (?:my|the|your) $/i.test(gapText) ? relative : null
}
