import type { Mention } from '../text/mentions'
import { getAmountKeys, getDimension } from '../text/quantities'
import type { Quantity } from '../text/token'
import {
  findMentionsByKeys,
  type SpokenMention,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'
import type { Fault } from './fault'

/** For how many turns after a drug or measurement a bare number can be its value. */
const MAX_TURN_DISTANCE = 6

/** `one of`, `daily`, the `00` of `2:00` and the `1日` of `1日3回` are wording, not values. */
function isCheckable({ values, unit, isInDigits }: Quantity): boolean {
  if (values[0] === 0 && !unit) return false
  if (values[0] !== 1) return isInDigits || unit !== null
  return isInDigits && unit !== 'day' && unit !== 'time'
}

function isOfSameSubject(mention: Mention, spoken: Mention): boolean {
  return mention.subject !== null && spoken.subject?.key === mention.subject.key
}

function buildUnitFault(mention: Mention, spoken: SpokenMention): Fault {
  const [quantity, spokenQuantity] = [mention.text, spoken.text]
  return { flag: { kind: 'unitNotSpoken', quantity, spokenQuantity }, spoken }
}

/** Whether a value that was spoken of nothing in particular can belong to the subject of `mention`. */
function canBeOfSubject(
  mention: Mention,
  spoken: SpokenMention,
  index: TranscriptIndex
): boolean {
  if (spoken.subject) return false
  const subjectMentions = index.mentionsByKey.get(mention.subject?.key ?? '')
  if (!subjectMentions || spoken.quantity?.unit) return true
  return subjectMentions.some(({ sentence }) => {
    const turnDistance = spoken.sentence.segmentIndex - sentence.segmentIndex
    return turnDistance >= 0 && turnDistance <= MAX_TURN_DISTANCE
  })
}

function buildNumberFault({ text }: Mention): Fault {
  return { flag: { kind: 'numberNotSpoken', number: text } }
}

function findAttachmentFault(
  mention: Mention,
  equalMentions: SpokenMention[],
  index: TranscriptIndex
): Fault | null {
  if (!mention.subject) return null
  // `checkDrug` reports a drug that was never spoken.
  const { kind, key } = mention.subject
  if (kind === 'drug' && !index.mentionsByKey.has(key)) return null
  if (equalMentions.some((spoken) => canBeOfSubject(mention, spoken, index)))
    return null
  const spoken = equalMentions.find(({ subject }) => subject)
  if (!spoken?.subject) return buildNumberFault(mention)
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
  const sameValueMentions = findMentionsByKeys(
    index,
    quantity.values.map(String)
  )
  // A number without a unit agrees with the same value in any unit.
  const equalMentions = [
    ...findMentionsByKeys(index, getAmountKeys(quantity)),
    ...sameValueMentions.filter(
      (spoken) => !quantity.unit || !spoken.quantity?.unit
    ),
  ]
  if (equalMentions.some((spoken) => isOfSameSubject(mention, spoken)))
    return null

  const ownValue = sameValueMentions.find((spoken) =>
    isOfSameSubject(mention, spoken)
  )
  if (ownValue) return buildUnitFault(mention, ownValue)
  if (equalMentions.length > 0)
    return findAttachmentFault(mention, equalMentions, index)
  const dimension = getDimension(quantity)
  const similarValue = sameValueMentions.find(
    (spoken) => dimension && getDimension(spoken.quantity) === dimension
  )
  return similarValue
    ? buildUnitFault(mention, similarValue)
    : buildNumberFault(mention)
}
