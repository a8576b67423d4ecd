import type { Side } from '../evidenceTypes'
import type { Mention } from '../text/mentions'
import { isFinding } from '../text/token'
import {
  findMentionsByKeys,
  type SpokenMention,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'
import type { Fault } from './fault'

const OPPOSITE_SIDE = { left: 'right', right: 'left' } as const

/** Excludes `right, so` and `she left work`. 左 and 右 have no other sense. */
function isAnatomical({ site, isDefinite, text }: Mention): boolean {
  return site !== null || isDefinite || text === '左' || text === '右'
}

function getSide(mention: Mention): Side | null {
  const { kind, key } = mention
  const isSide = kind === 'side' && (key === 'left' || key === 'right')
  return isSide && isAnatomical(mention) ? key : null
}

function hasSameSite(mention: Mention, spoken: Mention): boolean {
  return spoken.site !== null && spoken.site === mention.site
}

function hasSameFinding(mention: Mention, spoken: Mention): boolean {
  return mention.context.some(
    (token) =>
      isFinding(token) && spoken.context.some(({ key }) => key === token.key)
  )
}

/** Returns the sides spoken of the same finding and body part, or else of that part, or else of any. */
function findComparableSides(
  mention: Mention,
  index: TranscriptIndex
): SpokenMention[] {
  const sides = findMentionsByKeys(index, ['left', 'right', 'both']).filter(
    isAnatomical
  )
  const siteSides = sides.filter((spoken) => hasSameSite(mention, spoken))
  const findingSides = siteSides.some(({ key }) => key === 'both')
    ? []
    : siteSides.filter((spoken) => hasSameFinding(mention, spoken))
  return [findingSides, siteSides].find(({ length }) => length > 0) ?? sides
}

/** Finds a side where only the opposite was spoken. */
export function checkSide(
  mention: Mention,
  index: TranscriptIndex
): Fault | null {
  const side = getSide(mention)
  if (!side) return null
  const spokenSide = OPPOSITE_SIDE[side]
  const spokenSides = findComparableSides(mention, index)
  const spoken = spokenSides.find(({ key }) => key === spokenSide)
  if (!spoken || spokenSides.some(({ key }) => key === side)) return null
  return { flag: { kind: 'sideConflict', side, spokenSide }, spoken }
}
