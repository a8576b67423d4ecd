import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { EMPTY_SOAP, SOAP_KEYS } from '@/types/soap'
import { mergeSoaps } from './mergeSoaps'
import {
  isPartialOutputLooping,
  parseOutput,
  parsePartialOutput,
} from './modelOutput'

describe('parseOutput', () => {
  it('puts one statement on each line, and leaves other sections empty', () => {
    const text = '{"s": ["Cough", "No fever"], "o": ["Extra"], "p": []}'

    expect(parseOutput(text, ['S', 'P'])).toEqual({
      ...EMPTY_SOAP,
      s: 'Cough\nNo fever',
    })
  })

  it.each([
    ['is truncated', '{"s": ["Cough'],
    ['lacks a section', '{"o": []}'],
    ['has a string for a list', '{"s": "Cough"}'],
    ['cycles through lines', '{"s": ["a", "b", "a", "b", "a"]}'],
    ['repeats a phrase', `{"s": ["${'and then it hurt '.repeat(4)}"]}`],
    ['repeats a character', `{"s": ["${'あ'.repeat(40)}"]}`],
  ])('throws outputIncomplete for an output that %s', (_, text) => {
    expect(() => parseOutput(text, ['S'])).toThrow(
      expect.objectContaining({ code: 'outputIncomplete' })
    )
  })

  it('accepts the repetition of ordinary findings', () => {
    const line = 'Reflexes 2+ 2+ 2+ 2+, power 5/5 5/5 5/5 5/5, 1000000 units'

    expect(parseOutput(JSON.stringify({ o: [line] }), ['O']).o).toBe(line)
  })
})

describe('parsePartialOutput', () => {
  it('returns a prefix of each final section for any prefix of the output', () => {
    const unit = fc.constantFrom('s', 'p', '"', '\\', ':', ']', ', ', '{', '咳')
    const list = fc.array(fc.string({ unit, minLength: 1 }), { maxLength: 3 })
    fc.assert(
      fc.property(
        fc.record({ s: list, o: list, a: list, p: list }),
        (lists) => {
          const text = JSON.stringify(lists)
          for (let length = 0; length <= text.length; length++) {
            const soap = parsePartialOutput(text.slice(0, length))
            const wrongKeys = SOAP_KEYS.filter(
              (key) => !lists[key].join('\n').startsWith(soap[key])
            )
            expect(wrongKeys).toEqual([])
          }
          expect(parsePartialOutput(text).p).toBe(lists.p.join('\n'))
        }
      ),
      { seed: 1, numRuns: 200 }
    )
  })

  it('includes the statement that is being written', () => {
    expect(parsePartialOutput('{"s": ["Cough"], "o": ["Temp 3')).toEqual({
      ...EMPTY_SOAP,
      s: 'Cough',
      o: 'Temp 3',
    })
  })
})

describe('isPartialOutputLooping', () => {
  it('does not count an unfinished line as a repeat', () => {
    expect(isPartialOutputLooping({ ...EMPTY_SOAP, s: 'No\nNo\nNo' })).toBe(
      false
    )
  })
})

describe('mergeSoaps', () => {
  it('keeps every distinct statement in the order of the parts', () => {
    const merged = mergeSoaps([
      { ...EMPTY_SOAP, s: 'Cough\nNo allergies' },
      { ...EMPTY_SOAP, s: 'No allergies\nFever', p: 'Rest' },
    ])

    expect(merged).toEqual({
      ...EMPTY_SOAP,
      s: 'Cough\nNo allergies\nFever',
      p: 'Rest',
    })
  })
})
