import { extendMaskMap } from '@/features/masking/maskMap'
import { toMaskedText } from '@/features/masking/maskedText'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note, SummaryVersion } from '@/types/note'
import { mapSoap, splitLines } from '@/types/soap'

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

/** Adds the identifiers found in `lines` to the note's mask map. */
export function extendNoteMasking(note: Note, lines: string[]): Note {
  const turns = lines.map((text) => ({ speaker: 'unknown' as const, text }))
  return applyMaskMap(note, extendMaskMap(note.maskMap, turns, note.language))
}
