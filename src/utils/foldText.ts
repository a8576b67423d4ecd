/** Replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  // A single space is not matched, so most text is returned without a copy.
  return text.replace(/\s{2,}|[^\S ]/g, ' ')
}

/**
 * Returns a comparison key that ignores case, character width, the amount of
 * whitespace and the style of an apostrophe. It uses upper case because that
 * mapping, unlike lower case, does not depend on neighbouring letters.
 */
export function foldText(text: string): string {
  return collapseWhitespace(text.normalize('NFKC'))
    .toUpperCase()
    .replaceAll('’', "'")
}
