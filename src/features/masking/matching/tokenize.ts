import { PLACEHOLDER_SOURCE } from '../placeholders'

export interface TextRange {
  start: number
  /** Exclusive, in UTF-16 code units. */
  end: number
}

export interface Token extends TextRange {
  /** The token without differences of case or character width. */
  key: string
}

// Plain ranges, because `\p{L}` is over ten times slower on Hermes.
const LETTER =
  '[A-Za-zÀ-ÖØ-öø-ɏ\\u0300-\\u052f\\u1e00-\\u1eff\\ufb00-\\ufb06Ａ-Ｚａ-ｚ]'
const WORD = `${LETTER}+(?:['’＇][tTｔＴ](?!${LETTER}))?` // Smith, don't
const NUMBER = '[0-9０-９]+'
const SURROGATE_PAIR = '[\\ud800-\\udbff][\\udc00-\\udfff]' // 𠮷
const CHARACTER = '\\S[\\u3099\\u309aﾞﾟ]?' // 山, -, ｶﾞ
const TOKEN_PATTERN = new RegExp(
  [PLACEHOLDER_SOURCE, WORD, NUMBER, SURROGATE_PAIR, CHARACTER, '\\n'].join(
    '|'
  ),
  'g'
)

const NON_ASCII_PATTERN = /[^\n -~]/
/** Not all of NFKC, which turns one token (①, ㎎) into part of a longer one. */
const WIDTH_VARIANT_PATTERN = /[\u3000\ufb00-\ufb06\uff01-\uff9f]+/g
const APOSTROPHE_PATTERN = /[‘’]/g
const HYPHEN_PATTERN = /[‐-―−]/g

/** Unifies character widths, apostrophes and hyphens. The length can change. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text
  return text
    .replace(WIDTH_VARIANT_PATTERN, (variants) => variants.normalize('NFKC'))
    .normalize('NFC')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(HYPHEN_PATTERN, '-')
}

/**
 * Splits `text` into placeholders, Latin words, digit runs, line ends and
 * single characters. Other white space is dropped.
 */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = []
  const isNormalized = normalizeText(text) === text
  TOKEN_PATTERN.lastIndex = 0
  let match: RegExpExecArray | null
  while ((match = TOKEN_PATTERN.exec(text))) {
    tokens.push({
      start: match.index,
      end: TOKEN_PATTERN.lastIndex,
      key: (isNormalized ? match[0] : normalizeText(match[0])).toLowerCase(),
    })
  }
  return tokens
}

/** Two originals match the same text exactly when their keys are equal. */
export function getOriginalKey(original: string): string {
  return tokenize(original)
    .map((token) => token.key)
    .join(' ')
}

/** Joins the keys of the tokens from `start` to `end`, with a space wherever the text has one. */
export function joinKeys(tokens: Token[], start: number, end: number): string {
  return tokens
    .slice(Math.max(0, start), end)
    .map((token, index, slice) =>
      token.start > (slice[index - 1]?.end ?? Infinity)
        ? ` ${token.key}`
        : token.key
    )
    .join('')
}
