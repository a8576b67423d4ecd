import { describe, expect, it } from 'vitest'
import { findLineFlags } from '../../../../test/builders/buildCheckedNote'

describe('checkRelative', () => {
  it.each([
    [['P: My mother has diabetes.'], 'PMH: diabetes.', 'mother'],
    [['P: My dad is 70. He has diabetes.'], 'Has diabetes.', 'dad'],
    [['my sister has diabetes but i do not'], 'Known diabetes.', 'sister'],
    [
      ['C: Any family history of diabetes?', 'P: Yes.'],
      'Has diabetes.',
      'family',
    ],
    [
      ['C: Any illness in the family?', 'P: Diabetes.'],
      'Has diabetes.',
      'family',
    ],
    [['P: Diabetes runs in my family.'], 'Has diabetes.', 'family'],
  ])('flags the illness of a relative in %j', (turns, line, spokenRelative) => {
    expect(findLineFlags(turns, line)).toMatchObject([
      { kind: 'relativeFinding', spokenRelative },
    ])
  })

  it('flags the illness of a relative in Japanese', () => {
    expect(
      findLineFlags(['P: 母が糖尿病です。'], '糖尿病の既往あり。')
    ).toEqual([
      { kind: 'relativeFinding', finding: '糖尿病', spokenRelative: '母' },
    ])
  })

  it.each([
    [['P: My mother has diabetes.'], 'FH: diabetes.'],
    [['P: My mother has diabetes.'], 'Mother has diabetes.'],
    [['P: My mother has diabetes, and I have diabetes too.'], 'Has diabetes.'],
    [['P: My wife says I have a cough.'], 'Cough.'],
    [['P: My son has had a fever.'], 'Fever.'],
    [['P: 娘が熱を出しました。'], '発熱あり。'],
  ])('accepts %j written as “%s”', (turns, line) => {
    expect(findLineFlags(turns, line)).toEqual([])
  })
})
