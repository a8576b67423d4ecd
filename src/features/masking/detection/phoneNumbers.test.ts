import { expect, it } from 'vitest'
import { markSpans } from '../../../../test/builders/maskingExamples'

it.each([
  'ring me on {oh two oh seven nine four six oh nine five eight}',
  'My cell is {(415) 555-0199}, or try {415.555.0123}.',
  '{+44 20 7946 0958} is best',
  "it's {oh seven seven, um, double oh, nine hundred, one two three}",
  'Your number? // {07700} // Yep. // {900} // Mm-hmm. // {123}',
  'NHS No: {943 476 5919}\nMember ID: {XQJ-449201A}\nMRN {4455871}',
  '電話番号は{ぜろきゅうぜろ、いちにさんよん、ごーろくななはち}です',
  '携帯は{090の、えーと、1234の5678}です。',
  '娘の携帯が{〇九〇、八七六五、四三二一}です。',
  'お電話番号は。 // {０９０} // {１２３４} // {５６７８}です。',
  '<東京都中野区本町3丁目2番1号>、{090-0000-1234}です。',
  '患者ID：{00123456}',
  'and a good phone number // {five one oh} // uh-huh // {five five five}',
  'ring me on {020 7946 0958} and then two tablets at night',
  '電話は{03-5555-0123}、2錠ずつ飲んでください。',
])('masks the number in %j', (example) => {
  expect(markSpans(example, 'phone')).toBe(example)
})

it.each([
  'Warfarin 3 3 4 3 3 4 3 mg',
  'my readings were 132 140 138 145 and 150',
  'count back // ten nine eight seven six five four three two one',
  'If it gets worse, phone 999.',
  "What's your number? // I forget. // And the dose? // 500",
  'My number is {07700 900123}. // And your weight? // 120',
  '血圧は132の84、白血球は12000、血小板は250000です。',
])('keeps the clinical numbers in %j', (example) => {
  expect(markSpans(example, 'phone')).toBe(example)
})

it('keeps doses and vital signs that equal a fragment of a number', () => {
  const example = [
    'Your number? // {07700 9001} // {20}',
    'Take 20 mg. The rate is 20, pain 20/100. // Ends in {20}, you said.',
  ].join(' // ')

  expect(markSpans(example, 'phone')).toBe(example)
})
