import type { MaskSpan } from '@/types/maskSpan'
import { findMaskRanges } from './findMaskRanges'

export interface TextPart {
  text: string
  /** Null for text between spans. */
  span: MaskSpan | null
}

/** Splits `text` at the spans of `maskMap`, without replacing anything. */
export function splitText(text: string, maskMap: MaskSpan[]): TextPart[] {
  const parts: TextPart[] = []
  let offset = 0
  for (const { start, end, span } of findMaskRanges(text, maskMap)) {
    parts.push({ text: text.slice(offset, start), span: null })
    parts.push({ text: text.slice(start, end), span })
    offset = end
  }
  parts.push({ text: text.slice(offset), span: null })
  return parts.filter((part) => part.text !== '')
}
