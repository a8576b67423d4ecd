import type { Language } from '@/types/language'
import { isDose } from '../text/attachments'
import { isOwnReport, type Mention, type Term } from '../text/mentions'
import { RANGE_GAP_PATTERN } from '../text/quantities'
import type { Token } from '../text/token'
import type { SpokenSentence } from '../transcript/spokenSentences'
import { readDirections } from './directions'
import {
  INDIRECT_DOSE_PATTERN,
  OTHER_PERSON_PATTERN,
  PAST_DOSE_PATTERN,
  SWITCH_PATTERN,
} from './qualifiers'

/** A dose that one sentence gives plainly to one drug. */
export interface StatedDose {
  drug: Term
  /** `500` or `400-600` */
  amount: string
  unit: string
  directions: string[]
}

/** `, you know,`, `up to`, `tablets`, `を1回`, `の坐薬` */
const LINKING_WORD_PATTERN =
  /[\s,、]|\b(?:of|to|at|is|up|down|from|the|dose|tablets?|you know|u[hm])\b|[をはのも錠]|[1１一]回|から|[坐座]薬/gi
const TABLET_PATTERN = /^ (?:tablet|pill|capsule)/i

/** Returns the verb that governs `token`, which precedes it in English and follows it in Japanese. */
export function findVerb(
  token: Token,
  { tokens }: SpokenSentence,
  language: Language
): Token | undefined {
  const verbs = tokens.filter(
    ({ kind }) => kind === 'prescribing' || kind === 'stopping'
  )
  if (language === 'ja') return verbs.find(({ start }) => start > token.start)
  // In `I took warfarin 5 mg but stopped it`, the last verb has no drug of its own.
  const lastToken = tokens
    .filter((other) => other.kind === 'drug' || verbs.includes(other))
    .at(-1)
  if (lastToken?.kind === 'stopping') return lastToken
  return verbs.filter(({ start }) => start < token.start).at(-1)
}

/** Rules out `by 10 mg` and `lasix, and salt 2 grams`. */
function isLinked(
  drug: Term,
  value: Mention,
  { turnText, tokens }: SpokenSentence
): boolean {
  // The `20 mg` that answers `how much lisinopril?` has its drug in another sentence.
  if (!tokens.some(({ key }) => key === drug.key))
    return tokens.every(({ kind }) => kind !== 'word')
  const gapText = turnText.slice(
    Math.min(drug.end, value.end),
    Math.max(drug.start, value.start)
  )
  return gapText.replace(LINKING_WORD_PATTERN, '') === ''
}

/** Whether a number before the dose multiplies it: `two 500 mg tablets`, `two twenty milligram pills`. */
function isMultiplied(
  value: Mention,
  { mentions, turnText }: SpokenSentence
): boolean {
  const hasTwoReadings = (value.quantity?.values.length ?? 0) > 1
  if (hasTwoReadings && TABLET_PATTERN.test(turnText.slice(value.end)))
    return true
  const previous = mentions[mentions.indexOf(value) - 1]
  return (
    previous?.quantity?.unit === null &&
    previous.key !== '1' &&
    /^\s*(?:of (?:the|your) )?$/.test(turnText.slice(previous.end, value.start))
  )
}

/** Returns the amount of one value, a range or a change, and null for a taper or a split dose. */
function readAmount(
  [first, second, third]: Mention[],
  turnText: string
): string | null {
  if (!first || third) return null
  if (!second) return first.key
  const gapText = turnText.slice(first.end, second.start)
  if (gapText === 'から' || /from\s*$/i.test(turnText.slice(0, first.start)))
    return second.key
  const isRange =
    RANGE_GAP_PATTERN.test(gapText) &&
    first.quantity?.unit === second.quantity?.unit
  return isRange ? `${first.key}-${second.key}` : null
}

/** The first of two drugs in a switch is the one that ends. */
function isReplaced(drug: Term, { mentions, text }: SpokenSentence): boolean {
  const [first, second] = mentions.filter(({ kind }) => kind === 'drug')
  return (
    second !== undefined && first?.key === drug.key && SWITCH_PATTERN.test(text)
  )
}

/** Returns the dose of `drug` in `sentence`, or null when a chart line could misstate it. */
export function readStatedDose(
  drug: Term,
  sentence: SpokenSentence
): StatedDose | null {
  const { mentions, turnText, text } = sentence
  const values = mentions.filter(({ subject }) => subject?.key === drug.key)
  const doses = values.some(isDose) ? values.filter(isDose) : values
  const [first, last] = [doses[0], doses.at(-1)]
  const amount = readAmount(doses, turnText)
  if (!first || !last || amount === null || !isOwnReport(last)) return null
  if (!isLinked(drug, first, sentence) || isMultiplied(first, sentence))
    return null
  const qualifiers = [
    INDIRECT_DOSE_PATTERN,
    PAST_DOSE_PATTERN,
    OTHER_PERSON_PATTERN,
  ]
  if (qualifiers.some((pattern) => pattern.test(text))) return null
  if (isReplaced(drug, sentence)) return null
  const isDrugLast = mentions[mentions.indexOf(last) + 1]?.key === drug.key
  const directions = readDirections(
    turnText.slice(isDrugLast ? drug.end : last.end)
  )
  // A schedule makes the bare number of `metformin 500 twice a day` a dose.
  if (!isDose(last) && directions.length === 0) return null
  return { drug, amount, unit: last.quantity?.unit ?? '', directions }
}
