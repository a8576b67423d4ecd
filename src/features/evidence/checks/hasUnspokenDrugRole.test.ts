import { describe, expect, it } from 'vitest'
import { findLineFlags } from '../../../../test/builders/buildCheckedNote'

const ALLERGY_TURN = "P: I'm allergic to penicillin."

describe('hasUnspokenDrugRole', () => {
  it.each([
    [ALLERGY_TURN, 'Start penicillin.'],
    ['P: ペニシリンのアレルギーがあります。', 'ペニシリン処方。'],
    ['C: Take ibuprofen.', 'Allergic to ibuprofen.'],
    ['C: Take ibuprofen.', 'Stop ibuprofen.'],
  ])('flags a role that “%s” does not give: “%s”', (turn, line) => {
    expect(findLineFlags([turn], line)).toEqual([{ kind: 'unsupported' }])
  })

  it.each([
    [ALLERGY_TURN, 'Avoid penicillin.'],
    ['P: Penicillin gave me a rash.', 'Allergic to penicillin.'],
    ["C: Don't take ibuprofen.", 'Stop ibuprofen.'],
  ])('accepts “%s” written as “%s”', (turn, line) => {
    expect(findLineFlags([turn], line)).toEqual([])
  })
})
