import Encoding from 'encoding-japanese'
import type { ScannerProfile } from '@/types/scannerProfile'

export type TextEncoding = ScannerProfile['encoding']

const PRINTABLE_ASCII_PATTERN = /^[ -~]$/
const UNPAIRED_SURROGATE_PATTERN = /^[\ud800-\udfff]$/

/** Every character of `text` must satisfy `canEncodeCharacter`. */
export function encodeText(text: string, encoding: TextEncoding): Uint8Array {
  return Uint8Array.from(
    Encoding.convert(Encoding.stringToCode(text), {
      from: 'UNICODE',
      to: encoding === 'shiftJis' ? 'SJIS' : 'UTF8',
    })
  )
}

export function getSizeBytes(
  character: string,
  encoding: TextEncoding
): number {
  return character < '\u0080' ? 1 : encodeText(character, encoding).length
}

/** The library writes `?` for a character that it lacks, so only a round trip tells. */
function isShiftJisCharacter(character: string): boolean {
  const decodedText = Encoding.convert(encodeText(character, 'shiftJis'), {
    from: 'SJIS',
    to: 'UNICODE',
    type: 'string',
  })
  return decodedText === character
}

/**
 * `character` is one code point. ASCII and Shift JIS refuse control characters
 * other than `\n`, which a keyboard-mode scanner would send as commands.
 */
export function canEncodeCharacter(
  character: string,
  encoding: TextEncoding
): boolean {
  if (character === '\n' || PRINTABLE_ASCII_PATTERN.test(character)) return true
  switch (encoding) {
    case 'utf8':
      return !UNPAIRED_SURROGATE_PATTERN.test(character)
    case 'ascii':
      return false
    case 'shiftJis':
      return character > '\u009f' && isShiftJisCharacter(character)
  }
}

export function canEncodeText(text: string, encoding: TextEncoding): boolean {
  return [...text].every((character) => canEncodeCharacter(character, encoding))
}
