import type { MaskSpan } from '@/types/maskSpan'
import { tokenize, type Token } from './tokenize'

interface SpanTrie {
  span: MaskSpan | null
  children: Map<string, SpanTrie>
}

/** `start` and `end` are token indexes; `end` is exclusive. */
export interface TokenMatch {
  span: MaskSpan
  start: number
  end: number
}

// A mask map is immutable and is applied to every line of a note.
const triesByMaskMap = new WeakMap<MaskSpan[], SpanTrie>()

function insertSpan(root: SpanTrie, text: string, span: MaskSpan): void {
  let node = root
  for (const { key } of tokenize(text)) {
    const child = node.children.get(key) ?? { span: null, children: new Map() }
    node.children.set(key, child)
    node = child
  }
  node.span ??= span
}

/** Returns a trie in which both the original and the placeholder lead to their span. */
export function getSpanTrie(maskMap: MaskSpan[]): SpanTrie {
  const cachedTrie = triesByMaskMap.get(maskMap)
  if (cachedTrie) return cachedTrie

  const root: SpanTrie = { span: null, children: new Map() }
  for (const span of maskMap) insertSpan(root, span.placeholder, span)
  for (const span of maskMap) insertSpan(root, span.original, span)
  triesByMaskMap.set(maskMap, root)
  return root
}

export function findLongestMatch(
  root: SpanTrie,
  tokens: Token[],
  start: number
): TokenMatch | null {
  let longestMatch: TokenMatch | null = null
  let node: SpanTrie | undefined = root
  for (let index = start; node && index < tokens.length; index++) {
    node = node.children.get(tokens[index]?.key ?? '')
    if (node?.span) longestMatch = { span: node.span, start, end: index + 1 }
  }
  return longestMatch
}
