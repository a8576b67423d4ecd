import type { MaskSpan } from '@/types/maskSpan'
import { findEnclosingTerm } from './enclosingTerms'
import { findLongestMatch, getSpanTrie, type TokenMatch } from './spanTrie'
import { tokenize, type TextRange, type Token } from './tokenize'

interface MaskRange extends TextRange {
  span: MaskSpan
}

/** Returns the matches that no other match contains. Neighbours can overlap. */
function findTokenMatches(tokens: Token[], maskMap: MaskSpan[]): TokenMatch[] {
  const trie = getSpanTrie(maskMap)
  const matches: TokenMatch[] = []
  let coveredEnd = 0
  for (let index = 0; index < tokens.length; index++) {
    const match = findLongestMatch(trie, tokens, index)
    if (match && match.end > coveredEnd) {
      matches.push(match)
      coveredEnd = match.end
    }
  }
  return matches
}

/** A term counts only if no other match touches it, which keeps masking idempotent. */
function dropEnclosedMatches(
  tokens: Token[],
  matches: TokenMatch[]
): TokenMatch[] {
  return matches.filter((match, index) => {
    const term = findEnclosingTerm(tokens, match)
    return (
      !term ||
      term.start < (matches[index - 1]?.end ?? 0) ||
      term.end > (matches[index + 1]?.start ?? Infinity)
    )
  })
}

/**
 * Returns the ordered, disjoint ranges of `text` that hold an original or a
 * placeholder of `maskMap`. Of two overlapping originals, the second gets the
 * remainder, so that no part of either stays visible.
 */
export function findMaskRanges(text: string, maskMap: MaskSpan[]): MaskRange[] {
  if (maskMap.length === 0) return []
  const tokens = tokenize(text)
  const matches = dropEnclosedMatches(tokens, findTokenMatches(tokens, maskMap))

  return matches.map(({ span, start, end }, index) => ({
    span,
    start: tokens[Math.max(start, matches[index - 1]?.end ?? 0)]?.start ?? 0,
    end: tokens[end - 1]?.end ?? text.length,
  }))
}
