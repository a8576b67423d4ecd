import { describe, expect, it } from 'vitest'
import { toMaskedText } from '@/features/masking/maskedText'
import { buildVisitNote } from '../../../test/builders/buildVisitNote'
import { correctTurn } from './correctTurn'
import { maskNewTurns } from './noteMasking'

describe('correctTurn', () => {
  it('changes the speaker and keeps the text and times', () => {
    const visitNote = buildVisitNote({ copyStatus: 'copied' })
    const note = maskNewTurns(visitNote, visitNote.transcript)

    const correctedNote = correctTurn(note, 1, {
      speaker: 'clinician',
      text: 'Yes, it’s [NAME1], born [DOB1].',
    })

    expect(correctedNote.transcript[1]).toEqual({
      ...note.transcript[1],
      speaker: 'clinician',
    })
    expect(correctedNote.copyStatus).toBe('copied')
  })

  it('stores the originals of placeholders in corrected text', () => {
    const note = correctTurn(buildVisitNote(), 1, {
      speaker: 'patient',
      text: 'No,\n[NAME1].',
    })

    expect(note.transcript[1]?.text).toBe('No, Helen Okafor.')
  })

  it('does not reveal an original whose placeholder joins a word', () => {
    const note = correctTurn(buildVisitNote(), 1, {
      speaker: 'patient',
      text: 'It is [NAME2]s dog.',
    })

    expect(note.transcript[1]?.text).toBe('It is [NAME2]s dog.')
  })

  it('masks an identifier that the correction adds', () => {
    const text = 'My number is 07700 900123.'

    const note = correctTurn(buildVisitNote(), 1, { speaker: 'patient', text })

    expect(toMaskedText(text, note.maskMap)).toBe('My number is [PHONE1].')
  })

  it('clears a flag when the corrected turn supports the line', () => {
    const note = buildVisitNote()
    const index = note.transcript.findIndex(({ text }) => text.includes('500'))

    const correctedNote = correctTurn(note, index, {
      speaker: 'clinician',
      text: 'I’ll give you amoxicillin, 250 milligrams, three times a day.',
    })

    expect(correctedNote.flagCount).toBe(0)
  })
})
