import type { Language } from '@/types/language'
import type { MaskSpan } from '@/types/maskSpan'
import type { Turn } from '@/types/segment'
import { scanTurns, type TurnScan } from './detection/scanTurns'
import { appendScannedSpans } from './maskMap'

function hasSameSpans(first: MaskSpan[], second: MaskSpan[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (span, index) =>
        span.placeholder === second[index]?.placeholder &&
        span.original === second[index].original
    )
  )
}

/**
 * Returns a function equal to `extendMaskMap([], turns, language)` that scans
 * only from the first turn that changed since its last call. It returns the
 * same array for as long as the spans stay the same.
 */
export function createLiveMaskMapBuilder(
  language: Language
): (turns: Turn[]) => MaskSpan[] {
  let scans: TurnScan[] = []
  let maskMap: MaskSpan[] = []

  return (turns) => {
    scans = scanTurns(turns, language, scans)
    const nextMaskMap = appendScannedSpans([], scans)
    if (!hasSameSpans(maskMap, nextMaskMap)) maskMap = nextMaskMap
    return maskMap
  }
}
