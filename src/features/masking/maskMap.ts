import type { Language } from '@/types/language'
import type { MaskSpan, MaskType } from '@/types/maskSpan'
import type { Turn } from '@/types/segment'
import { appendSpans } from './appendSpans'
import { FUNCTION_WORDS } from './detection/english/vocabulary'
import { scanTurns, type TurnScan } from './detection/scanTurns'
import { getOriginalKey } from './matching/tokenize'
import { findPlaceholders, PLACEHOLDER_PATTERN } from './placeholders'

export function appendScannedSpans(
  maskMap: MaskSpan[],
  scans: TurnScan[]
): MaskSpan[] {
  return appendSpans(
    maskMap,
    scans.flatMap((scan) => scan.identifiers),
    scans.flatMap((scan) => scan.placeholders)
  )
}

/**
 * Appends the identifiers in `turns`, which may be raw or masked text, and
 * returns `maskMap` itself if none is new. A new span never takes a
 * placeholder that occurs in `turns`.
 */
export function extendMaskMap(
  maskMap: MaskSpan[],
  turns: Turn[],
  language: Language
): MaskSpan[] {
  return appendScannedSpans(maskMap, scanTurns(turns, language))
}

const LETTER_OR_DIGIT_PATTERN = new RegExp('[\\p{L}\\p{N}]', 'u')

/** Leaves out initials and function words, which are not names by themselves. */
function splitFullName(name: string): string[] {
  return name
    .split(/[\s,、・]+/)
    .filter((part) => LETTER_OR_DIGIT_PATTERN.test(part))
    .filter(
      (part) =>
        !/^[a-z]\.?$|\d/i.test(part) && !FUNCTION_WORDS.has(part.toLowerCase())
    )
}

/**
 * Masks text that the detectors missed, or masks it again if the user had
 * unmasked it. Placeholders inside `original` are left out, and a new span
 * never takes a placeholder that occurs in `noteTexts`.
 */
export function addManualSpan(
  maskMap: MaskSpan[],
  original: string,
  type: MaskType,
  noteTexts: string[]
): MaskSpan[] {
  const originals = original
    .split(PLACEHOLDER_PATTERN)
    .flatMap((text) => text.split('\n'))
    .map((text) => text.trim())
    .filter((text) => LETTER_OR_DIGIT_PATTERN.test(text))
  const nameParts = type === 'name' ? originals.flatMap(splitFullName) : []
  const keys = new Set(originals.map(getOriginalKey))
  const needsRemasking = (span: MaskSpan): boolean =>
    span.userUnmasked && keys.has(getOriginalKey(span.original))

  const remaskedMap = maskMap.some(needsRemasking)
    ? maskMap.map((span) =>
        needsRemasking(span) ? { ...span, userUnmasked: false } : span
      )
    : maskMap
  return appendSpans(
    remaskedMap,
    [...originals, ...nameParts].map((text) => ({ type, original: text })),
    noteTexts.flatMap(findPlaceholders)
  )
}
