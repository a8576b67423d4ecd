import { extendMaskMap } from '@/features/masking/maskMap'
import { toMaskedText } from '@/features/masking/maskedText'
import { findPlaceholders } from '@/features/masking/placeholders'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note, SummaryVersion } from '@/types/note'
import type { Turn } from '@/types/segment'
import { mapSoap, splitLines } from '@/types/soap'
import { listSummaryLines } from './noteTexts'

function toTurn(text: string): Turn {
  return { speaker: 'unknown', text }
}

export function maskLines(lines: string[], maskMap: MaskSpan[]): string[] {
  return lines.map((line) => toMaskedText(line, maskMap))
}

export function maskSection(text: string, maskMap: MaskSpan[]): string {
  return maskLines(splitLines(text), maskMap).join('\n')
}

function maskVersion<Version extends SummaryVersion>(
  version: Version,
  maskMap: MaskSpan[]
): Version {
  return {
    ...version,
    soap: mapSoap(version.soap, (text) => maskSection(text, maskMap)),
    acceptedLines: maskLines(version.acceptedLines, maskMap),
  }
}

/** Masks every stored line with `maskMap`, so that equal lines stay equal. */
export function applyMaskMap(note: Note, maskMap: MaskSpan[]): Note {
  if (maskMap === note.maskMap) return note
  return {
    ...maskVersion(note, maskMap),
    maskMap,
    capturedLines: maskLines(note.capturedLines, maskMap),
    previousSummary:
      note.previousSummary && maskVersion(note.previousSummary, maskMap),
  }
}

/** Adds the identifiers found in `turns` to the note's mask map. */
export function maskNewTurns(note: Note, turns: Turn[]): Note {
  // A summariser can invent a placeholder, which a new span must not take.
  const placeholderTurn = toTurn(
    listSummaryLines(note).flatMap(findPlaceholders).join(' ')
  )
  return applyMaskMap(
    note,
    extendMaskMap(note.maskMap, [...turns, placeholderTurn], note.language)
  )
}

/** Adds the identifiers found in typed, captured or summarised `lines` to the note's mask map. */
export function maskNewLines(note: Note, lines: string[]): Note {
  return maskNewTurns(note, lines.map(toTurn))
}
