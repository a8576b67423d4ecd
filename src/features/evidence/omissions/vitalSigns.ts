import type { Language } from '@/types/language'
import { isOwnReport, type Mention } from '../text/mentions'
import { isDuration } from '../text/quantities'
import type { SpokenSentence } from '../transcript/spokenSentences'
import type { TranscriptIndex } from '../transcript/transcriptIndex'
import { INDIRECT_READING_PATTERN, OTHER_PERSON_PATTERN } from './qualifiers'
import type { SpokenFact } from './spokenFact'

interface VitalSign {
  key: string
  /** The plausible range of each of its values. */
  ranges: [min: number, max: number][]
  /** `#` stands for the values. */
  templates: Record<Language, string>
}

const VITAL_SIGNS: VitalSign[] = [
  {
    key: 'blood pressure',
    ranges: [
      [60, 280],
      [30, 160],
    ],
    templates: { en: 'BP #.', ja: '血圧#。' },
  },
  {
    key: 'pulse',
    ranges: [[25, 250]],
    templates: { en: 'Pulse #.', ja: '脈拍#。' },
  },
  {
    key: 'temperature',
    ranges: [[33, 43]],
    templates: { en: 'Temp # °C.', ja: '体温#℃。' },
  },
  {
    key: 'temperature',
    ranges: [[92, 109]],
    templates: { en: 'Temp # °F.', ja: '体温#°F。' },
  },
  {
    key: 'oxygen saturation',
    ranges: [[50, 100]],
    templates: { en: 'SpO2 #%.', ja: 'SpO2 #%。' },
  },
  {
    key: 'respiratory rate',
    ranges: [[5, 70]],
    templates: { en: 'Respiratory rate #.', ja: '呼吸数#。' },
  },
]

/** A threshold, or a reading from home or from another day, does not belong among today's findings. */
function isMeasuredInVisit({
  speaker,
  questionType,
  tokens,
  text,
}: SpokenSentence): boolean {
  return (
    speaker !== 'patient' &&
    !questionType &&
    !INDIRECT_READING_PATTERN.test(text) &&
    !OTHER_PERSON_PATTERN.test(text) &&
    !tokens.some(
      ({ kind, quantity }) =>
        kind === 'pastTime' ||
        kind === 'history' ||
        (isDuration(quantity) && quantity?.unit !== 'minute')
    )
  )
}

/** In `a fever of 38` and `熱は38度`, the finding names the measurement. */
function getMeasuredKey(
  mention: Mention,
  previous?: Mention
): string | undefined {
  if (!mention.quantity) return undefined
  return previous?.key === 'fever' ? 'temperature' : mention.subject?.key
}

function readValues(
  { key, ranges }: VitalSign,
  mentions: Mention[]
): number[] | null {
  const values = mentions
    .filter(
      (mention, index) =>
        getMeasuredKey(mention, mentions[index - 1]) === key &&
        isOwnReport(mention)
    )
    .map((mention) => Number(mention.key))
  const isPlausible =
    values.length === ranges.length &&
    ranges.every(([min, max], index) => {
      const value = values[index] ?? NaN
      return value >= min && value <= max
    })
  return isPlausible ? values : null
}

function readVitalSigns(
  sentence: SpokenSentence,
  language: Language
): SpokenFact[] {
  return VITAL_SIGNS.flatMap((vitalSign): SpokenFact[] => {
    const values = readValues(vitalSign, sentence.mentions)
    if (!values) return []
    const { key, templates } = vitalSign
    return [
      {
        key,
        omission: {
          kind: 'vitalSign',
          soapKey: 'o',
          text: templates[language].replace('#', values.join('/')),
          segmentIndex: sentence.segmentIndex,
        },
        isInLine: (lineMentions) =>
          lineMentions.some(({ subject, key: value, quantity }) =>
            subject
              ? subject.key === key
              : Number(value) === values[0] && !isDuration(quantity)
          ),
      },
    ]
  })
}

export function findSpokenVitalSigns(
  { sentences }: TranscriptIndex,
  language: Language
): SpokenFact[] {
  return sentences
    .filter(
      (sentence) =>
        sentence.mentions.some(({ quantity }) => quantity) &&
        isMeasuredInVisit(sentence)
    )
    .flatMap((sentence) => readVitalSigns(sentence, language))
}
