import { z } from 'zod'
import {
  checkNoteEvidence,
  type CheckedNote,
} from '@/features/evidence/noteEvidence'
import { extendMaskMap } from '@/features/masking/maskMap'
import { toMaskedText } from '@/features/masking/maskedText'
import { languageSchema } from '@/types/language'
import { segmentSchema, type Turn } from '@/types/segment'
import { EMPTY_SOAP, mapSoap, splitLines } from '@/types/soap'

/** Parsing drops every other field of a line, its label included. */
export const evidenceCaseSchema = z.object({
  id: z.string(),
  language: languageSchema,
  segments: z.array(segmentSchema.pick({ speaker: true, text: true })),
  lines: z.array(z.object({ text: z.string().trim().min(1) })),
})
export type EvidenceCase = z.infer<typeof evidenceCaseSchema>

interface LinePrediction {
  isFlagged: boolean
  segmentIndexes: number[]
}

/** Masks an unmasked `soap` as the app masks a summariser's reply. */
export function maskSummary(
  note: Omit<CheckedNote, 'acceptedLines'>
): CheckedNote {
  const lineTurns = Object.values(note.soap)
    .flatMap(splitLines)
    .map((text): Turn => ({ speaker: 'unknown', text }))
  const maskMap = extendMaskMap(note.maskMap, lineTurns, note.language)
  const soap = mapSoap(note.soap, (text) => toMaskedText(text, maskMap))
  return { ...note, maskMap, soap, acceptedLines: [] }
}

export function predictLines({
  language,
  segments,
  lines,
}: EvidenceCase): LinePrediction[] {
  const section = lines.map(({ text }) => text.replace(/\s+/g, ' ')).join('\n')
  const note = maskSummary({
    language,
    transcript: segments,
    maskMap: extendMaskMap([], segments, language),
    soap: { ...EMPTY_SOAP, s: section },
  })
  return checkNoteEvidence(note).lines.map(({ flags, segmentIndexes }) => ({
    isFlagged: flags.length > 0,
    segmentIndexes,
  }))
}
