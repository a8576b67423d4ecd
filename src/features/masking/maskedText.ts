import type { MaskSpan } from '@/types/maskSpan'
import { splitText } from './matching/splitText'

declare const maskedTextBrand: unique symbol

/** Text that may leave the phone. The cast in this module is its only source. */
export type MaskedText = string & { readonly [maskedTextBrand]: true }

/** Replaces every original with its placeholder, ignoring `userUnmasked`. Idempotent. */
export function toMaskedText(text: string, maskMap: MaskSpan[]): MaskedText {
  return splitText(text, maskMap)
    .map((part) => part.span?.placeholder ?? part.text)
    .join('') as MaskedText
}
