/** `1. `, `2) `, `(3)`, `①`, but not the `1.` of `1.5 mg` */
const LIST_NUMBER_PATTERN = /^(?:\d{1,2}[.．](?!\d)|[(（]?\d{1,2}[)）]|[①-⑳])/
const MINUS = '[-−－ー–]'
/** `fever (-)`, or a bare sign after a Japanese term: `発熱-` */
const MINUS_SIGN_PATTERN = new RegExp(
  `[(（]${MINUS}[)）]|(?<=[一-鿿])[-−－](?=[、。,\\s]|$)`,
  'g'
)
/** `fever (+)`, `発熱+` */
const PLUS_SIGN_PATTERN = /[(（][+＋]+[)）]|(?<=[一-鿿])[+＋](?=[、。,\s]|$)/g
/** `3w`, but not the `w/` that means `with` */
const WEEK_PATTERN = /(?<=\d)w\b(?!\/)/gi
/** `分3` is three doses a day. */
const DIVIDED_DOSE_PATTERN = /(?<![\d一-鿿])分([1-4１-４])(?![\d.])/g

/** Rewrites the signs of a chart line as the words that the lexicon knows. */
export function expandChartShorthand(line: string): string {
  return line
    .replace(LIST_NUMBER_PATTERN, '')
    .replace(MINUS_SIGN_PATTERN, ' negative,')
    .replace(PLUS_SIGN_PATTERN, ' positive,')
    .replace(WEEK_PATTERN, ' wk')
    .replace(DIVIDED_DOSE_PATTERN, ' $1回')
}
