import type { MaskSpan } from '@/types/maskSpan'
import { splitText, type TextPart } from './matching/splitText'

const CONTEXT_LENGTH = 40

export interface SpanContext {
  before: string
  after: string
}

function toDisplayPart({ text, span }: TextPart): TextPart {
  if (!span) return { text, span }
  if (!span.userUnmasked) return { text: span.placeholder, span }
  return { text: text === span.placeholder ? span.original : text, span }
}

/** Splits raw or masked `text` into the parts that this phone shows. */
export function splitDisplayText(
  text: string,
  maskMap: MaskSpan[]
): TextPart[] {
  return splitText(text, maskMap).map(toDisplayPart)
}

function joinParts(parts: TextPart[]): string {
  return parts.map((part) => part.text).join('')
}

/** Masks raw or masked `text`, and shows the originals of `userUnmasked` spans. */
export function toDisplayText(text: string, maskMap: MaskSpan[]): string {
  return joinParts(splitDisplayText(text, maskMap))
}

// A cut inside a Latin word, a placeholder or a surrogate pair leaves a fragment.
const LEADING_FRAGMENT_PATTERN = /^(?:[\w']+\]?|\]|[\udc00-\udfff])/
const TRAILING_FRAGMENT_PATTERN = /(?:\[?[\w']+|\[|[\ud800-\udbff])$/

function truncateStart(text: string): string {
  const line = text.slice(text.lastIndexOf('\n') + 1)
  if (line.length <= CONTEXT_LENGTH) return line
  const tail = line.slice(-CONTEXT_LENGTH)
  return `…${tail.replace(LEADING_FRAGMENT_PATTERN, '').trimStart()}`
}

function truncateEnd(text: string): string {
  const [line = ''] = text.split('\n', 1)
  if (line.length <= CONTEXT_LENGTH) return line
  const head = line.slice(0, CONTEXT_LENGTH)
  return `${head.replace(TRAILING_FRAGMENT_PATTERN, '').trimEnd()}…`
}

/**
 * Returns the display text around the first occurrence of `span` in `texts`,
 * within its line and shortened with an ellipsis, or null if there is none.
 */
export function findSpanContext(
  span: MaskSpan,
  texts: string[],
  maskMap: MaskSpan[]
): SpanContext | null {
  for (const text of texts) {
    const parts = splitDisplayText(text, maskMap)
    const partIndex = parts.findIndex(
      (part) => part.span?.placeholder === span.placeholder
    )
    if (partIndex < 0) continue
    return {
      before: truncateStart(joinParts(parts.slice(0, partIndex))),
      after: truncateEnd(joinParts(parts.slice(partIndex + 1))),
    }
  }
  return null
}
