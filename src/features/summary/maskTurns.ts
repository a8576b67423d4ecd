import { toMaskedText } from '@/features/masking/maskedText'
import type { MaskSpan } from '@/types/maskSpan'
import type { Turn } from '@/types/segment'
import type { SummaryTurn } from './summariser'

function maskTurn({ speaker, text }: Turn, maskMap: MaskSpan[]): SummaryTurn {
  return { speaker, text: toMaskedText(text, maskMap) }
}

export function maskTurns(turns: Turn[], maskMap: MaskSpan[]): SummaryTurn[] {
  return turns.map((turn) => maskTurn(turn, maskMap))
}

/**
 * Returns `maskTurns` for a growing transcript: it masks a turn once for each
 * map. The cache is weak, so it holds no text longer than the note does.
 */
export function createCachedTurnMasker(): typeof maskTurns {
  const cacheByMaskMap = new WeakMap<MaskSpan[], WeakMap<Turn, SummaryTurn>>()
  return (turns, maskMap) => {
    const cache =
      cacheByMaskMap.get(maskMap) ?? new WeakMap<Turn, SummaryTurn>()
    cacheByMaskMap.set(maskMap, cache)
    return turns.map((turn) => {
      const maskedTurn = cache.get(turn) ?? maskTurn(turn, maskMap)
      cache.set(turn, maskedTurn)
      return maskedTurn
    })
  }
}
