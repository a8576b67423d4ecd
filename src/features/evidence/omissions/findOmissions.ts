import type { Language } from '@/types/language'
import type { Omission } from '../evidenceTypes'
import type { Mention } from '../text/mentions'
import type { TranscriptIndex } from '../transcript/transcriptIndex'
import { findSpokenAllergies } from './allergies'
import { findSpokenMedications } from './medications'
import { findSpokenVitalSigns } from './vitalSigns'

const FACT_FINDERS = [
  findSpokenAllergies,
  findSpokenMedications,
  findSpokenVitalSigns,
]

/** Returns the allergies, then the drugs with doses, then the vital signs that no line holds. */
export function findOmissions(
  mentionsByLine: Mention[][],
  { sentences }: TranscriptIndex,
  language: Language
): Omission[] {
  return FACT_FINDERS.flatMap((findFacts) => {
    const facts = sentences.flatMap((sentence) => findFacts(sentence, language))
    const lastFactByKey = new Map(facts.map((fact) => [fact.key, fact]))
    return [...lastFactByKey.values()]
      .filter((fact) => !mentionsByLine.some(fact.isInLine))
      .map(({ omission }) => omission)
  })
}
