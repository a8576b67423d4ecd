interface HighlightPart {
  text: string
  isHighlighted: boolean
}

const SYNTAX_CHARACTER_PATTERN = /[.*+?^${}()|[\]\\]/g

/** The term `5` must not match inside `500`, nor `pain` inside `Spain`. */
function toPatternSource(term: string): string {
  const before = /^\d/.test(term) ? '(?<!\\d)' : '(?<![A-Za-z](?=[A-Za-z]))'
  const after = /\d$/.test(term) ? '(?!\\d)' : ''
  return before + term.replace(SYNTAX_CHARACTER_PATTERN, '\\$&') + after
}

/** Splits `text` at each occurrence of `terms`, preferring the longest. */
export function splitHighlights(
  text: string,
  terms: string[]
): HighlightPart[] {
  const sources = terms
    .filter((term) => term !== '')
    .sort((first, second) => second.length - first.length)
    .map(toPatternSource)
  if (sources.length === 0) return [{ text, isHighlighted: false }]
  return text
    .split(new RegExp(`(${sources.join('|')})`))
    .map((part, index) => ({ text: part, isHighlighted: index % 2 === 1 }))
}
