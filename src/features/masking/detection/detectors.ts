import { HIRAGANA, KANJI, KATAKANA } from '../patternParts'
import { createBirthDateDetector } from './birthDates'
import type { Detector } from './detector'
import { emailDetector } from './emails'
import { englishAddressDetector } from './english/addresses'
import { ENGLISH_DATE_GRAMMAR } from './english/dateGrammar'
import { englishNameDetector } from './english/names'
import { ENGLISH_PHONE_GRAMMAR } from './english/phoneGrammar'
import { spelledNameDetector } from './english/spelledNames'
import { titledNameDetector } from './english/titledNames'
import { japaneseAddressDetector } from './japanese/addresses'
import { JAPANESE_DATE_GRAMMAR } from './japanese/dateGrammar'
import { kanjiDescriptionDetector } from './japanese/kanjiDescriptions'
import { japaneseNameDetector } from './japanese/names'
import { JAPANESE_PHONE_GRAMMAR } from './japanese/phoneGrammar'
import { createPhoneNumberDetector } from './phoneNumbers'
import { postcodeDetector } from './postcodes'
import { recordNumberDetector } from './recordNumbers'

const JAPANESE_PATTERN = new RegExp(`[${KANJI}${HIRAGANA}${KATAKANA}〇]`)
const LATIN_PATTERN = /[A-Za-z0-9]/

/** Names come last, so that `April` in a date and `Victoria` in a street are not people. */
const DETECTORS: { detector: Detector; script?: 'japanese' | 'latin' }[] = [
  { detector: emailDetector },
  { detector: recordNumberDetector },
  {
    detector: createBirthDateDetector(JAPANESE_DATE_GRAMMAR),
    script: 'japanese',
  },
  { detector: createBirthDateDetector(ENGLISH_DATE_GRAMMAR), script: 'latin' },
  { detector: postcodeDetector },
  { detector: japaneseAddressDetector, script: 'japanese' },
  {
    detector: createPhoneNumberDetector(JAPANESE_PHONE_GRAMMAR),
    script: 'japanese',
  },
  {
    detector: createPhoneNumberDetector(ENGLISH_PHONE_GRAMMAR),
    script: 'latin',
  },
  { detector: englishAddressDetector, script: 'latin' },
  { detector: kanjiDescriptionDetector, script: 'japanese' },
  { detector: japaneseNameDetector, script: 'japanese' },
  { detector: spelledNameDetector, script: 'latin' },
  { detector: englishNameDetector, script: 'latin' },
  { detector: titledNameDetector, script: 'latin' },
]

/** Selects by the scripts in `text`, since either can occur in a visit of either language. */
export function selectDetectors(text: string): Detector[] {
  const hasScript = {
    japanese: JAPANESE_PATTERN.test(text),
    latin: LATIN_PATTERN.test(text),
  }
  return DETECTORS.filter(({ script }) => !script || hasScript[script]).map(
    ({ detector }) => detector
  )
}
