import { describe, expect, it } from 'vitest'
import { findLineFlags } from '../../../../test/builders/buildCheckedNote'

describe('checkNumber', () => {
  it.each([
    ['Amoxicillin, five hundred milligrams.', 'Amoxicillin 500 mg.'],
    ['Take a gram, so one gram of paracetamol.', 'Paracetamol 1000 mg.'],
    ['blood pressure is one forty over ninety', 'BP 140/90.'],
    ['your heart rate is seventy two', 'HR 72 bpm.'],
    ['temperature is a hundred and one point four', 'Temp 101.4 °F.'],
    ['I have had a cough for three days.', '3/7 hx cough.'],
    ['The cough began a fortnight ago.', 'Cough for 14 days.'],
    ['The pain is about an eight.', 'Pain 8/10.'],
    ['knee pain for a year and a half', 'Knee pain for 18 months.'],
    ['Take naproxen two times a day.', 'Naproxen BID.'],
    ['Your B12 is low.', 'Low B12.'],
    ['体温は38度6分です。', '体温３８．６℃。'],
    ['おとといから咳が出ます。', '2日前から咳嗽。'],
    ['白血球は1万2千です。', 'WBC 12,000。'],
    ['カロナールを五百ミリ出します。', 'カロナール500mg。'],
  ])('accepts “%s” written as “%s”', (turn, line) => {
    expect(findLineFlags([turn], line)).toEqual([])
  })

  it.each([
    ['Amoxicillin 500 milligrams.', 'Amoxicillin 250 mg.', '250 mg'],
    [
      'Take naproxen twice a day.',
      'Naproxen three times a day.',
      'three times',
    ],
    ['血圧は152の94です。', '血圧178/94。', '178'],
  ])('flags a number that “%s” lacks', (turn, line, number) => {
    expect(findLineFlags([turn], line)).toEqual([
      { kind: 'numberNotSpoken', number },
    ])
  })

  it.each([
    [
      'Levothyroxine 100 micrograms.',
      'Levothyroxine 100 mg.',
      '100 mg',
      '100 micrograms',
    ],
    ['A cough for three days.', 'Cough for 3 weeks.', '3 weeks', 'three days'],
    [
      'チラーヂン50マイクログラムです。',
      'チラーヂン50mg。',
      '50mg',
      '50マイクログラム',
    ],
  ])(
    'flags a unit that differs from “%s”',
    (turn, line, quantity, spokenQuantity) => {
      expect(findLineFlags([turn], line)).toEqual([
        { kind: 'unitNotSpoken', quantity, spokenQuantity },
      ])
    }
  )

  it('flags mg for mcg when another drug has that dose in mg', () => {
    const turns = ['Sertraline 100 mg and levothyroxine 100 mcg.']

    expect(findLineFlags(turns, 'Levothyroxine 100 mg.')).toMatchObject([
      { kind: 'unitNotSpoken', spokenQuantity: '100 mcg' },
    ])
  })

  it.each([
    [['Take lisinopril 10 mg and atorvastatin 40 mg.']],
    [
      [
        'take ten milligrams of lisinopril and forty milligrams of atorvastatin',
      ],
    ],
    [
      [
        'C: How much lisinopril?',
        'P: 10 mg.',
        'C: And the atorvastatin?',
        'P: 40 mg.',
      ],
    ],
  ])('flags two doses swapped between the drugs of %j', (turns) => {
    const flags = findLineFlags(turns, 'Lisinopril 40 mg, atorvastatin 10 mg.')

    expect(flags).toEqual([
      {
        kind: 'valueMisattached',
        value: '40 mg',
        subject: 'Lisinopril',
        spokenSubject: 'atorvastatin',
      },
      {
        kind: 'valueMisattached',
        value: '10 mg',
        subject: 'atorvastatin',
        spokenSubject: 'lisinopril',
      },
    ])
  })

  it('flags a dose swapped between drugs in Japanese', () => {
    const turns = ['アムロジピン5ミリとテルミサルタン20ミリを出します。']

    expect(findLineFlags(turns, 'アムロジピン20mg。')).toMatchObject([
      { kind: 'valueMisattached', spokenSubject: 'テルミサルタン' },
    ])
  })

  it('flags the value of another measurement', () => {
    const turns = ['Your pulse is 96 and your oxygen is 92 percent.']

    expect(findLineFlags(turns, 'SpO2 96%.')).toMatchObject([
      { kind: 'valueMisattached', subject: 'SpO2', spokenSubject: 'pulse' },
    ])
  })

  it('flags a swapped dose whose number was also spoken as an age', () => {
    const turns = ['I am 40.', 'Take lisinopril 10 mg and atorvastatin 40 mg.']

    expect(findLineFlags(turns, 'Lisinopril 40 mg.')).toMatchObject([
      { kind: 'valueMisattached' },
    ])
  })

  it('flags a dose that differs from the only one spoken of its drug', () => {
    const turns = ['My father is 80.', 'Take lisinopril 10 mg.']

    expect(findLineFlags(turns, 'Lisinopril 80 mg.')).toEqual([
      { kind: 'numberNotSpoken', number: '80 mg' },
    ])
  })

  it('accepts a new dose that is spoken apart from its drug', () => {
    const turns = [
      'C: You take lisinopril 10 mg.',
      'P: Yes.',
      'C: Good.',
      'P: Fine.',
      "C: Let's go up to 20.",
    ]

    expect(findLineFlags(turns, 'Increase lisinopril to 20 mg.')).toEqual([])
  })
})
