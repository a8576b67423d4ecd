import type { Language } from '@/types/language'
import { findAllergens, isAllergy, REACTIONS } from '../transcript/allergens'
import type { SpokenSentence } from '../transcript/spokenSentences'
import type { SpokenFact } from './spokenFact'

const FORMAT_BY_LANGUAGE = {
  en: (allergen: string): string => `Allergy: ${allergen}.`,
  ja: (allergen: string): string => `アレルギー：${allergen}。`,
}

export function findSpokenAllergies(
  sentence: SpokenSentence,
  language: Language
): SpokenFact[] {
  return findAllergens(sentence).map(({ allergen, segmentIndex }) => ({
    key: allergen.key,
    omission: {
      kind: 'allergy',
      soapKey: 's',
      text: FORMAT_BY_LANGUAGE[language](allergen.text),
      segmentIndex,
    },
    isInLine: (lineMentions) =>
      lineMentions.some(({ key }) => key === allergen.key) &&
      lineMentions.some(
        (mention) =>
          mention.polarity !== 'negated' &&
          (isAllergy(mention) || REACTIONS.includes(mention.key))
      ),
  }))
}
