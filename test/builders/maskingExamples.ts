import { toMaskedText } from '@/features/masking/maskedText'
import { extendMaskMap } from '@/features/masking/maskMap'
import { splitText } from '@/features/masking/matching/splitText'
import type { Language } from '@/types/language'
import type { MaskType } from '@/types/maskSpan'
import type { Turn } from '@/types/segment'

const TURN_SEPARATOR = ' // '

export function toTurns(...texts: string[]): Turn[] {
  return texts.map((text) => ({ speaker: 'unknown', text }))
}

export function maskTexts(
  texts: string[],
  language: Language = 'en'
): string[] {
  const maskMap = extendMaskMap([], toTurns(...texts), language)
  return texts.map((text) => toMaskedText(text, maskMap))
}

/**
 * Removes the braces from `example`, masks its turns, and puts braces around
 * each span of `type` and angle brackets around any other. The result equals
 * `example` when exactly its marked text is masked.
 */
export function markSpans(
  example: string,
  type: MaskType,
  language: Language = 'en'
): string {
  const texts = example.replace(/[{}<>]/g, '').split(TURN_SEPARATOR)
  const maskMap = extendMaskMap([], toTurns(...texts), language)
  const markText = (text: string): string =>
    splitText(text, maskMap)
      .map((part) => {
        if (!part.span) return part.text
        return part.span.type === type ? `{${part.text}}` : `<${part.text}>`
      })
      .join('')
  return texts.map(markText).join(TURN_SEPARATOR)
}
