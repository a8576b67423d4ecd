import type { Language } from '@/types/language'
import type { Turn } from '@/types/segment'
import type { Identifier } from '../appendSpans'
import { normalizeText } from '../matching/tokenize'
import { findPlaceholders } from '../placeholders'

export interface TurnScan {
  text: string
  identifiers: Identifier[]
  placeholders: string[]
}

const NAME_PATTERN =
  /(?:\b(?:Mr|Mrs|Ms|Miss|Dr)\.? |[Nn]ame is |Name: )([A-Z][a-z]+(?: [A-Z][a-z]+)?)|([一-鿿]{2,4})(?:さん|と申します)/g
const PHONE_PATTERN = /\d(?:[ -]?\d){8,14}/g

function detectIdentifiers(text: string): Identifier[] {
  const names = [...text.matchAll(NAME_PATTERN)].flatMap((match) =>
    (match[1] ?? match[2] ?? '').split(' ')
  )
  return [
    ...names.map((original): Identifier => ({ type: 'name', original })),
    ...(text.match(PHONE_PATTERN) ?? []).map((original): Identifier => ({
      type: 'phone',
      original,
    })),
  ]
}

export function scanTurns(
  turns: Turn[],
  _language: Language,
  previousScans: TurnScan[] = []
): TurnScan[] {
  return turns.map(({ text }, index) =>
    previousScans[index]?.text === text
      ? previousScans[index]
      : {
          text,
          identifiers: detectIdentifiers(normalizeText(text)),
          placeholders: findPlaceholders(text),
        }
  )
}
