import type { Language } from '@/types/language'
import type { Soap } from '@/types/soap'

const LINE_COUNT = 9

const LINE_BUILDERS: Record<Language, (lineNumber: number) => string> = {
  en: (lineNumber) =>
    `Day ${lineNumber}: 37.${lineNumber} °C, SpO₂ ≥ 94%, 50 µg given; Ménière’s | seen with [NAME2].`,
  ja: (lineNumber) =>
    `${lineNumber}日目：体温37.${lineNumber}℃、𠮟られて涙😀、長女[NAME2]と来院。`,
}

/** Sections that need several QR codes, with characters of every UTF-8 length. */
export function buildLongSoap(language: Language): Soap {
  const buildSection = (firstLineNumber: number): string =>
    Array.from({ length: LINE_COUNT }, (_, index) =>
      LINE_BUILDERS[language](firstLineNumber + index)
    ).join('\n')
  return {
    s: buildSection(10),
    o: buildSection(20),
    a: buildSection(30),
    // One line that no single code can hold.
    p: buildSection(40).replaceAll('\n', '').repeat(2),
  }
}

/** One code in any profile, with symbols that each encoding writes differently. */
export const SYMBOL_SOAP: Soap = {
  s: 'Seen with [NAME2].\nNo pain?',
  o: '37.8 °C, SpO₂ ≥ 94%',
  a: '',
  p: '50 µg × 2',
}

/** Several codes long. The second byte of 表, 能 and ソ is that of a backslash. */
export const SHIFT_JIS_SECTION = Array.from(
  { length: 40 },
  (_, index) => `${index + 1}日目：表情良好、肝機能正常、ﾌﾟﾚﾄﾞﾆｿﾞﾛﾝとソルデム。`
).join('\n')
