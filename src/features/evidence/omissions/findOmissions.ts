import type { Language } from '@/types/language'
import type { Omission } from '../evidenceTypes'
import type { Mention } from '../text/mentions'
import type { TranscriptIndex } from '../transcript/transcriptIndex'
import { findSpokenAllergies } from './allergies'
import { findSpokenMedications } from './medications'
import type { SpokenFact } from './spokenFact'
import { findSpokenVitalSigns } from './vitalSigns'

const FACT_FINDERS = [
  findSpokenAllergies,
  findSpokenMedications,
  findSpokenVitalSigns,
]

/** Returns the allergies, then the drugs with doses, then the vital signs. */
export function findSpokenFacts(
  index: TranscriptIndex,
  language: Language
): SpokenFact[] {
  return FACT_FINDERS.flatMap((findFacts) => {
    const facts = findFacts(index, language)
    return [...new Map(facts.map((fact) => [fact.key, fact])).values()]
  })
}

export function findOmissions(
  facts: SpokenFact[],
  mentionsByLine: Mention[][]
): Omission[] {
  return facts
    .filter((fact) => !mentionsByLine.some(fact.isInLine))
    .map(({ omission }) => omission)
}
