import type { MaskSpan } from '@/types/maskSpan'
import { getOriginalKey } from './matching/tokenize'
import { createPlaceholderGenerator } from './placeholders'

export type Identifier = Pick<MaskSpan, 'type' | 'original'>

/** Appends a span for each new identifier. Returns `maskMap` itself if there is none. */
export function appendSpans(
  maskMap: MaskSpan[],
  identifiers: Identifier[],
  reservedPlaceholders: string[]
): MaskSpan[] {
  const knownKeys = new Set(
    maskMap.map((span) => getOriginalKey(span.original))
  )
  const generatePlaceholder = createPlaceholderGenerator(
    maskMap,
    reservedPlaceholders
  )
  const newSpans: MaskSpan[] = []
  for (const { type, original } of identifiers) {
    const key = getOriginalKey(original)
    if (knownKeys.has(key)) continue
    knownKeys.add(key)
    const placeholder = generatePlaceholder(type)
    newSpans.push({ type, placeholder, original, userUnmasked: false })
  }
  return newSpans.length === 0 ? maskMap : [...maskMap, ...newSpans]
}
