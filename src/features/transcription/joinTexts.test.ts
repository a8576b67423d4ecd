import fc from 'fast-check'
import { expect, it } from 'vitest'
import { joinTexts } from './joinTexts'

it.each([
  [['It hurts', ' here. '], 'It hurts here.'],
  [['頭が', '痛いです。', 'はい'], '頭が痛いです。はい'],
  [['血圧は', '140', 'です'], '血圧は140です'],
  [['𠮷', '田'], '𠮷田'],
  [['Yes', ',', 'twice', '.'], 'Yes, twice.'],
  [['take', '.5 mg'], 'take .5 mg'],
  [['', 'one', '  ', 'two'], 'one two'],
  [[], ''],
])('joins %j as %j', (texts, expectedText) => {
  expect(joinTexts(texts)).toBe(expectedText)
})

it('changes nothing but white space', () => {
  const removeSpaces = (text: string) => text.replace(/\s/g, '')

  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (texts) => {
      expect(removeSpaces(joinTexts(texts))).toBe(removeSpaces(texts.join('')))
    }),
    { seed: 1 }
  )
})
