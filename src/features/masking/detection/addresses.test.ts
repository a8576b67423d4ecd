import { expect, it } from 'vitest'
import { markSpans } from '../../../../test/builders/maskingExamples'

it.each([
  "What's your address? // It's {flat 3, 18 Mill Lane}, {Headingley}, {LS6 2AB}.",
  'confirm your address // {fourteen twenty north maple street apartment two b}',
  'i live at {221 baker street} with my wife',
  'And the postcode? // {N W three, two Q G}.',
  'Address: {4 Privet Drive}, {Guildford} {GU1 3AA}\nLives in {Guildford}.',
  'Address: {77 Pine Ave}, {Tulsa, OK 74103}',
  'Email: {h.tanaka61@example.com}',
  'my email is {jo dot bloggs eighty two at example dot co dot uk}',
  '住所：{千葉県船橋市本町1-2-3}',
  'ご住所は。 // {さいたま市浦和区高砂三の十五の一}です。',
  'お住まいは。 // {世田谷区の三軒茶屋}です。 // 番地は。 // {2の14の7}です。',
  '{札幌市中央区北3条西6丁目}に住んでいます。',
  '{福岡市博多区博多駅前3-2-1 サンライズマンション501号室}になりました。',
  '郵便番号は{一五〇の〇〇〇二}です。',
  '{千葉県柏市旭町1-2、もみじ荘の二〇一}です。',
  'ご住所は。 // {町田のつくし野}です。 // 建物名は。 // {メゾン青葉の三〇二}です。',
  'And your zip? // {94107}.',
  'Postcode? // {M for Mike, fourteen, five R T}.',
  'Send it to {PO Box 12, Taos}.',
])('masks the address in %j', (example) => {
  expect(markSpans(example, 'address')).toBe(example)
})

it.each([
  "i walk two miles on the main road and it's a twenty minute drive",
  'let me address your diabetes // metformin five hundred',
  'Where do you live? // With my parents.',
  'ご住所は同じですか。 // はい。 // 140の90ですね。',
  'B12 1mg, D3 2BD, L4 5TH root.',
  '東京の病院に通っていました。市販薬を1日3回。',
  'stay on allopurinol three hundred milligrams',
])('keeps %j', (example) => {
  expect(markSpans(example, 'address')).toBe(example)
})
