/** Joins regular expression sources into one non-capturing alternation. */
export function anyOf(...sources: string[]): string {
  return `(?:${sources.join('|')})`
}

/** Splits a list of words at white space. An underscore is a space inside a phrase. */
export function splitTerms(terms: string): string[] {
  return terms
    .trim()
    .split(/\s+/)
    .map((term) => term.replaceAll('_', ' '))
}

/** An alternation of the terms in a `splitTerms` list. */
export function anyTerm(terms: string): string {
  return anyOf(...splitTerms(terms))
}

// The contents of character classes.
export const KANJI = '㐀-鿿々\\uf900-\\ufaff\\ud840-\\ud87f\\udc00-\\udfff'
export const HIRAGANA = 'ぁ-ゖ'
export const KATAKANA = 'ァ-ヺー'
