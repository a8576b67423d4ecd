import { describe, expect, it } from 'vitest'
import { findLineFlags } from '../../../../test/builders/buildCheckedNote'

describe('checkDrug', () => {
  it.each([
    ['I take Tylenol.', 'Takes acetaminophen.'],
    ['i take lisinoprel', 'Takes lisinopril.'],
    ['i take met formin', 'Takes metformin.'],
    ['I take metforman.', 'Takes metformin.'],
    ['ロキソニンを飲んでいます。', 'ロキソプロフェン内服中。'],
  ])('accepts “%s” written as “%s”', (turn, line) => {
    expect(findLineFlags([turn], line)).toEqual([])
  })

  it.each([
    ['I take hydroxyzine.', 'Takes hydralazine.', 'hydralazine'],
    ['I take citalopram.', 'Takes escitalopram.', 'escitalopram'],
    ['I take lisinopril.', 'Takes fosinopril.', 'fosinopril'],
    ['アムロジピンを飲んでいます。', 'シルニジピン内服中。', 'シルニジピン'],
  ])('flags another drug than that of “%s”', (turn, line, drug) => {
    expect(findLineFlags([turn], line)).toEqual([
      { kind: 'drugNotSpoken', drug },
    ])
  })

  it('flags an unlisted name that has a dose', () => {
    const flags = findLineFlags(['Take naproxen 500 mg.'], 'Zorvexa 500 mg.')

    expect(flags).toEqual([{ kind: 'drugNotSpoken', drug: 'Zorvexa' }])
  })
})
