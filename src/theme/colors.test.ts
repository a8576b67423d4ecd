import { expect, it } from 'vitest'
import { COLORS_BY_SCHEME, TONES, type ColorName } from './colors'

/** WCAG 2 relative luminance of `#RRGGBB`. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
    const linear =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    return luminance + weight * linear
  }, 0)
}

function computeContrast(...colors: [string, string]) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'fill'],
  ['textOnAccent', 'accent'],
  ['textOnAccent', 'danger'],
  ...Object.values(TONES).flatMap(({ foreground, background }) =>
    ([background, 'card', 'background'] as const).map(
      (surface): [ColorName, ColorName] => [foreground, surface]
    )
  ),
]

it.each(Object.entries(COLORS_BY_SCHEME))(
  'gives every text colour a contrast of 4.5 in the %s scheme',
  (_scheme, colors) => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5
    )

    expect(failingPairs).toEqual([])
  }
)
