import type { Language } from '@/types/language'
import { isDose } from '../text/attachments'
import { isOwnReport, type Mention, type Term } from '../text/mentions'
import { RANGE_GAP_PATTERN } from '../text/quantities'
import type { TokenKind } from '../text/token'
import type { SpokenSentence } from '../transcript/spokenSentences'
import type { SpokenFact } from './spokenFact'

/** `three times a day`, `twice daily` */
const ENGLISH_COUNT = String.raw`(?:once|twice|\w+ times) (?:(?:a|per|each) (?:day|week|month)|daily|weekly)`
/** `every four to six hours`, `every other day` */
const ENGLISH_INTERVAL = String.raw`every (?:\w+ (?:to \w+ )?hours|other day|day|morning|night|week)`
const ENGLISH_TIME =
  'daily|weekly|nightly|(?:a|per) (?:day|week)|at night|at bedtime|in the morning'
/** `1日3回`, `週に一回` */
const JAPANESE_COUNT = '(?:[1１一]日|週|朝|夕)に?[1-6１-６一二三四五六]回'
const JAPANESE_TIME = '毎食後|朝夕|朝晩|毎朝|朝食後|夕食後|寝る前|就寝前'
const SCHEDULE = [
  ENGLISH_COUNT,
  ENGLISH_INTERVAL,
  ENGLISH_TIME,
  JAPANESE_COUNT,
  JAPANESE_TIME,
].join('|')
const AS_NEEDED = 'as needed|when needed|as required|頓服'
const SEPARATOR = '[\\s,、を]*'
const DIRECTIONS_PATTERN = new RegExp(
  `${SEPARATOR}(${SCHEDULE})?${SEPARATOR}(${AS_NEEDED})?`,
  'iy'
)

const UNIT_LABELS: Record<Language, Partial<Record<string, string>>> = {
  en: { ml: 'mL', unit: 'units', meq: 'mEq' },
  // ミリ stays as spoken, because it can mean mg or mL.
  ja: { ml: 'mL', unit: '単位', meq: 'mEq', mcg: 'μg', milli: 'ミリ' },
}

/** Returns the schedule that is spoken straight after the dose. */
function readDirections(text: string, offset: number): string[] {
  DIRECTIONS_PATTERN.lastIndex = offset
  return DIRECTIONS_PATTERN.exec(text)?.slice(1).filter(Boolean) ?? []
}

/** Returns the verb that governs the dose, which precedes it in English and follows it in Japanese. */
function findActionKind(
  dose: Mention,
  { tokens }: SpokenSentence,
  language: Language
): TokenKind | undefined {
  const actions = tokens.filter(
    ({ kind }) => kind === 'prescribing' || kind === 'stopping'
  )
  // In `I took warfarin 5 mg but stopped it`, the last verb has no drug of its own.
  const lastToken = tokens
    .filter((token) => token.kind === 'drug' || actions.includes(token))
    .at(-1)
  if (language === 'en' && lastToken?.kind === 'stopping') return 'stopping'
  const action =
    language === 'en'
      ? actions.filter(({ start }) => start < dose.start).at(-1)
      : actions.find(({ start }) => start > dose.start)
  return action?.kind
}

/** In `half of the 5 mg tablet`, the strength is not the dose. */
function hasSplitTablet({ mentions }: SpokenSentence): boolean {
  return mentions.some((mention) => mention.key === '0.5' && !isDose(mention))
}

/** Returns `400-600` for the end of a spoken range, and otherwise the value; `from 20 to 40` is a change. */
function formatAmount(
  dose: Mention,
  previous: Mention | undefined,
  text: string
): string {
  const isRange =
    previous?.quantity &&
    RANGE_GAP_PATTERN.test(text.slice(previous.end, dose.start)) &&
    !/from\s*$/i.test(text.slice(0, previous.start))
  return isRange ? `${previous.key}-${dose.key}` : dose.key
}

function formatMedication(
  drug: Term,
  amount: string,
  unit: string,
  directions: string[],
  language: Language
): string {
  const unitLabel = UNIT_LABELS[language][unit] ?? unit
  if (language === 'ja') {
    return `${[drug.text + amount + unitLabel, ...directions].join(' ')}。`
  }
  const name = drug.text.charAt(0).toUpperCase() + drug.text.slice(1)
  return `${[name, amount, unitLabel, ...directions].filter(Boolean).join(' ')}.`
}

export function findSpokenMedications(
  sentence: SpokenSentence,
  language: Language
): SpokenFact[] {
  return sentence.mentions.flatMap((dose, index): SpokenFact[] => {
    const drug = dose.subject
    if (drug?.kind !== 'drug' || !isOwnReport(dose)) return []
    const { turnText, segmentIndex } = sentence
    const directions = readDirections(turnText, Math.max(dose.end, drug.end))
    // A schedule makes the bare number of `metformin 500 twice a day` a dose.
    if (!isDose(dose) && directions.length === 0) return []
    const actionKind = findActionKind(dose, sentence, language)
    if (actionKind === 'stopping' || hasSplitTablet(sentence)) return []
    const amount = formatAmount(dose, sentence.mentions[index - 1], turnText)
    const isPlanned =
      actionKind === 'prescribing' && sentence.speaker !== 'patient'
    return [
      {
        key: drug.key,
        omission: {
          kind: 'medication',
          soapKey: isPlanned ? 'p' : 's',
          text: formatMedication(
            drug,
            amount,
            dose.quantity?.unit ?? '',
            directions,
            language
          ),
          segmentIndex,
        },
        isInLine: (lineMentions) =>
          lineMentions.some(({ subject }) => subject?.key === drug.key),
      },
    ]
  })
}
