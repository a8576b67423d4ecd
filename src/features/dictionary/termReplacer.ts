import { foldText } from '@/utils/foldText'
import { splitTokens } from './splitTokens'
import type { TermInput } from './termInput'

interface TermIndex {
  /** Keyed by folded text. */
  replacementByKey: Map<string, string>
  /** Keyed by the first UTF-16 code unit of a key. */
  maxKeyLengthByInitial: Map<number, number>
}

interface TermMatch {
  startIndex: number
  /** The token index after the match. */
  endIndex: number
  keyLength: number
  replacement: string
}

function buildTermIndex(terms: TermInput[]): TermIndex {
  const replacementByKey = new Map<string, string>()
  const maxKeyLengthByInitial = new Map<number, number>()

  function addKey(key: string, replacement: string): void {
    replacementByKey.set(key, replacement)
    const initial = key.charCodeAt(0)
    if (key.length > (maxKeyLengthByInitial.get(initial) ?? 0)) {
      maxKeyLengthByInitial.set(initial, key.length)
    }
  }

  for (const { heard, corrected } of terms) {
    const heardKey = foldText(heard)
    addKey(heardKey, corrected)
    // With ムコダイ → ムコダイン, text that is already right must not become ムコダインン.
    if (corrected.length <= heardKey.length) continue
    const correctedKey = foldText(corrected)
    if (
      correctedKey.includes(heardKey) &&
      !replacementByKey.has(correctedKey)
    ) {
      addKey(correctedKey, corrected)
    }
  }
  return { replacementByKey, maxKeyLengthByInitial }
}

function findMatches(tokens: string[], termIndex: TermIndex): TermMatch[] {
  const foldedTokens = tokens.map(foldText)
  const matches: TermMatch[] = []
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    let key = ''
    for (let endIndex = startIndex + 1; endIndex <= tokens.length; endIndex++) {
      key += foldedTokens[endIndex - 1]
      const maxKeyLength =
        termIndex.maxKeyLengthByInitial.get(key.charCodeAt(0)) ?? 0
      if (key.length > maxKeyLength) break
      const replacement = termIndex.replacementByKey.get(key)
      if (replacement !== undefined) {
        matches.push({
          startIndex,
          endIndex,
          keyLength: key.length,
          replacement,
        })
      }
    }
  }
  return matches
}

/** Of two matches that overlap, the longer is applied; of two equally long, the earlier. */
function applyMatches(tokens: string[], matches: TermMatch[]): string {
  const outputTokens = [...tokens]
  const isReplaced = tokens.map(() => false)
  const sortedMatches = [...matches].sort(
    (first, second) =>
      second.keyLength - first.keyLength || first.startIndex - second.startIndex
  )
  for (const { startIndex, endIndex, replacement } of sortedMatches) {
    if (isReplaced.slice(startIndex, endIndex).includes(true)) continue
    isReplaced.fill(true, startIndex, endIndex)
    outputTokens.fill('', startIndex, endIndex)
    outputTokens[startIndex] = replacement
  }
  return outputTokens.join('')
}

/**
 * Returns a function that replaces each `heard` text with its `corrected` text in
 * one pass, ignoring case and character width. Its time does not grow with `terms`.
 */
export function createTermReplacer(
  terms: TermInput[]
): (text: string) => string {
  if (terms.length === 0) return (text) => text
  const termIndex = buildTermIndex(terms)
  return (text) => {
    const tokens = splitTokens(text)
    return applyMatches(tokens, findMatches(tokens, termIndex))
  }
}
