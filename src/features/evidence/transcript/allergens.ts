import { isOwnReport, type Mention } from '../text/mentions'
import type { Token } from '../text/token'
import type { SpokenSentence } from './spokenSentences'

export interface SpokenAllergen {
  allergen: Mention
  segmentIndex: number
}

const ALLERGEN_CLASSES = ['antibiotic', 'nsaid', 'opioid', 'statin']
export const REACTIONS = ['rash', 'hives', 'anaphylaxis', 'swelling', 'itch']
/** `allergic to X`, `アレルギーはX` */
const FORWARD_GAP_PATTERN = /\bto\b|^は/i
/** `X allergy`, `Xのアレルギー`, `X系でアレルギー` */
const BACKWARD_GAP_PATTERN = /^(?:\s*|[のにではも]+)$/

export function isAllergy({ key }: Token): boolean {
  return key === 'allergy'
}

function canBeAllergen({ kind, key }: Token): boolean {
  return (
    kind === 'drug' || kind === 'allergen' || ALLERGEN_CLASSES.includes(key)
  )
}

/** Returns the allergens that `tokens` lists before anything else. */
function readAllergenList(tokens: Token[]): Token[] {
  const endIndex = tokens.findIndex(
    (token) =>
      !canBeAllergen(token) &&
      !['comma', 'conjunction', 'slash', 'definite'].includes(token.kind)
  )
  return tokens
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter(canBeAllergen)
}

/** Returns the allergens that stand next to the word `allergy`. */
function findNamedAllergens(
  allergy: Mention,
  { tokens, turnText }: SpokenSentence
): Token[] {
  const after = readAllergenList(
    tokens.filter(({ start }) => start >= allergy.end)
  )
  if (
    after[0] &&
    FORWARD_GAP_PATTERN.test(turnText.slice(allergy.end, after[0].start))
  ) {
    return after
  }
  const before = readAllergenList(
    tokens
      .filter(({ end, key }) => end <= allergy.start && key !== '系')
      .reverse()
  )
  const gapText = turnText
    .slice(before[0]?.end, allergy.start)
    .replace('系', '')
  return BACKWARD_GAP_PATTERN.test(gapText) ? before : []
}

/** Returns the allergens in a reply of the form `just penicillin` or `penicillin gave me a rash`. */
export function findRepliedAllergens(
  question: SpokenSentence
): SpokenAllergen[] {
  // A bare name after `any medicines or allergies?` may answer either half.
  const isTwofold =
    question.tokens.some(({ kind }) => kind === 'conjunction') &&
    question.mentions.some(({ key }) => key === 'medication')
  return question.replies.flatMap(({ mentions, tokens, segmentIndex }) => {
    const isBareList =
      mentions.every(canBeAllergen) &&
      !tokens.some(({ kind }) => kind === 'firstPerson')
    const hasReaction = mentions.some(
      (mention) => REACTIONS.includes(mention.key) && isOwnReport(mention)
    )
    return hasReaction || (isBareList && !isTwofold)
      ? mentions
          .filter((mention) => canBeAllergen(mention) && isOwnReport(mention))
          .map((allergen) => ({ allergen, segmentIndex }))
      : []
  })
}

/** Returns what the patient is said to be allergic to, in the sentence or in the reply to it. */
export function findAllergens(sentence: SpokenSentence): SpokenAllergen[] {
  const { mentions, segmentIndex } = sentence
  const allergies = mentions.filter(
    (mention) => isAllergy(mention) && isOwnReport(mention)
  )
  if (allergies.length === 0) return []
  const repliedAllergens = findRepliedAllergens(sentence)
  if (repliedAllergens.length > 0) return repliedAllergens
  const namedOffsets = allergies
    .flatMap((allergy) => findNamedAllergens(allergy, sentence))
    .map(({ start }) => start)
  return mentions
    .filter(
      ({ start, polarity }) =>
        namedOffsets.includes(start) && polarity === 'affirmed'
    )
    .map((allergen) => ({ allergen, segmentIndex }))
}
