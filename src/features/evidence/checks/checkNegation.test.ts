import { describe, expect, it } from 'vitest'
import { findLineFlags } from '../../../../test/builders/buildCheckedNote'

/** The turns, the line that they support, and its opposite. */
const CASES: [string[], string, string][] = [
  [["P: I don't have a fever."], 'No fever.', 'Has fever.'],
  [['P: I feel short of breath.'], 'Reports dyspnoea.', 'Denies SOB.'],
  [['C: Any nausea, vomiting or rash?', 'P: No.'], 'No vomiting.', 'Vomiting.'],
  [['C: Do you have a cough?', 'P: Yes, all night.'], 'Cough.', 'No cough.'],
  [['do you have a cough', 'no not really'], 'No cough.', 'Has a cough.'],
  [['any fever no'], 'Afebrile.', 'Febrile.'],
  [['C: Any cough or wheeze?', 'P: I have a cough.'], 'No wheeze.', 'Wheeze.'],
  [['P: No fever, but I have a rash.'], 'Rash, no fever.', 'No rash.'],
  [['P: My knee hurts. No pain in my chest.'], 'No chest pain.', 'Chest pain.'],
  [
    ['P: No fever.', 'C: Come back if you get a fever.'],
    'Return if fever.',
    'Has fever.',
  ],
  [
    ['C: Your strep test was negative.'],
    'Strep test: negative.',
    'Positive strep test.',
  ],
  [['C: Lachman is negative.'], 'Negative Lachman.', 'Lachman positive.'],
  [["P: I'm allergic to penicillin."], 'Penicillin allergy.', 'NKDA.'],
  [
    ['C: Any allergies?', 'P: No, only penicillin.'],
    'Allergy: penicillin.',
    'No allergies.',
  ],
  [["P: I don't take aspirin."], 'Not on aspirin.', 'Takes aspirin.'],
  [
    ['C: 咳や鼻水はありますか。', 'P: ないです。'],
    '咳・鼻汁なし。',
    '咳あり。',
  ],
  [['C: 痰は出ますか。', 'P: 白いのが出ます。'], '喀痰あり。', '喀痰なし。'],
  [
    ['C: 血は混じっていませんか。', 'P: 混じってないです。'],
    '出血なし。',
    '出血あり。',
  ],
  [
    ['C: レントゲンを撮りました。骨は折れていません。'],
    'X線で骨折なし。',
    'X線で骨折あり。',
  ],
  [['C: 膝の内側に圧痛があります。'], '圧痛あり。', '圧痛なし。'],
  [['P: No fever.'], 'Fever (-)', 'Fever (+)'],
  [['P: 咳が出ます。熱はありません。'], '咳（＋）、発熱（−）', '咳-'],
  [["P: I don't smoke."], 'Smoking: never', 'Smoker'],
  [['C: 腱は厚くありません。'], '腱の肥厚なし。', '腱の肥厚あり。'],
  [['joint pains headaches', 'no'], 'No headache.', 'Headache.'],
  [['吐き気は', 'あります'], '嘔気あり。', '嘔気なし。'],
  [['咳が出て熱はありません'], '咳嗽あり、発熱なし。', '咳嗽なし。'],
  [['P: 頭痛が治らないんです。'], '頭痛あり。', '頭痛なし。'],
  [
    ['C: コロナの抗原検査は陰性でした。'],
    'コロナ抗原陰性。',
    'コロナ抗原陽性。',
  ],
]

describe('checkNegation', () => {
  it.each(CASES)('accepts %j written as “%s”', (turns, line) => {
    expect(findLineFlags(turns, line)).toEqual([])
  })

  it.each(CASES)('flags the opposite of %j', (turns, _, oppositeLine) => {
    expect(findLineFlags(turns, oppositeLine)).toMatchObject([
      { kind: 'negationConflict' },
    ])
  })

  it('names the finding with its body part, and says that the note denies it', () => {
    expect(findLineFlags(['P: My chest hurts.'], 'No chest pain.')).toEqual([
      {
        kind: 'negationConflict',
        finding: 'chest pain',
        isNegatedInNote: true,
      },
    ])
  })

  it('does not take a painless manoeuvre for a denial of pain', () => {
    const turns = ['P: My heel is bad.', 'C: No pain when I squeeze the heel.']

    expect(findLineFlags(turns, 'Heel pain.')).toEqual([])
  })

  it('does not take “never before” for a denial of a present finding', () => {
    const turns = ['P: I have a rash.', 'C: Had a rash before?', 'P: No.']

    expect(findLineFlags(turns, 'Rash.')).toEqual([])
  })
})
