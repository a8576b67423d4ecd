import type { Mention, ParsedSentence } from '../text/mentions'
import type { Token } from '../text/token'
import {
  findNamedAllergens,
  isAllergy,
  isReaction,
} from '../transcript/allergens'
import type { TranscriptIndex } from '../transcript/transcriptIndex'

const MAX_SENTENCE_DISTANCE = 3

/** Whether `isCue` accepts a token in or near a sentence that names `drug`. */
function isSpokenNear(
  drug: Token,
  index: TranscriptIndex,
  isCue: (token: Token) => boolean
): boolean {
  return (index.mentionsByKey.get(drug.key) ?? []).some(({ sentence }) => {
    const sentenceIndex = index.sentences.indexOf(sentence)
    return index.sentences
      .slice(
        Math.max(0, sentenceIndex - MAX_SENTENCE_DISTANCE),
        sentenceIndex + MAX_SENTENCE_DISTANCE + 1
      )
      .some(({ tokens }) => tokens.some(isCue))
  })
}

function isInventedAllergen(drug: Token, index: TranscriptIndex): boolean {
  return !isSpokenNear(
    drug,
    index,
    (token) => isAllergy(token) || isReaction(token)
  )
}

function isInventedStop(drug: Mention, index: TranscriptIndex): boolean {
  return (
    !isSpokenNear(drug, index, ({ kind }) => kind === 'stopping') &&
    (index.mentionsByKey.get(drug.key) ?? []).every(
      ({ polarity }) => polarity === 'affirmed'
    )
  )
}

function isOnlyAllergen({ key }: Mention, index: TranscriptIndex): boolean {
  const allergenCount = index.allergens.filter(
    ({ allergen }) => allergen.key === key
  ).length
  return (
    allergenCount > 0 && allergenCount === index.mentionsByKey.get(key)?.length
  )
}

/**
 * Whether a line's sentence makes a drug an allergen or stops it, with no such
 * word spoken near it, or prescribes what was spoken only as an allergen.
 */
export function hasUnspokenDrugRole(
  { tokens, mentions }: ParsedSentence,
  text: string,
  index: TranscriptIndex
): boolean {
  const [drug, otherDrug] = mentions.filter(({ kind }) => kind === 'drug')
  if (!drug || otherDrug || !index.mentionsByKey.has(drug.key)) return false
  if (drug.polarity === 'negated' || drug.polarity === 'hypothetical')
    return false
  const allergy = mentions.find(isAllergy)
  if (allergy) {
    const isAllergen = findNamedAllergens(allergy, tokens, text).some(
      ({ key }) => key === drug.key
    )
    return isAllergen && isInventedAllergen(drug, index)
  }
  const verb = tokens.find(
    ({ kind }) => kind === 'stopping' || kind === 'prescribing'
  )
  if (verb?.kind === 'prescribing') return isOnlyAllergen(drug, index)
  return (
    verb !== undefined && mentions.length === 1 && isInventedStop(drug, index)
  )
}
