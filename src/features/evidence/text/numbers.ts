import type { Lexeme } from './lexemes'

interface NumberMatch {
  /** The likeliest reading first: `one forty` is 140, or else 1 and 40. */
  values: number[]
  lexemeCount: number
}

interface Reading {
  value: number
  endIndex: number
}

function mapWords(list: string, first: number, step = 1): [string, number][] {
  return list.split(' ').map((word, index) => [word, first + index * step])
}

const VALUE_BY_WORD = new Map([
  ...mapWords('zero one two three four five six seven eight nine ten', 0),
  ...mapWords('eleven twelve thirteen fourteen fifteen sixteen', 11),
  ...mapWords('seventeen eighteen nineteen', 17),
  ...mapWords('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ...mapWords('first second third fourth fifth sixth seventh eighth', 1),
  ...mapWords('ninth tenth eleventh twelfth thirteenth fourteenth', 9),
  ...mapWords('fifteenth sixteenth seventeenth eighteenth nineteenth', 15),
  ...mapWords('twentieth thirtieth', 20, 10),
  ...mapWords('twenties thirties forties fifties sixties seventies', 20, 10),
  ...mapWords('eighties nineties', 80, 10),
  ...mapWords('january february march april', 1),
  ...mapWords('june july august september october november december', 6),
  ...mapWords('〇 一 二 三 四 五 六 七 八 九', 0),
  ['零', 0],
  ['half', 0.5],
  ['半', 0.5],
  ['couple', 2],
])
const MULTIPLIER_BY_WORD = new Map([
  ['hundred', 100],
  ['thousand', 1000],
  ['十', 10],
  ['百', 100],
  ['千', 1000],
  ['万', 10_000],
])

function getDigit(lexeme: Lexeme | undefined): number | null {
  if (lexeme?.word === 'oh') return 0
  if (lexeme?.type === 'digits') return Number(lexeme.word)
  const value = VALUE_BY_WORD.get(lexeme?.word ?? '')
  return value !== undefined && value < 10 && value % 1 === 0 ? value : null
}

/** Whether `value` fills empty places of `total`: twenty + five, but not five + twenty. */
function canAppend(total: number, value: number): boolean {
  return value > 0 && total % (value < 10 ? 10 : 100) === 0 && total >= 10
}

/** Whether digits are part of a mixed number such as `1万2千`. */
function hasMultiplier(lexemes: Lexeme[], index: number): boolean {
  return (
    /^\d+$/.test(lexemes[index]?.word ?? '') &&
    MULTIPLIER_BY_WORD.has(lexemes[index + 1]?.word ?? '')
  )
}

/** Reads `two hundred and fifty` or `二百五十`. */
function readCardinal(lexemes: Lexeme[], startIndex: number): Reading | null {
  let value = 0
  let endIndex = startIndex
  for (let index = startIndex; index < lexemes.length; index++) {
    const word = lexemes[index]?.word ?? ''
    if (word === 'and' && value >= 100 && index === endIndex) continue
    const multiplier = MULTIPLIER_BY_WORD.get(word)
    const addend = hasMultiplier(lexemes, index)
      ? Number(word)
      : VALUE_BY_WORD.get(word)
    if (multiplier) {
      const multiplicand = value % multiplier
      value += (multiplicand || 1) * multiplier - multiplicand
    } else if (addend === undefined) break
    else if (index === startIndex || canAppend(value, addend)) value += addend
    else break
    endIndex = index + 1
  }
  return endIndex > startIndex ? { value, endIndex } : null
}

/** Reads the `forty` of `one forty`, or the `oh two` of `one oh two`. */
function readLastTwoDigits(lexemes: Lexeme[], index: number): Reading | null {
  if (lexemes[index]?.word === 'oh') {
    const digit = getDigit(lexemes[index + 1])
    return digit === null ? null : { value: digit, endIndex: index + 2 }
  }
  const reading = readCardinal(lexemes, index)
  return reading && reading.value >= 10 && reading.value < 100 ? reading : null
}

/** A recogniser may write the spoken point as a detached full stop: `twelve . five`. */
function isDecimalPoint(lexemes: Lexeme[], index: number): boolean {
  const [previous, lexeme] = [lexemes[index - 1], lexemes[index]]
  if (lexeme?.word === '.') return lexeme.start !== previous?.end
  return lexeme?.word === 'point' || lexeme?.word === '点'
}

/** Reads `point two five` or `and a half`. */
function readFraction(lexemes: Lexeme[], index: number): Reading | null {
  const words = lexemes.slice(index, index + 3).map(({ word }) => word)
  if (words.join(' ') === 'and a half') {
    return { value: 0.5, endIndex: index + 3 }
  }
  if (!isDecimalPoint(lexemes, index)) return null
  let digits = ''
  let endIndex = index + 1
  while (getDigit(lexemes[endIndex]) !== null) {
    digits += getDigit(lexemes[endIndex++])
  }
  return digits === '' ? null : { value: Number(`0.${digits}`), endIndex }
}

function readInteger(lexemes: Lexeme[], index: number): NumberMatch | null {
  const lexeme = lexemes[index]
  if (lexeme?.type === 'digits' && !hasMultiplier(lexemes, index)) {
    return { values: [Number(lexeme.word.replaceAll(',', ''))], lexemeCount: 1 }
  }
  const head = readCardinal(lexemes, index)
  if (!head) return null
  const tail = head.value <= 20 && readLastTwoDigits(lexemes, head.endIndex)
  if (!tail) return { values: [head.value], lexemeCount: head.endIndex - index }
  return {
    values: [head.value * 100 + tail.value, head.value, tail.value],
    lexemeCount: tail.endIndex - index,
  }
}

/** Adds a decimal fraction without binary rounding error. */
export function addFraction(integer: number, fraction: number): number {
  return Number((integer + fraction).toFixed(6))
}

/** Returns the number, in digits, English words or kanji, that starts at `startIndex`. */
export function matchNumber(
  lexemes: Lexeme[],
  startIndex: number
): NumberMatch | null {
  const integer = readInteger(lexemes, startIndex)
  if (!integer && lexemes[startIndex]?.word !== 'point') return null
  const fraction = readFraction(
    lexemes,
    startIndex + (integer?.lexemeCount ?? 0)
  )
  if (!fraction) return integer
  return {
    values: [addFraction(integer?.values[0] ?? 0, fraction.value)],
    lexemeCount: fraction.endIndex - startIndex,
  }
}
