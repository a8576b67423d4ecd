import type { MaskSpan, MaskType } from '@/types/maskSpan'

/** For example `[NAME1]`. The digit limit keeps `[PHONE7700900123]` maskable. */
export const PLACEHOLDER_SOURCE =
  '\\[(?:NAME|ADDRESS|DOB|PHONE)[1-9][0-9]{0,4}\\]'

export const PLACEHOLDER_PATTERN = new RegExp(PLACEHOLDER_SOURCE, 'g')

export function findPlaceholders(text: string): string[] {
  return text.match(PLACEHOLDER_PATTERN) ?? []
}

/** Returns a generator of placeholders that are in neither `maskMap` nor `reservedPlaceholders`. */
export function createPlaceholderGenerator(
  maskMap: MaskSpan[],
  reservedPlaceholders: string[]
): (type: MaskType) => string {
  const usedPlaceholders = new Set([
    ...maskMap.map((span) => span.placeholder),
    ...reservedPlaceholders,
  ])
  const lastNumbers = { name: 0, address: 0, dob: 0, phone: 0 }

  return (type) => {
    let placeholder: string
    do {
      lastNumbers[type] += 1
      placeholder = `[${type.toUpperCase()}${lastNumbers[type]}]`
    } while (usedPlaceholders.has(placeholder))
    return placeholder
  }
}
