import { z } from 'zod'
import { extendMaskMap } from '@/features/masking/maskMap'
import { findMaskRanges } from '@/features/masking/matching/findMaskRanges'
import { languageSchema } from '@/types/language'
import type { MaskType } from '@/types/maskSpan'
import { segmentSchema } from '@/types/segment'

const maskingCaseSchema = z.object({
  id: z.string(),
  language: languageSchema,
  segments: z.array(segmentSchema.pick({ speaker: true, text: true })),
})
export type MaskingCase = z.infer<typeof maskingCaseSchema>

interface MaskedRange {
  segmentIndex: number
  start: number
  end: number
  type: MaskType
}

function parseMaskingCase(line: string, lineNumber: number): MaskingCase {
  try {
    return maskingCaseSchema.parse(JSON.parse(line))
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : 'invalid JSON'
    throw new Error(`Line ${lineNumber} is not a masking case: ${reason}`)
  }
}

export function parseMaskingCases(jsonLines: string): MaskingCase[] {
  return jsonLines
    .split('\n')
    .flatMap((line, index) =>
      line.trim() === '' ? [] : [parseMaskingCase(line, index + 1)]
    )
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
