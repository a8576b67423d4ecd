import { describe, expect, it } from 'vitest'
import { computeRouge } from './rouge'

describe('computeRouge', () => {
  it('scores English by words, ignoring case and punctuation', () => {
    expect(computeRouge('Dry cough, no fever.', 'no fever; wet cough')).toEqual(
      {
        rouge1: 3 / 4,
        rouge2: 1 / 3,
        rougeL: 2 / 4,
      }
    )
  })

  it('scores Japanese by characters', () => {
    expect(computeRouge('発熱あり。', '発熱なし。')).toEqual({
      rouge1: 2 / 4,
      rouge2: 1 / 3,
      rougeL: 2 / 4,
    })
  })

  it('credits a repeated word only as often as the reference has it', () => {
    expect(computeRouge('pain pain pain', 'pain').rouge1).toBe(2 / 4)
  })

  it('scores an empty note as zero', () => {
    expect(computeRouge('', '')).toEqual({ rouge1: 0, rouge2: 0, rougeL: 0 })
  })
})
