import { describe, expect, it } from 'vitest'
import { buildCheckedNote } from '../../../../test/builders/buildCheckedNote'
import { checkNoteEvidence } from '../noteEvidence'

function findOmissions(turns: string[], section = '') {
  return checkNoteEvidence(buildCheckedNote(turns, section)).omissions
}

const CASES: [string[], string[]][] = [
  [
    ["P: I'm allergic to penicillin and latex."],
    ['Allergy: penicillin.', 'Allergy: latex.'],
  ],
  [
    ['P: I have a peanut allergy but I can take aspirin.'],
    ['Allergy: peanut.'],
  ],
  [['C: Any allergies?', 'P: Just codeine.'], ['Allergy: codeine.']],
  [['any allergies', 'penicillin gives me a rash'], ['Allergy: penicillin.']],
  [['C: Are you allergic to penicillin?', 'P: Yes.'], ['Allergy: penicillin.']],
  [['P: ペニシリン系のアレルギーがあります。'], ['アレルギー：ペニシリン。']],
  [['C: アレルギーは。', 'P: 卵でじんましんが出ます。'], ['アレルギー：卵。']],
  [
    ['take five hundred milligrams of amoxicillin three times a day'],
    ['Amoxicillin 500 mg three times a day.'],
  ],
  [
    ['C: Increase lisinopril from 10 to 20 mg daily.'],
    ['Lisinopril 20 mg daily.'],
  ],
  [
    ['P: I take ramipril 5 mg.', 'C: Start ramipril 10 mg.'],
    ['Ramipril 10 mg.'],
  ],
  [
    ['C: Take ibuprofen 400 to 600 mg every six hours as needed.'],
    ['Ibuprofen 400-600 mg every six hours as needed.'],
  ],
  [['P: Metformin 500 twice a day.'], ['Metformin 500 twice a day.']],
  [
    ['C: Stop ibuprofen 400 mg and start naproxen 250 mg.'],
    ['Naproxen 250 mg.'],
  ],
  [
    ['C: セレコキシブ100ミリグラムを1日2回出します。'],
    ['セレコキシブ100mg 1日2回。'],
  ],
  [
    ['blood pressure one thirty over eighty pulse seventy two'],
    ['BP 130/80.', 'Pulse 72.'],
  ],
  [
    ['C: You have a fever of 101.2, and sats of 94.'],
    ['Temp 101.2 °F.', 'SpO2 94%.'],
  ],
  [
    ['C: Your blood pressure is 150 over 95, we want 130 over 80.'],
    ['BP 150/95.'],
  ],
  [
    ['C: Take paracetamol 500 mg, two tablets four times a day.'],
    ['Paracetamol 500 mg two tablets four times a day.'],
  ],
  [
    ['C: Take metformin 500 mg in the morning and at night.'],
    ['Metformin 500 mg in the morning and at night.'],
  ],
  [
    ['C: Switch from atorvastatin 20 mg to rosuvastatin 10 mg.'],
    ['Rosuvastatin 10 mg.'],
  ],
  [['C: How much lisinopril?', 'P: 20 mg.'], ['Lisinopril 20 mg.']],
  [
    [
      'C: Any allergies?',
      'P: Ibuprofen is fine but penicillin gives me a rash.',
    ],
    ['Allergy: penicillin.'],
  ],
  [
    ["P: I'm allergic to penicillin, azithromycin works."],
    ['Allergy: penicillin.'],
  ],
  [
    ['C: アムロジピンを5ミリから10ミリに増やします。'],
    ['アムロジピン10ミリ。'],
  ],
  [
    ['C: カロナール200ミリを2錠、1日3回飲んでください。'],
    ['カロナール200ミリ 2錠 1日3回。'],
  ],
  [['C: 熱は37度8分、血圧は128の76です。'], ['血圧128/76。', '体温37.8℃。']],
]

