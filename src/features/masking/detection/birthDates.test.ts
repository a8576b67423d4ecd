import { expect, it } from 'vitest'
import { markSpans } from '../../../../test/builders/maskingExamples'

it.each([
  'I was born on {the fourth, sorry, the fifth of May, nineteen sixty}.',
  'date of birth {five twelve sixty eight} here for follow up',
  "When's your birthday? // {March the third}. // What year? // {Eighty five}.",
  'Your date of birth? // {May.} // {Nineteen ninety}. // It may help.',
  'Your date of birth? // {Oh one, oh two, two thousand and three}.',
  'born {2 June 1981}, forty two years old',
  'D.O.B. {03-Mar-1961}  Date: 03/02/2024',
  'DOB {02/03/1946}, <8 Moor Lane>',
  'Date of birth:\n{2015-07-23}',
  '生年月日：{S45.3.12}\n検査日：2024年3月5日',
  '誕生日は{平成元年の、えっと、二月三日}です。次回は4月5日です。',
  '生年月日を教えてください。 // {五十五年の六月十日}です。',
  'お生まれは。 // {しょうわさんじゅうねんごがつみっか}です。',
  '{１９５０年}生まれの75歳です。',
  '生年月日は。 // {昭和四十年五月六日}です。 // いつから痛みますか。 // 三日です。',
  'and date of birth // {the third of the seventh sixty two}',
  'When was the baby born? // {March the 4th last year}.',
  "your birthday? // i'm sixty one {the ninth of may}",
  '生年月日は{平成二年三月、あ、違う、四月五日}です。',
])('masks the birth date in %j', (example) => {
  expect(markSpans(example, 'dob')).toBe(example)
})

it.each([
  'the hip was replaced on the ninth of july nineteen ninety',
  'Your date of birth? // It started on 3 March.',
  'Name and DOB confirmed.\n3 March 2024: fall at home.',
  'she was born at thirty six weeks',
  '平成10年5月3日に入院。1995年3月2日、当科を受診した。',
])('keeps the other dates in %j', (example) => {
  expect(markSpans(example, 'dob')).toBe(example)
})
