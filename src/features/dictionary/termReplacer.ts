import { foldText } from '@/utils/foldText'
import { splitTokens } from './splitTokens'
import type { TermInput } from './termInput'

interface TermIndex {
  /** Keyed by folded text. */
  replacementByKey: Map<string, string>
  maxKeyLength: number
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
  let maxKeyLength = 0
  for (const { heard, corrected } of terms) {
    const heardKey = foldText(heard)
    replacementByKey.set(heardKey, corrected)
    // With ムコダイ → ムコダイン, text that is already right must not become ムコダインン.
    const correctedKey = foldText(corrected)
    const isExtension = correctedKey.includes(heardKey)
    if (isExtension && !replacementByKey.has(correctedKey)) {
      replacementByKey.set(correctedKey, corrected)
    }
    maxKeyLength = Math.max(
      maxKeyLength,
      (isExtension ? correctedKey : heardKey).length
    )
  }
  return { replacementByKey, maxKeyLength }
}

function findMatches(tokens: string[], termIndex: TermIndex): TermMatch[] {
  const foldedTokens = tokens.map(foldText)
  const matches: TermMatch[] = []
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    let key = ''
    for (let endIndex = startIndex + 1; endIndex <= tokens.length; endIndex++) {
      key += foldedTokens[endIndex - 1]
      if (key === ' ' || key.length > termIndex.maxKeyLength) break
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
