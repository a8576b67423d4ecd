import { z } from 'zod'
import { extendMaskMap } from '@/features/masking/maskMap'
import { findMaskRanges } from '@/features/masking/matching/findMaskRanges'
import { languageSchema } from '@/types/language'
import type { MaskType } from '@/types/maskSpan'
import { segmentSchema } from '@/types/segment'

export const maskingCaseSchema = z.object({
  id: z.string(),
  language: languageSchema,
  segments: z.array(segmentSchema.pick({ speaker: true, text: true })),
})
type MaskingCase = z.infer<typeof maskingCaseSchema>

interface MaskedRange {
  segmentIndex: number
  start: number
  end: number
  type: MaskType
}

/** Returns the ranges that `toMaskedText` replaces in each segment. */
export function findMaskedRanges({
  segments,
  language,
}: MaskingCase): MaskedRange[] {
  const maskMap = extendMaskMap([], segments, language)
  return segments.flatMap(({ text }, segmentIndex) =>
    findMaskRanges(text, maskMap).map(({ start, end, span }) => ({
      segmentIndex,
      start,
      end,
      type: span.type,
    }))
  )
}
