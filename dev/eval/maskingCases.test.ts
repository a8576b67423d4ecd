import { expect, it } from 'vitest'
import { findMaskedRanges } from './maskingCases'

it('reports every replaced occurrence, in offsets of the unnormalised text', () => {
  const texts = [
    'ask kemi',
    '㎎のﾊﾞｲｱﾙ、０９０－１２３４－５６７８',
    'Mrs Kemi',
  ]

  const ranges = findMaskedRanges({
    id: 'case',
    language: 'ja',
    segments: texts.map((text) => ({ speaker: 'unknown', text })),
  })

  expect(
    ranges.map(({ segmentIndex, start, end }) =>
      texts[segmentIndex].slice(start, end)
    )
  ).toEqual(['kemi', '０９０－１２３４－５６７８', 'Kemi'])
})
