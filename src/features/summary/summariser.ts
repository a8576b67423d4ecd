import type { MaskedText } from '@/features/masking/maskedText'
import type { Language } from '@/types/language'
import type { Speaker } from '@/types/segment'
import type { Soap } from '@/types/soap'
import type { SummaryPreset } from '@/types/summaryRequest'

declare const lanTextBrand: unique symbol

/** Unmasked text for a custom server on the LAN. Only `prepareOutgoingText` builds it. */
export type LanText = string & { readonly [lanTextBrand]: true }

export interface SummaryTurn {
  speaker: Speaker
  text: MaskedText | LanText
}

export interface SummaryOptions {
  language: Language
  signal: AbortSignal
  /** Receives the sections so far, from a route that streams. */
  onPartialSoap?: (soap: Soap) => void
}

/** Implemented by the built-in model and by a cloud or custom server. */
export interface Summariser {
  /** Sections outside `preset.sections` are empty. Rejects with an `AppError`. */
  summarise(
    maskedText: SummaryTurn[],
    preset: SummaryPreset,
    options: SummaryOptions
  ): Promise<Soap>
}
