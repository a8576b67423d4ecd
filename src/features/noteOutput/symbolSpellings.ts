/** Look-alikes that Shift JIS has, which read better than an ASCII spelling. */
export const SHIFT_JIS_EQUIVALENTS: Record<string, string> = {
  '\u00b5': '\u03bc', // micro sign to Greek mu
  '\u301c': '\uff5e', // wave dash to full-width tilde
  '≥': '≧',
  '≤': '≦',
  '≈': '≒',
  '¥': '￥',
  '£': '￡',
  '•': '・',
}

export const ASCII_SPELLINGS: Record<string, string> = {
  // Units. "mcg" is used because "ug" is misread as "mg".
  '\u00b5g': 'mcg',
  '\u03bcg': 'mcg',
  '\u00b5': 'micro',
  '\u03bc': 'micro',
  ℓ: 'L', // "2l" is misread as "21"
  '°C': 'degC',
  '°F': 'degF',
  '°': 'deg',
  '℃': 'degC',
  '℉': 'degF',
  '‰': 'per mille',
  '£': 'GBP',
  '€': 'EUR',
  '¥': 'JPY',
  // Comparison and arithmetic
  '≥': '>=',
  '≧': '>=',
  '≤': '<=',
  '≦': '<=',
  '≠': '!=',
  '≈': '~',
  '≒': '~',
  '±': '+/-',
  '×': 'x',
  '÷': '/',
  '\u2212': '-', // minus sign
  '\u2044': '/', // fraction slash
  '\u2215': '/', // division slash
  '·': '*', // a bullet or a product; a raised decimal point has its own rule
  '→': '->',
  '←': '<-',
  '↑': '(up)',
  '↓': '(down)',
  '♀': '(female)',
  '♂': '(male)',
  '®': '(R)',
  '™': '(TM)',
  // Letters that are not a base letter with an accent
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  Δ: 'delta',
  κ: 'kappa',
  λ: 'lambda',
  ω: 'omega',
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  // Punctuation
  '\t': ' ',
  '‘': "'",
  '’': "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '″': '"',
  '\u2010': '-', // hyphen
  '\u2011': '-', // non-breaking hyphen
  '\u2013': '-', // en dash
  '\u2014': '--', // em dash
  '\u301c': '~', // wave dash
  '…': '...',
  '•': '*',
}
