import type { Mention } from '../text/mentions'
import { areQuantitiesEqual } from '../text/quantities'
import type { Quantity } from '../text/token'
import {
  findSpokenMentions,
  type SpokenMention,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'
import { SCALE_BY_UNIT } from '../vocabulary/units'
import type { Fault } from './fault'

/** `one of`, `daily`, the `00` of `2:00` and the `1日` of `1日3回` are wording, not values. */
function isCheckable({ values, unit, isInDigits }: Quantity): boolean {
  if (values[0] === 0 && !unit) return false
  if (values[0] !== 1) return isInDigits || unit !== null
  return isInDigits && unit !== 'day' && unit !== 'time'
}

function getDimension(quantity: Quantity | null): string | undefined {
  return SCALE_BY_UNIT[quantity?.unit ?? '']?.dimension
}

function isOfSameSubject(mention: Mention, spoken: Mention): boolean {
  return mention.subject !== null && spoken.subject?.key === mention.subject.key
}

function findUnitFault(
  mention: Mention,
  sameValueMentions: SpokenMention[]
): Fault | null {
  const dimension = getDimension(mention.quantity)
  const spoken = sameValueMentions.find(
    (candidate) =>
      isOfSameSubject(mention, candidate) ||
      (dimension && getDimension(candidate.quantity) === dimension)
  )
  if (!spoken) return null
  const [quantity, spokenQuantity] = [mention.text, spoken.text]
  return { flag: { kind: 'unitNotSpoken', quantity, spokenQuantity }, spoken }
}

function findAttachmentFault(
  mention: Mention,
  equalMentions: SpokenMention[]
): Fault | null {
  const spoken = equalMentions.find(({ subject }) => subject)
  if (!mention.subject || !spoken?.subject) return null
  const isPossiblyRight = equalMentions.some(
    (candidate) =>
      isOfSameSubject(mention, candidate) ||
      (!candidate.subject &&
        candidate.quantity?.unit === mention.quantity?.unit)
  )
  if (isPossiblyRight) return null
  return {
    flag: {
      kind: 'valueMisattached',
      value: mention.text,
      subject: mention.subject.text,
      spokenSubject: spoken.subject.text,
    },
    spoken,
  }
}

/** Finds a number that was not spoken, or was spoken with another unit or subject. */
export function checkNumber(
  mention: Mention,
  index: TranscriptIndex
): Fault | null {
  const { quantity } = mention
  if (!quantity || !isCheckable(quantity)) return null
  const candidates = findSpokenMentions(index, mention)
  const equalMentions = candidates.filter(
    (spoken) => spoken.quantity && areQuantitiesEqual(quantity, spoken.quantity)
  )
  if (equalMentions.some((spoken) => isOfSameSubject(mention, spoken))) {
    return null
  }
  const otherUnitMentions = candidates.filter(
    (spoken) => !equalMentions.includes(spoken)
  )
  const ownUnitFault = findUnitFault(
    mention,
    otherUnitMentions.filter((spoken) => isOfSameSubject(mention, spoken))
  )
  if (ownUnitFault) return ownUnitFault
  if (equalMentions.length > 0) {
    return findAttachmentFault(mention, equalMentions)
  }
  return (
    findUnitFault(mention, otherUnitMentions) ?? {
      flag: { kind: 'numberNotSpoken', number: mention.text },
    }
  )
}
