import { toDisplayText } from '@/features/masking/displayText'
import { toMaskedText, type MaskedText } from '@/features/masking/maskedText'
import type { Language } from '@/types/language'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note } from '@/types/note'
import { splitLines, type SoapKey } from '@/types/soap'
import { getSectionKeys } from './noteSections'

/** Chart text follows the visit's language, not the interface's. */
const EMPTY_SECTION_TEXTS: Record<Language, string> = {
  en: 'Not discussed',
  ja: '言及なし',
}

function formatSection(note: Note, soapKey: SoapKey): string {
  const text = splitLines(note.soap[soapKey]).join('\n')
  return text === '' ? EMPTY_SECTION_TEXTS[note.language] : text
}

/** A single section has no heading, because it is pasted into its own chart field. */
function formatNote(note: Note, soapKey?: SoapKey): string {
  if (soapKey) return formatSection(note, soapKey)
  return getSectionKeys(note)
    .map((key) => `${key.toUpperCase()}: ${formatSection(note, key)}`)
    .join('\n')
}

/** Returns the text for the local-only clipboard, with `userUnmasked` spans shown. */
export function formatDisplayNote(note: Note, soapKey?: SoapKey): string {
  return toDisplayText(formatNote(note, soapKey), note.maskMap)
}

/** Returns the text for a QR code or the shared clipboard. */
export function formatMaskedNote(note: Note, soapKey?: SoapKey): MaskedText {
  return toMaskedText(formatNote(note, soapKey), note.maskMap)
}

/** Returns the spans that `formatDisplayNote` shows and `formatMaskedNote` keeps masked. */
export function findKeptMaskedSpans(note: Note, soapKey?: SoapKey): MaskSpan[] {
  const maskedText = formatMaskedNote(note, soapKey)
  return note.maskMap.filter(
    (span) => span.userUnmasked && maskedText.includes(span.placeholder)
  )
}
