/** The scripts that are written without spaces, for a pattern with the `u` flag. */
export const JAPANESE_CHARACTER_CLASS = [
  '\\u3001-\\u30ff', // Punctuation and kana: 。 あ ア
  '\\u3400-\\u9fff', // Kanji: 痛
  '\\uf900-\\ufaff', // Compatibility kanji: 﨑
  '\\uff01-\\uff9f', // Full-width and half-width forms: ？ ｱ
  '\\u{20000}-\\u{2ffff}', // Rare kanji: 𠮷
].join('')

const JAPANESE_START = new RegExp(`^[${JAPANESE_CHARACTER_CLASS}]`, 'u')
const JAPANESE_END = new RegExp(`[${JAPANESE_CHARACTER_CLASS}]$`, 'u')
const CLOSING_PUNCTUATION = /^[,.?!;:%)](?!\d)/

function getSeparator(previousText: string, nextText: string): string {
  return JAPANESE_END.test(previousText.slice(-2)) ||
    JAPANESE_START.test(nextText) ||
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
