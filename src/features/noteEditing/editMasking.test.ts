import { describe, expect, it } from 'vitest'
import { formatDisplayNote } from '@/features/noteOutput/formatNote'
import { buildVisitNote } from '../../../test/builders/buildVisitNote'
import {
  findMissedTextIssue,
  maskMissedText,
  overlapsMaskedSpan,
  setSpanUnmasked,
} from './editMasking'
import { keepLine } from './editSection'

describe('setSpanUnmasked', () => {
  it('shows the original, then hides it again', () => {
    const unmaskedNote = setSpanUnmasked(buildVisitNote(), '[NAME2]', true)
    const maskedNote = setSpanUnmasked(unmaskedNote, '[NAME2]', false)

    expect(formatDisplayNote(unmaskedNote)).toContain('Grace')
    expect(formatDisplayNote(maskedNote)).not.toContain('Grace')
  })

  it('marks the copy as outdated', () => {
    const note = buildVisitNote({ copyStatus: 'copied' })

    expect(setSpanUnmasked(note, '[NAME2]', true).copyStatus).toBe('outdated')
  })
})

describe('maskMissedText', () => {
  it('masks a kept line without flagging it again', () => {
    const note = keepLine(buildVisitNote(), { soapKey: 'p', lineIndex: 0 })

    const maskedNote = maskMissedText(note, 'amoxicillin', 'name')

    expect(maskedNote.soap.p).toContain('[NAME3] 250 mg')
    expect(maskedNote.flagCount).toBe(0)
  })
})

describe('findMissedTextIssue', () => {
  it.each([
    ['crackles', null],
    ['crack', 'notFound'],
    ['Helen Oakfor', 'notFound'],
    ['...', 'notFound'],
    ['helen okafor', 'alreadyMasked'],
  ])('for "%s" returns %s', (text, expectedIssue) => {
    expect(findMissedTextIssue(buildVisitNote(), text)).toBe(expectedIssue)
  })
})

describe('overlapsMaskedSpan', () => {
  const { maskMap } = setSpanUnmasked(buildVisitNote(), '[NAME2]', true)

  it.each(['[NAME1]', 'mrs helen okafor', 'Okafor', 'Grace'])(
    'refuses "%s"',
    (text) => {
      expect(overlapsMaskedSpan(text, maskMap)).toBe(true)
    }
  )

  it.each(['amoxicillin', 'graceful'])('allows "%s"', (text) => {
    expect(overlapsMaskedSpan(text, maskMap)).toBe(false)
  })
})
