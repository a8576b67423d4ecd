import { toMaskedText } from '@/features/masking/maskedText'
import type { Language } from '@/types/language'
import type { ScannerProfile } from '@/types/scannerProfile'
import { buildQrParts, type QrPart } from './qrParts'

// The punctuation differs between keyboard layouts, which a scanner must match.
const ENGLISH_TEST_TEXT = 'Scanner test: [OK] (1+2=3)\n37.5 °C, 50 µg, ≥ 95%'
const JAPANESE_TEST_TEXT =
  '読み取りテスト: [OK] (1+2=3)\n体温 37.5℃、50 µg、≥ 95%'

/** Returns codes with no patient data that exercise each option of `profile`. */
export function buildTestCodeParts(
  profile: ScannerProfile,
  language: Language
): QrPart[] {
  const isJapanese =
    profile.encoding === 'shiftJis' ||
    (profile.encoding === 'utf8' && language === 'ja')
  const text = isJapanese ? JAPANESE_TEST_TEXT : ENGLISH_TEST_TEXT
  return buildQrParts(toMaskedText(text, []), profile, []).parts
}
