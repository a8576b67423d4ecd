import { ASCII_SPELLINGS, SHIFT_JIS_EQUIVALENTS } from './symbolSpellings'
import { canEncodeText, type TextEncoding } from './textEncoding'

const MICROGRAM = '[\\u00b5\\u03bc]g' // µg
const TEMPERATURE_UNIT = '°[CF]' // °C
const EXPONENT = '[⁰¹²³⁴-⁹⁺⁻]+' // the ¹² of 10¹²
const FRACTION = '[0-9０-９]?[¼-¾⅐-⅞]' // 1½
const RAISED_DECIMAL_POINT = `[0-9]·(?=[0-9])(?!10${EXPONENT})` // the 2· of 2·5, not the 3· of 3·10⁹
const CIRCLED_NUMBER = '[①-⑳]' // ①
const ACCENTED_LETTER = '[À-ÖØ-öø-ɏḀ-ỿ]' // é
const COMPATIBILITY_FORM = [
  '[！-～]', // full-width ASCII, such as ５
  '[₀-₉]', // the ₂ of SpO₂
  '[Ⅰ-ⅿ]', // Ⅱ
  '[㎀-㏟]', // ㎎
  '[ﬀ-ﬄ]', // the ligature ﬁ, which text recognition returns
  '[\\u00a0\\u2000-\\u200a\\u202f\\u3000]', // spaces of other widths
].join('|')
const NON_PRINTABLE_OR_NON_ASCII = '[^ -~]'

const SYMBOL_PATTERN = new RegExp(
  [
    MICROGRAM,
    TEMPERATURE_UNIT,
    EXPONENT,
    FRACTION,
    RAISED_DECIMAL_POINT,
    NON_PRINTABLE_OR_NON_ASCII,
  ].join('|'),
  'gu'
)

/** The ₂ of O₂2L: a symbol whose spelling ends in a digit, directly before a number. */
const SYMBOL_BEFORE_NUMBER_PATTERN = /[⁰¹²³⁴-⁹₀-₉¼-¾⅐-⅞㎟-㎦](?=[0-9０-９])/g

/**
 * Blanket normalisation would change meaning: it turns 10⁹ into 109, 1½ into
 * 11/2 and ≠ into =. So each class of symbol has its own rule.
 */
const SPELLING_RULES: [RegExp, (symbol: string) => string][] = [
  [new RegExp(EXPONENT), (symbol) => `^${symbol.normalize('NFKC')}`],
  [new RegExp(FRACTION), (symbol) => [...symbol].join(' ').normalize('NFKC')],
  [/^[0-9]·$/, (symbol) => symbol.replace('·', '.')],
  [new RegExp(CIRCLED_NUMBER), (symbol) => `(${symbol.normalize('NFKC')})`],
  [new RegExp(ACCENTED_LETTER), (symbol) => symbol.normalize('NFD').charAt(0)],
  [new RegExp(COMPATIBILITY_FORM), (symbol) => symbol.normalize('NFKC')],
]

/** Returns `symbol` itself when no spelling is known. */
function spellSymbol(symbol: string, encoding: TextEncoding): string {
  if (encoding === 'shiftJis') {
    const equivalent = [...symbol]
      .map((character) => SHIFT_JIS_EQUIVALENTS[character] ?? character)
      .join('')
    if (canEncodeText(equivalent, encoding)) return equivalent
  }
  const rule = SPELLING_RULES.find(([pattern]) => pattern.test(symbol))
  return ASCII_SPELLINGS[symbol] ?? rule?.[1](symbol) ?? symbol
}

function replaceSymbols(text: string, encoding: TextEncoding): string {
  return text.replace(SYMBOL_PATTERN, (symbol) => {
    if (canEncodeText(symbol, encoding)) return symbol
    const spelling = spellSymbol(symbol, encoding)
    if (spelling === symbol) return symbol
    // A spelling can hold another symbol: ㎍ gives µg, which gives mcg.
    const finalSpelling = replaceSymbols(spelling, encoding)
    return canEncodeText(finalSpelling, encoding) ? finalSpelling : symbol
  })
}

/** Spells out the symbols that `encoding` lacks. A symbol with no spelling is kept. */
export function transliterateText(
  text: string,
  encoding: TextEncoding
): string {
  if (encoding === 'utf8') return text
  const spacedText = text
    .normalize('NFC')
    .replace(SYMBOL_BEFORE_NUMBER_PATTERN, '$& ')
  return replaceSymbols(spacedText, encoding)
}
