import { isOwnReport, type Mention } from '../text/mentions'
import type { Token } from '../text/token'
import type { SpokenSentence } from './spokenSentences'

export interface SpokenAllergen {
  allergen: Mention
  sentence: SpokenSentence
}

const ALLERGEN_CLASSES = ['antibiotic', 'nsaid', 'opioid', 'statin']
const REACTIONS = ['rash', 'hives', 'anaphylaxis', 'swelling', 'itch']
const LIST_KINDS = ['comma', 'conjunction', 'slash', 'definite']
/** `allergic to X`, `allergy: X`, `アレルギーはX` */
const FORWARD_GAP_PATTERN = /\bto\b|^[は:：]/i
/** `X allergy`, `Xのアレルギー`, `X系でアレルギー` */
const BACKWARD_GAP_PATTERN = /^(?:\s*|[のにではも]+)$/
/** `for your allergies`, `アレルギーの薬`, `アレルギーはXで抑えて`: the drug is the treatment. */
const TREATMENT_PATTERN =
  /\bfor (?:\w+ ){0,2}(?:allerg|rash|hives|itch|swelling)|allergy (?:med|pill|tablet)|アレルギー[のに]お?薬|抑え|落ち着|効[いくき]/i

export function isAllergy({ key }: Token): boolean {
  return key === 'allergy'
}

export function isReaction({ key }: Token): boolean {
  return REACTIONS.includes(key)
}

function canBeAllergen({ kind, key }: Token): boolean {
  return (
    kind === 'drug' || kind === 'allergen' || ALLERGEN_CLASSES.includes(key)
  )
}

/** Returns the allergens that `tokens` lists before anything else. */
function readAllergenList(tokens: Token[]): Token[] {
  const endIndex = tokens.findIndex(
    (token) => !canBeAllergen(token) && !LIST_KINDS.includes(token.kind)
  )
  const allergens = tokens
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter(canBeAllergen)
  // In `penicillin, azithromycin works` the last name starts another clause.
  const isLastInClause =
    allergens.length > 1 &&
    allergens.at(-1) === tokens[endIndex - 1] &&
    ['word', 'number', 'verbNegation', 'trailingNegation'].includes(
      tokens[endIndex]?.kind ?? ''
    )
  return isLastInClause ? allergens.slice(0, -1) : allergens
}

/** Returns the allergens that stand next to the word `allergy`. */
export function findNamedAllergens(
  allergy: Mention,
  tokens: Token[],
  text: string
): Token[] {
  const after = readAllergenList(
    tokens.filter(({ start }) => start >= allergy.end)
  )
  if (
    after[0] &&
    FORWARD_GAP_PATTERN.test(text.slice(allergy.end, after[0].start))
  ) {
    return after
  }
  const before = readAllergenList(
    tokens
      .filter(({ end, key }) => end <= allergy.start && key !== '系')
      .reverse()
  )
  const gapText = text.slice(before[0]?.end, allergy.start).replace('系', '')
  return BACKWARD_GAP_PATTERN.test(gapText) ? before : []
}

/** Returns the allergens just before a reaction: the second drug of `ibuprofen is fine but penicillin gives me a rash`. */
function findReactionCauses({ mentions }: SpokenSentence): Token[] {
  const reactionIndex = mentions.findIndex(
    (mention) => isReaction(mention) && isOwnReport(mention)
  )
  if (reactionIndex < 0) return []
  const allergens = mentions.filter(canBeAllergen)
  return allergens.length === 1
    ? allergens
    : readAllergenList(mentions.slice(0, reactionIndex).reverse())
}

function toSpokenAllergens(
  tokens: Token[],
  sentence: SpokenSentence
): SpokenAllergen[] {
  if (TREATMENT_PATTERN.test(sentence.text)) return []
  return sentence.mentions
    .filter(
      (mention) =>
        isOwnReport(mention) &&
        tokens.some(({ start }) => start === mention.start)
    )
    .map((allergen) => ({ allergen, sentence }))
}

/** Returns the allergens in a reply of the form `just penicillin` or `penicillin gave me a rash`. */
export function findRepliedAllergens(
  question: SpokenSentence
): SpokenAllergen[] {
  if (TREATMENT_PATTERN.test(question.text)) return []
  // A bare name after `any medicines or allergies?` may answer either half.
  const isCompoundQuestion =
    question.tokens.some(({ kind }) => kind === 'conjunction') &&
    question.mentions.some(({ key }) => key === 'medication')
  return question.replies.flatMap((reply) => {
    const isBareList =
      reply.mentions.every(canBeAllergen) &&
      !reply.tokens.some(({ kind }) => kind === 'firstPerson')
    return toSpokenAllergens(
      isBareList && !isCompoundQuestion
        ? reply.mentions
        : findReactionCauses(reply),
      reply
    )
  })
}

/** Returns what the patient is said to be allergic to, in the sentence or in the reply to it. */
export function findAllergens(sentence: SpokenSentence): SpokenAllergen[] {
  const { mentions, tokens, turnText, questionType } = sentence
  const allergies = mentions.filter(
    (mention) => isAllergy(mention) && isOwnReport(mention)
  )
  if (allergies.length === 0) return []
  const repliedAllergens = findRepliedAllergens(sentence)
  if (repliedAllergens.length > 0) return repliedAllergens
  const named = allergies.flatMap((allergy) =>
    findNamedAllergens(allergy, tokens, turnText)
  )
  // `Yes` to `penicillin or sulfa?` does not say which.
  return questionType && named.length > 1
    ? []
    : toSpokenAllergens(named, sentence)
}
