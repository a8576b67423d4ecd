import fc from 'fast-check'
import { expect, it } from 'vitest'
import { splitLongText } from './splitLongText'

it('cuts after a sentence, and not at a decimal point', () => {
  const chunks = splitLongText('The cough is worse. Take 2.5 mg daily.', 28)

  expect(chunks).toEqual(['The cough is worse.', ' Take 2.5 mg daily.'])
})

it('returns short chunks that concatenate to the text, with placeholders and characters whole', () => {
  const unit = fc.constantFrom('[ADDRESS12]', '𠮷', 'あ', 'a', ' ', '。', '[')
  fc.assert(
    fc.property(
      fc.array(unit, { maxLength: 300, size: 'max' }),
      fc.integer({ min: 20, max: 60 }),
      (units, maxLength) => {
        const text = units.join('')

        const chunks = splitLongText(text, maxLength)

        expect(chunks.join('')).toBe(text)
        expect(chunks.every((chunk) => chunk.length <= maxLength)).toBe(true)
        const findUnits = (chunk: string) =>
          chunk.match(/\[ADDRESS12]|𠮷/g) ?? []
        expect(chunks.flatMap(findUnits)).toEqual(findUnits(text))
      }
    ),
    { seed: 1 }
  )
})
