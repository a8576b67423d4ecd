import { toMaskedText } from '@/features/masking/maskedText'
import { extendMaskMap } from '@/features/masking/maskMap'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note } from '@/types/note'
import type { SummaryPreset } from '@/types/summaryRequest'
import { maskTurns } from '../maskTurns'
import type { LanText, SummaryTurn } from '../summariser'

interface OutgoingText {
  turns: SummaryTurn[]
  preset: SummaryPreset
  /** The note's map, extended over the preset. */
  maskMap: MaskSpan[]
}

/** Returns all that a server is sent of `note`. */
export function prepareOutgoingText(
  note: Pick<Note, 'transcript' | 'preset' | 'maskMap' | 'language'>,
  isMasked: boolean
): OutgoingText {
  const { name, instructions, sections } = note.preset
  // The transcript is scanned again, so that no caller can send it with a stale map.
  const maskMap = [
    note.transcript,
    [{ speaker: 'unknown' as const, text: name }],
    [{ speaker: 'unknown' as const, text: instructions }],
  ].reduce(
    (spans, turns) => extendMaskMap(spans, turns, note.language),
    note.maskMap
  )

  if (!isMasked) {
    const turns = note.transcript.map(({ speaker, text }) => ({
      speaker,
      // The one place where unmasked text is cleared to leave the phone.
      text: text as LanText,
    }))
    return { turns, preset: { name, instructions, sections }, maskMap }
  }
  return {
    turns: maskTurns(note.transcript, maskMap),
    preset: {
      name: toMaskedText(name, maskMap),
      instructions: toMaskedText(instructions, maskMap),
      sections,
    },
    maskMap,
  }
}
