import { MILLI_UNITS, SCALE_BY_UNIT } from '../vocabulary/units'
import { addFraction } from './numbers'
import type { Quantity, Token } from './token'

/** British chart shorthand: `3/7` is three days. */
const UNIT_BY_DENOMINATOR: Partial<Record<string, string>> = {
  7: 'day',
  52: 'week',
  12: 'month',
}
/** The top of a scale (`pain 8/10`, `2/6 murmur`) and the year of a date are often left unsaid. */
const UNSAID_DENOMINATOR_PATTERN = /^(?:5|6|10|20\d\d)$/
/** What may stand between a number and its unit: `3-day`, `couple of weeks`. */
const UNIT_GAP_PATTERN = /^[\s-]*(?:of |more |a |an )?$/i

export const RANGE_GAP_PATTERN = /^\s*(?:-|~|〜|to)\s*$/

function buildNumberToken(
  { start, end }: Pick<Token, 'start' | 'end'>,
  quantity: Quantity
): Token {
  return {
    kind: 'number',
    key: String(quantity.values[0]),
    start,
    end,
    quantity,
  }
}

/** Reads `HR 72` and `L knee`, whose abbreviations are units only after a number. */
function reinterpretStrayUnit(token: Token, text: string): Token {
  if (token.kind !== 'unit') return token
  const word = text.slice(token.start, token.end).toLowerCase()
  if (word === 'hr') return { ...token, kind: 'measurement', key: 'pulse' }
  return word === 'l' ? { ...token, kind: 'side', key: 'left' } : token
}

/** Gives a quantity to the number of an expansion, and to the `week` of `a week`. */
function addImpliedQuantity(token: Token): Token {
  const { kind, key, quantity } = token
  if (kind === 'number' && !quantity) {
    const values = [Number(key)]
    return buildNumberToken(token, { values, unit: null, isInDigits: false })
  }
  // A lone 分 is seldom a minute.
  if (
    kind === 'unit' &&
    key !== 'minute' &&
    SCALE_BY_UNIT[key]?.dimension === 'duration'
  ) {
    return buildNumberToken(token, {
      values: [1],
      unit: key,
      isInDigits: false,
    })
  }
  return token
}

/** Returns what `quantity` becomes with the tokens after it, and how many it absorbs. */
function extendQuantity(
  quantity: Quantity,
  [first, second, third]: Token[],
  gapText: string
): [Quantity, number] {
  if (first?.kind === 'slash' && second?.quantity && third?.kind !== 'slash') {
    const unit = UNIT_BY_DENOMINATOR[second.key] ?? null
    if (
      third?.kind !== 'unit' &&
      (unit || UNSAID_DENOMINATOR_PATTERN.test(second.key))
    ) {
      return [{ ...quantity, unit }, 2]
    }
  }
  // The first number of `24-48 hours` takes the unit of the second.
  if (
    first?.quantity &&
    second?.kind === 'unit' &&
    RANGE_GAP_PATTERN.test(gapText)
  ) {
    return [{ ...quantity, unit: second.key }, 0]
  }
  if (first?.kind !== 'unit' || !UNIT_GAP_PATTERN.test(gapText)) {
    return [quantity, 0]
  }
  // 38度6分 is 38.6 degrees.
  if (first.key === 'degree' && second?.quantity && third?.key === 'minute') {
    const tenths = Number(second.key) / 10
    const values = quantity.values.map((value) => addFraction(value, tenths))
    return [{ ...quantity, values, unit: first.key }, 3]
  }
  return [{ ...quantity, unit: first.key }, 1]
}

/** Returns how many tokens make up the `and a half` of `a year and a half`, or the 半 of 1年半. */
function countHalfTokens([first, second, third]: Token[]): number {
  if (first?.key === '0.5' && second?.kind !== 'unit') return 1
  const isHalf = first?.kind === 'conjunction' && second?.key === '0.5'
  return isHalf && third?.kind !== 'unit' ? 2 : 0
}

/** Reads the quantity that starts with `token`, and returns how many more tokens it spans. */
function readQuantity(
  token: Token,
  quantity: Quantity,
  following: Token[],
  text: string
): [Quantity, number] {
  const [extended, count] = quantity.unit
    ? [quantity, 0]
    : extendQuantity(
        quantity,
        following,
        text.slice(token.end, following[0]?.start)
      )
  const halfCount = extended.unit ? countHalfTokens(following.slice(count)) : 0
  if (halfCount === 0) return [extended, count]
  const values = extended.values.map((value) => value + 0.5)
  return [{ ...extended, values }, count + halfCount]
}

/** Joins each number with its unit or denominator into one token. */
export function mergeQuantities(tokens: Token[], text: string): Token[] {
  const mergedTokens: Token[] = []
  let index = 0
  for (let next = tokens[0]; next; next = tokens[++index]) {
    const token = addImpliedQuantity(reinterpretStrayUnit(next, text))
    if (!token.quantity) {
      mergedTokens.push(token)
      continue
    }
    const following = tokens.slice(index + 1, index + 5)
    const [quantity, absorbedCount] = readQuantity(
      token,
      token.quantity,
      following,
      text
    )
    index += absorbedCount
    const end = tokens[index]?.end ?? token.end
    mergedTokens.push(buildNumberToken({ start: token.start, end }, quantity))
  }
  return mergedTokens
}

function getAmountKey(value: number, unit: string): string {
  const scale = SCALE_BY_UNIT[unit]
  if (!scale) return `${value} ${unit}`
  return `${Math.round(value * scale.size * 1000) / 1000} ${scale.dimension}`
}

/** Returns keys that two quantities share when they are equal: 1 g and 1000 mg. */
export function getAmountKeys({ values, unit }: Quantity): string[] {
  if (unit === null) return []
  if (unit !== 'milli') return values.map((value) => getAmountKey(value, unit))
  return values.flatMap((value) =>
    MILLI_UNITS.map((name) => getAmountKey(value, name))
  )
}

export function getDimension(quantity: Quantity | null): string | undefined {
  return SCALE_BY_UNIT[quantity?.unit ?? '']?.dimension
}

export function isDuration(quantity: Quantity | null): boolean {
  return getDimension(quantity) === 'duration'
}
