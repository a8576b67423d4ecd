import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import type { MaskSpan } from '@/types/maskSpan'
import { EMPTY_SOAP } from '@/types/soap'
import { buildCheckedNote } from '../../../test/builders/buildCheckedNote'
import { checkNoteEvidence, countFlaggedLines } from './noteEvidence'

const TURNS = [
  'P: I have had a cough for five days.',
  'C: Any chest pain?',
  'P: No.',
  "C: I'll give you amoxicillin, 500 milligrams, three times a day.",
]

function buildNameSpan(original: string): MaskSpan {
  return { type: 'name', placeholder: '[NAME7]', original, userUnmasked: true }
}

describe('checkNoteEvidence', () => {
  it('returns each line of each section in order', () => {
    const soap = {
      ...EMPTY_SOAP,
      s: 'Cough.\n\n No chest pain.',
      p: 'Amoxicillin.',
    }

    const { lines } = checkNoteEvidence({ ...buildCheckedNote(TURNS), soap })

    expect(lines).toMatchObject([
      { soapKey: 's', text: 'Cough.', segmentIndexes: [0] },
      { soapKey: 's', text: 'No chest pain.', segmentIndexes: [1, 2] },
      { soapKey: 'p', text: 'Amoxicillin.', segmentIndexes: [3] },
    ])
  })

  it('highlights the terms and values behind a supported line', () => {
    const note = buildCheckedNote(TURNS, 'Cough for 5 days.')

    const [line] = checkNoteEvidence(note).lines

    expect(line?.highlightTerms).toEqual(['cough', 'five days'])
  })

  it('highlights only the spoken dose for a wrong dose', () => {
    const note = buildCheckedNote(
      TURNS,
      'Amoxicillin 250 mg three times a day.'
    )

    const [line] = checkNoteEvidence(note).lines

    expect(line?.highlightTerms).toEqual(['500 milligrams'])
  })

  it('gives an accepted line its turns and no flags', () => {
    const text = 'Amoxicillin 250 mg.'
    const note = { ...buildCheckedNote(TURNS, text), acceptedLines: [text] }

    const [line] = checkNoteEvidence(note).lines

    expect(line).toMatchObject({ flags: [], segmentIndexes: [3] })
  })

  it('flags nothing in a note with no transcript', () => {
    expect(countFlaggedLines(buildCheckedNote([], 'Warfarin 5 mg.'))).toBe(0)
  })

  it('counts a line with two flags once', () => {
    const note = buildCheckedNote(TURNS, 'Cough.\nWarfarin 7 mg.')

    expect(countFlaggedLines(note)).toBe(1)
  })

  it('does not read the digit of a placeholder as a number', () => {
    const note = {
      ...buildCheckedNote(['P: Grace drove me. I have a cough.']),
      soap: { ...EMPTY_SOAP, s: '[NAME7] drove.\nCough for 7 days.' },
      maskMap: [buildNameSpan('Grace')],
    }

    const flags = checkNoteEvidence(note).lines.map((line) => line.flags)

    expect(flags).toEqual([[], [{ kind: 'numberNotSpoken', number: '7 days' }]])
  })

  it('returns no original once it is masked, even after a check without the mask', () => {
    const note = buildCheckedNote(
      ['P: Allegra 180 mg and Tylenol 500 mg.'],
      'Tylenol 180 mg.'
    )
    expect(JSON.stringify(checkNoteEvidence(note))).toContain('Allegra')

    const evidence = checkNoteEvidence({
      ...note,
      maskMap: [buildNameSpan('Allegra')],
    })

    expect(JSON.stringify(evidence)).not.toContain('Allegra')
  })

  it('reuses its results when a span is only unmasked', () => {
    const span = buildNameSpan('Grace')
    const note = { ...buildCheckedNote(TURNS, 'Cough.'), maskMap: [span] }
    const [before] = checkNoteEvidence(note).lines

    const [after] = checkNoteEvidence({
      ...note,
      maskMap: [{ ...span, userUnmasked: false }],
    }).lines

    expect(after?.segmentIndexes).toBe(before?.segmentIndexes)
  })

  it('returns valid turns and terms for any text', () => {
    const words = `no|left|knee|pain|5|mg|of|aspirin|?|.|,|/|and|a|half|point|allergic|to|[NAME1]|any|if|mother|BP|右|熱|度|分|十|ない|ですか|😷|constructor`
    const text = fc
      .array(
        fc.oneof(
          fc.constantFrom(...words.split('|')),
          fc.string({ unit: 'grapheme', maxLength: 3 })
        ),
        { maxLength: 20 }
      )
      .map((parts) => parts.join(' '))

    fc.assert(
      fc.property(fc.array(text, { maxLength: 4 }), text, (turns, section) => {
        const note = buildCheckedNote(turns, section)
        const { lines } = checkNoteEvidence(note)
        for (const { segmentIndexes, highlightTerms } of lines) {
          const texts = segmentIndexes.map(
            (index) => note.transcript[index]?.text
          )
          expect(texts).not.toContain(undefined)
          for (const term of highlightTerms) {
            expect(texts.join('\n')).toContain(term)
            expect(term).not.toContain('[NAME1]')
          }
        }
        const flaggedLines = lines.filter(({ flags }) => flags.length > 0)
        expect(countFlaggedLines(note)).toBe(flaggedLines.length)
      }),
      { seed: 7, numRuns: 300 }
    )
  })
})
