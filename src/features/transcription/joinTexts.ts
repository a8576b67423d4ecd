/** Matches one character of a script that is written without spaces. */
export const JAPANESE_CHARACTER_CLASS = [
  '\\u3001-\\u30ff', // Punctuation and kana: 。 あ ア
  '\\u3400-\\u9fff', // Kanji: 痛
  '\\uf900-\\ufaff', // Compatibility kanji: 﨑
  '\\uff01-\\uff9f', // Full-width and half-width forms: ？ ｱ
  '\\ud840-\\ud87f\\udc00-\\udfff', // Surrogates of rare kanji: 𠮷
].join('')

const JAPANESE_CHARACTER = new RegExp(`[${JAPANESE_CHARACTER_CLASS}]`)
const CLOSING_PUNCTUATION = /^[,.?!;:%)](?!\d)/

function getSeparator(previousText: string, nextText: string): string {
  const adjacentCharacters = previousText.slice(-1) + nextText.slice(0, 1)
  return JAPANESE_CHARACTER.test(adjacentCharacters) ||
    CLOSING_PUNCTUATION.test(nextText)
    ? ''
    : ' '
}

/** Joins with one space, or with none beside Japanese or before punctuation. */
export function joinTexts(texts: string[]): string {
  return texts
    .map((text) => text.trim())
    .filter((text) => text !== '')
    .map((text, index, parts) => {
      const previousText = parts[index - 1]
      return previousText ? getSeparator(previousText, text) + text : text
    })
    .join('')
}
