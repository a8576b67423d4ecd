import type { Language } from '@/types/language'
import { isAllergy, isReaction } from '../transcript/allergens'
import type { TranscriptIndex } from '../transcript/transcriptIndex'
import { OTHER_PERSON_PATTERN, OUTGROWN_ALLERGY_PATTERN } from './qualifiers'
import type { SpokenFact } from './spokenFact'

const FORMAT_BY_LANGUAGE = {
  en: (allergen: string): string => `Allergy: ${allergen}.`,
  ja: (allergen: string): string => `アレルギー：${allergen}。`,
}

export function findSpokenAllergies(
  { allergens }: TranscriptIndex,
  language: Language
): SpokenFact[] {
  return allergens
    .filter(
      ({ sentence: { text } }) =>
        !OTHER_PERSON_PATTERN.test(text) && !OUTGROWN_ALLERGY_PATTERN.test(text)
    )
    .map(({ allergen, sentence }) => ({
      key: allergen.key,
      omission: {
        kind: 'allergy',
        soapKey: 's',
        text: FORMAT_BY_LANGUAGE[language](allergen.text),
        segmentIndex: sentence.segmentIndex,
      },
      isInLine: (lineMentions) =>
        lineMentions.some(({ key }) => key === allergen.key) &&
        lineMentions.some(
          (mention) =>
            mention.polarity !== 'negated' &&
            (isAllergy(mention) || isReaction(mention))
        ),
    }))
}
