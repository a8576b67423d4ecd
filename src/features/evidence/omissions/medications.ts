import type { Language } from '@/types/language'
import { isDose } from '../text/attachments'
import type { Term } from '../text/mentions'
import type { SpokenSentence } from '../transcript/spokenSentences'
import type { TranscriptIndex } from '../transcript/transcriptIndex'
import { CORRECTION_PATTERN } from './qualifiers'
import type { SpokenFact } from './spokenFact'
import { findVerb, readStatedDose, type StatedDose } from './statedDoses'

const UNIT_LABELS: Record<Language, Partial<Record<string, string>>> = {
  en: { ml: 'mL', unit: 'units', meq: 'mEq' },
  // ミリ stays as spoken, because it can mean mg or mL.
  ja: { ml: 'mL', unit: '単位', meq: 'mEq', mcg: 'μg', milli: 'ミリ' },
}

/** `Take` prescribes only as an order; `you take` is history. */
const IMPERATIVE_PATTERN = /^\s*(?:(?:so|please|just),? )*(?:take|use)\b/i

function formatMedication(
  { drug, amount, unit, directions }: StatedDose,
  language: Language
): string {
  const unitLabel = UNIT_LABELS[language][unit] ?? unit
  if (language === 'ja') {
    return `${[drug.text + amount + unitLabel, ...directions].join(' ')}。`
  }
  const name = drug.text.charAt(0).toUpperCase() + drug.text.slice(1)
  return `${[name, amount, unitLabel, ...directions].filter(Boolean).join(' ')}.`
}

/** Whether the drug is stopped or refused in this turn or later, or the next sentence takes the dose back. */
function isWithdrawn(
  drug: Term,
  sentenceIndex: number,
  index: TranscriptIndex,
  language: Language
): boolean {
  const [sentence, next] = index.sentences.slice(
    sentenceIndex,
    sentenceIndex + 2
  )
  if (!sentence || CORRECTION_PATTERN.test(next?.text ?? '')) return true
  return (index.mentionsByKey.get(drug.key) ?? []).some(
    (spoken) =>
      spoken.sentence.segmentIndex >= sentence.segmentIndex &&
      (spoken.polarity === 'negated' ||
        findVerb(spoken, spoken.sentence, language)?.kind === 'stopping')
  )
}

/** Returns each drug with the last sentence that gives it a value, since a later dose replaces an earlier one. */
function findLastDosedDrugs(
  sentences: SpokenSentence[]
): { drug: Term; sentence: SpokenSentence; sentenceIndex: number }[] {
  const entries = sentences.flatMap((sentence, sentenceIndex) =>
    sentence.mentions.flatMap((value) =>
      value.subject?.kind === 'drug' &&
      (isDose(value) || readStatedDose(value.subject, sentence)) &&
      value.polarity !== 'hypothetical'
        ? { drug: value.subject, sentence, sentenceIndex }
        : []
    )
  )
  return [...new Map(entries.map((entry) => [entry.drug.key, entry])).values()]
}

export function findSpokenMedications(
  index: TranscriptIndex,
  language: Language
): SpokenFact[] {
  return findLastDosedDrugs(index.sentences).flatMap(
    ({ drug, sentence, sentenceIndex }): SpokenFact[] => {
      const dose = readStatedDose(drug, sentence)
      if (!dose || isWithdrawn(drug, sentenceIndex, index, language)) return []
      const isPlanned =
        sentence.speaker !== 'patient' &&
        (findVerb(drug, sentence, language)?.kind === 'prescribing' ||
          IMPERATIVE_PATTERN.test(sentence.text))
      return [
        {
          key: drug.key,
          omission: {
            kind: 'medication',
            soapKey: isPlanned ? 'p' : 's',
            text: formatMedication(dose, language),
            segmentIndex: sentence.segmentIndex,
          },
          isInLine: (lineMentions) =>
            lineMentions.some(({ subject }) => subject?.key === drug.key),
        },
      ]
    }
  )
}
