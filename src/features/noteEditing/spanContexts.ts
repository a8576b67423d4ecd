import {
  findSpanContext,
  splitDisplayText,
  type SpanContext,
} from '@/features/masking/displayText'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note } from '@/types/note'
import { listNoteTexts } from './noteTexts'

export interface SpanWithContext {
  span: MaskSpan
  /** Null for a span that occurs only in the preset or in text since deleted. */
  context: SpanContext | null
}

/** Reads the note once, however many spans it has. */
export function listSpansWithContext(note: Note): SpanWithContext[] {
  const { maskMap } = note
  const firstTextByPlaceholder = new Map<string, string>()
  for (const text of listNoteTexts(note)) {
    for (const { span } of splitDisplayText(text, maskMap)) {
      if (span && !firstTextByPlaceholder.has(span.placeholder)) {
        firstTextByPlaceholder.set(span.placeholder, text)
      }
    }
  }
  return maskMap.map((span) => {
    const text = firstTextByPlaceholder.get(span.placeholder) ?? ''
    return { span, context: findSpanContext(span, [text], maskMap) }
  })
}
