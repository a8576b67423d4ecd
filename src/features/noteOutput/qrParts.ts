import { toMaskedText, type MaskedText } from '@/features/masking/maskedText'
import type { MaskSpan } from '@/types/maskSpan'
import type { ScannerProfile } from '@/types/scannerProfile'
import { splitIntoChunks } from './splitIntoChunks'
import { canEncodeCharacter, encodeText, getSizeBytes } from './textEncoding'
import { transliterateText } from './transliterateText'

// Both limits include the header. 858 bytes fill a version 20 code at level L.
const MAX_PART_CHARACTER_COUNT = 800
const MAX_PART_SIZE_BYTES = 858

const LINE_SEPARATORS: Record<ScannerProfile['lineSeparator'], string> = {
  lf: '\n',
  crlf: '\r\n',
  cr: '\r',
  space: ' ',
  slash: ' / ',
}

export interface QrPart {
  /** What the scanner types, with the header if the profile has one. */
  text: string
  bytes: Uint8Array
}

interface QrContent {
  /** Empty when there are `unsupportedCharacters`, so no altered note reaches a chart. */
  parts: QrPart[]
  unsupportedCharacters: string[]
}

function formatHeader(partNumber: number, partCount: number): string {
  return `${partNumber}/${partCount}|`
}

function splitIntoBodies(
  text: string,
  profile: ScannerProfile,
  assumedPartCount = 1
): string[] {
  const headerLength = profile.hasHeader
    ? formatHeader(assumedPartCount, assumedPartCount).length
    : 0
  const bodies = splitIntoChunks(text, {
    maxCharacterCount: MAX_PART_CHARACTER_COUNT - headerLength,
    maxSizeBytes: MAX_PART_SIZE_BYTES - headerLength,
    getSizeBytes: (character) => getSizeBytes(character, profile.encoding),
  })
  const hasLongerHeader =
    String(bodies.length).length > String(assumedPartCount).length
  return hasLongerHeader
    ? splitIntoBodies(text, profile, bodies.length)
    : bodies
}

/** Returns the QR codes of `maskedText` in the form that `profile` describes. */
export function buildQrParts(
  maskedText: MaskedText,
  profile: ScannerProfile,
  maskMap: MaskSpan[]
): QrContent {
  const spelledText = transliterateText(maskedText, profile.encoding)
  const unsupportedCharacters = [...new Set(spelledText)].filter(
    (character) => !canEncodeCharacter(character, profile.encoding)
  )
  if (unsupportedCharacters.length > 0) {
    return { parts: [], unsupportedCharacters }
  }

  // Spelling out "Zoë" or joining two lines can produce an original.
  const scannerText = toMaskedText(
    spelledText.replaceAll('\n', LINE_SEPARATORS[profile.lineSeparator]),
    maskMap
  )
  const bodies = splitIntoBodies(scannerText, profile)
  const parts = bodies.map((body, index) => {
    const text = profile.hasHeader
      ? formatHeader(index + 1, bodies.length) + body
      : body
    return { text, bytes: encodeText(text, profile.encoding) }
  })
  return { parts, unsupportedCharacters }
}
