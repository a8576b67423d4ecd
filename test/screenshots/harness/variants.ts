import type { Language } from '@/types/language'
import type { DISPLAYS } from '../../../dev/preview/displays'

export interface Variant {
  /** For example `ja-dark-320`. */
  name: string
  language: Language
  colorScheme: 'light' | 'dark'
  displayName: keyof typeof DISPLAYS
}

const DISPLAY_SUFFIXES = [
  ['smallPhone', '320'],
  ['phone', '390'],
  ['tablet', 'tablet'],
] as const

export const VARIANTS: Variant[] = (['en', 'ja'] as const).flatMap((language) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    DISPLAY_SUFFIXES.map(([displayName, suffix]) => ({
      name: `${language}-${colorScheme}-${suffix}`,
      language,
      colorScheme,
      displayName,
    }))
  )
)

export function getVariant(name: string): Variant {
  const variant = VARIANTS.find((candidate) => candidate.name === name)
  if (!variant) throw new Error(`No variant is named ${name}`)
  return variant
}
