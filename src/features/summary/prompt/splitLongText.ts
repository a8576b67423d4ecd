const SENTENCE_END_PATTERN = /[.?!](?=\s)|[。？！]/g
const CLAUSE_END_PATTERN = /[\s、，]/g
// Matches the `[NAM` that a cut through `[NAME1]` would leave, or half of a surrogate pair.
const INCOMPLETE_END_PATTERN = /\[[A-Z]{0,10}\d{0,6}$|[\ud800-\udbff]$/

/** Returns the end of the last match in the second half of `text`. */
function findLastBoundary(text: string, pattern: RegExp): number | undefined {
  const lastMatch = [...text.matchAll(pattern)].at(-1)
  return lastMatch && lastMatch.index >= text.length / 2
    ? lastMatch.index + 1
    : undefined
}

function findCutIndex(text: string): number {
  return (
    findLastBoundary(text, SENTENCE_END_PATTERN) ??
    findLastBoundary(text, CLAUSE_END_PATTERN) ??
    text.replace(INCOMPLETE_END_PATTERN, '').length
  )
}

/**
 * Splits `text` into chunks that concatenate to it, at a sentence end where
 * possible. `maxLength` must exceed the length of a placeholder.
 */
export function splitLongText(text: string, maxLength: number): string[] {
  const chunks: string[] = []
  let startIndex = 0
  while (text.length - startIndex > maxLength) {
    const candidate = text.slice(startIndex, startIndex + maxLength)
    const chunk = candidate.slice(0, findCutIndex(candidate))
    chunks.push(chunk)
    startIndex += chunk.length
  }
  return [...chunks, text.slice(startIndex)]
}
