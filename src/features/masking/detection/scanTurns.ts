import type { Language } from '@/types/language'
import type { Turn } from '@/types/segment'
import type { Identifier } from '../appendSpans'
import { normalizeText } from '../matching/tokenize'
import { findPlaceholders } from '../placeholders'
import { INITIAL_DIALOGUE_STATE, type DialogueState } from './dialogueState'
import { scanLine } from './scanLine'

export interface TurnScan {
  text: string
  identifiers: Identifier[]
  placeholders: string[]
  /** The state after this turn. */
  state: DialogueState
}

const SPACE_PATTERN = /[^\S\n]{2,}|[^\S\n ]/g

function scanTurn(
  text: string,
  language: Language,
  initialState: DialogueState
): TurnScan {
  const normalizedText = normalizeText(text).replace(SPACE_PATTERN, ' ')
  let state = initialState
  const identifiers = normalizedText.split('\n').flatMap((line) => {
    const lineScan = scanLine(line.trim(), language, state)
    state = lineScan.state
    return lineScan.identifiers
  })
  const placeholders = findPlaceholders(normalizedText)
  return { text, identifiers, placeholders, state }
}

/**
 * Reuses `previousScans` up to the first changed turn. Speakers are ignored:
 * they are unknown without a voiceprint, and change while recording.
 */
export function scanTurns(
  turns: Turn[],
  language: Language,
  previousScans: TurnScan[] = []
): TurnScan[] {
  const changedIndex = previousScans.findIndex(
    (scan, index) => scan.text !== turns[index]?.text
  )
  const scans = previousScans.slice(
    0,
    changedIndex < 0 ? undefined : changedIndex
  )
  for (const { text } of turns.slice(scans.length)) {
    const state = scans.at(-1)?.state ?? INITIAL_DIALOGUE_STATE
    scans.push(scanTurn(text, language, state))
  }
  return scans
}
