import { describe, expect, it } from 'vitest'
import { expandChartShorthand } from './chartShorthand'

describe('expandChartShorthand', () => {
  it.each([
    ['2) Rest', ' Rest'],
    ['4. Review', ' Review'],
    ['Cough x3w', 'Cough x3 wk'],
    ['400mg 分3', '400mg  3回'],
  ])('rewrites “%s”', (line, expectedText) => {
    expect(expandChartShorthand(line)).toBe(expectedText)
  })

  it.each(['1.5 mg daily', '2w/ food', '38度6分', '水分2L', '2+ oedema'])(
    'keeps “%s”',
    (line) => {
      expect(expandChartShorthand(line)).toBe(line)
    }
  )
})
