// Plain ranges, because `\p{...}` is many times slower on Hermes.
const DIGIT = '[0-9０-９]' // 7, ７
const LATIN = 'A-Za-zＡ-Ｚａ-ｚÀ-ÖØ-öø-ɏḀ-ỿ' // a, ａ, é
const GREEK_AND_CYRILLIC = 'µͰ-ӿ' // the μ of μg
const MARK = '[\\u0300-\\u036f\\u3099\\u309a\\uff9e\\uff9f]' // the ﾞ of ｶﾞ
const LETTER = `[${LATIN}${GREEK_AND_CYRILLIC}]`

const POSSESSIVE = `['’][sS](?!${LETTER})` // the 's of Crohn's
const CONTRACTION = `(?!${POSSESSIVE})['’](?=${LETTER})` // the ' of can't
const DECIMAL_POINT = `${DIGIT}[.,．](?=${DIGIT})` // the 2. of 2.5
const WORD_CHARACTER = `(?:${DECIMAL_POINT}|${LETTER}|${DIGIT}|${MARK})`
const WORD = `${WORD_CHARACTER}(?:${WORD_CHARACTER}|${CONTRACTION})*` // HbA1c
const KANJI_NUMBER = '[〇一二三四五六七八九十百千万]+' // the 五十 of 五十ミリ
const OTHER_CHARACTER = `\\S${MARK}*` // 薬, ｶﾞ, -

const TOKEN_PATTERN = new RegExp(
  [WORD, POSSESSIVE, KANJI_NUMBER, '\\s+', OTHER_CHARACTER].join('|'),
  'gu'
)

/**
 * Splits `text` at every index where a term may start or end: around a Latin
 * word or a number, and between any other two Japanese characters.
 */
export function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? []
}