describe('findOmissions', () => {
  it.each(CASES)('gives chart lines for %j', (turns, expectedLines) => {
    expect(findOmissions(turns).map(({ text }) => text)).toEqual(expectedLines)
  })

  it.each(CASES)(
    'neither flags nor repeats the added lines of %j',
    (turns, lines) => {
      const evidence = checkNoteEvidence(
        buildCheckedNote(turns, lines.join('\n'))
      )

      expect(evidence.lines.flatMap(({ flags }) => flags)).toEqual([])
      expect(evidence.omissions).toEqual([])
    }
  )

  it.each([
    [['C: Are you allergic to penicillin?']],
    [['C: Are you allergic to penicillin?', 'P: No.']],
    [["P: I'm not allergic to penicillin."]],
    [['P: My mother is allergic to penicillin.']],
    [['P: I take cetirizine for my allergies.']],
    [['C: Any medications or allergies?', 'P: Metformin.']],
    [['C: Any allergies?', 'P: No. I take aspirin.']],
    [['P: ペニシリンのアレルギーはありません。']],
    [['C: ペニシリンのアレルギーはありますか。', 'P: いいえ。']],
    [['C: Do you still take warfarin 5 mg?', 'P: No.']],
    [['C: If it gets worse we could try prednisolone 40 mg.']],
    [['P: My husband takes warfarin 5 mg.']],
    [['P: I was on warfarin 5 mg.']],
    [['P: I took warfarin 5 mg but I stopped it.']],
    [['C: Do not take more than ibuprofen 1200 mg a day.']],
    [['P: I take half of the finasteride 5 mg tablet.']],
    [['C: ロキソニン60ミリはやめてください。']],
    [['C: Call us if your temperature goes over 39.']],
    [['C: Last month your blood pressure was 160 over 100.']],
    [['C: We want your blood pressure below 130 over 80.']],
    [['C: 体温が38度を超えたら来てください。']],
    [['P: I was taking lisinopril 10 mg last year.']],
    [['P: I take lisinopril 10 mg.', "C: Let's stop the lisinopril."]],
    [['C: Take amoxicillin 250 mg.', 'C: Actually make that 500.']],
    [['C: Take two 500 mg paracetamol tablets.']],
    [['C: The maximum dose of paracetamol is 4 grams a day.']],
    [['C: Increase the lisinopril by 10 mg.']],
    [['C: Prednisone 40 mg daily for three days then 20 mg daily.']],
    [['C: Amoxicillin 40 mg per kilo per day.']],
    [["C: You're on warfarin. Limit salt to 2 grams a day."]],
    [["C: You're on warfarin.", 'P: I eat 50 grams of spinach.']],
    [['P: I take lisinopril and glucosamine 500 mg.']],
    [['P: My friend takes sertraline 50 mg.']],
    [['C: What do you take for your allergies?', 'P: Zyrtec.']],
    [['C: Are you allergic to penicillin or sulfa?', 'P: Yes.']],
    [['P: I thought I was allergic to penicillin but the test was negative.']],
    [['C: A normal blood pressure is 120 over 80.']],
    [['C: Call me for a fever of 101.']],
    [['C: The fetal heart rate is 140.']],
    [['P: 以前はアムロジピン5ミリを飲んでいました。']],
    [
      [
        'P: アムロジピン5ミリを飲んでいます。',
        'C: アムロジピンは中止しましょう。',
      ],
    ],
    [['C: ラシックスを飲んで、塩分は6グラムにしてください。']],
    [['P: アレルギーはアレグラで抑えています。']],
    [['C: 血圧は130の80を目指しましょう。']],
    [['C: Take paracetamol 500 mg to 1 g.']],
    [['take lisinopril two twenty milligram tablets']],
  ])('lists nothing for %j', (turns) => {
    expect(findOmissions(turns)).toEqual([])
  })

  it('puts each kind in its section, with the turn that it came from', () => {
    const turns = [
      'P: I take metformin 500 mg.',
      'C: Any allergies?',
      'P: Penicillin.',
      'C: Pulse is 80.',
      "C: I'll prescribe doxycycline 100 mg.",
    ]

    expect(findOmissions(turns)).toMatchObject([
      { kind: 'allergy', soapKey: 's', segmentIndex: 2 },
      { kind: 'medication', soapKey: 's', segmentIndex: 0 },
      { kind: 'medication', soapKey: 'p', segmentIndex: 4 },
      { kind: 'vitalSign', soapKey: 'o', segmentIndex: 3 },
    ])
  })

  it('lists a dose that the note leaves off its drug', () => {
    const omissions = findOmissions(['Take Tylenol 500 mg.'], 'Acetaminophen.')

    expect(omissions).toMatchObject([{ text: 'Tylenol 500 mg.' }])
  })

  it('lists an allergen that the note has only as a treatment', () => {
    const turns = ["P: I'm allergic to penicillin."]

    expect(findOmissions(turns, 'Start penicillin.')).toHaveLength(1)
  })

  it('leaves a wrong dose to its flag', () => {
    expect(
      findOmissions(['Take naproxen 500 mg.'], 'Naproxen 250 mg.')
    ).toEqual([])
  })
})

it("offers a clinician's order for the plan, with its duration", () => {
  const omissions = findOmissions([
    'C: Take amoxicillin 500 mg three times a day for 5 days.',
  ])

  expect(omissions).toMatchObject([
    { soapKey: 'p', text: 'Amoxicillin 500 mg three times a day for 5 days.' },
  ])
})
