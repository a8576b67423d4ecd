import { describe, expect, it } from 'vitest'
import { DEFAULT_PRESET } from '@/types/preset'
import { buildNote } from '../../../test/builders/buildNote'
import {
  findKeptMaskedSpans,
  formatDisplayNote,
  formatMaskedNote,
} from './formatNote'

const soap = { s: 'Cough.\nNo fever.', o: '', a: 'Viral.', p: 'Rest.' }

describe('formatDisplayNote', () => {
  it('heads each section and marks an empty one', () => {
    expect(formatDisplayNote(buildNote({ soap }))).toBe(
      'S: Cough.\nNo fever.\nO: Not discussed\nA: Viral.\nP: Rest.'
    )
  })

  it('marks an empty section in the language of the visit', () => {
    const note = buildNote({ soap, language: 'ja' })

    expect(formatDisplayNote(note)).toContain('O: 言及なし')
  })

  it('follows the order of the preset, then adds other sections that have text', () => {
    const note = buildNote({
      soap,
      preset: { ...DEFAULT_PRESET, sections: ['P', 'A'] },
    })

    expect(formatDisplayNote(note)).toBe(
      'P: Rest.\nA: Viral.\nS: Cough.\nNo fever.'
    )
  })

  it('gives a single section no heading', () => {
    expect(formatDisplayNote(buildNote({ soap }), 's')).toBe(
      'Cough.\nNo fever.'
    )
  })

  it('leaves the label out', () => {
    const note = buildNote({ soap, label: 'Ticket 14' })

    expect(formatDisplayNote(note)).not.toContain('Ticket')
  })
})

describe('a note with an unmasked span', () => {
  const span = {
    type: 'address' as const,
    placeholder: '[ADDRESS1]',
    original: 'Mill Lane',
    userUnmasked: true,
  }
  const note = buildNote({
    soap: { ...soap, p: 'Collect from [ADDRESS1].' },
    maskMap: [span],
  })

  it('shows the original on this phone', () => {
    expect(formatDisplayNote(note, 'p')).toBe('Collect from Mill Lane.')
  })

  it('keeps the placeholder in text that leaves the phone', () => {
    expect(formatMaskedNote(note, 'p')).toBe('Collect from [ADDRESS1].')
  })

  it('lists the span only for text that contains it', () => {
    expect(findKeptMaskedSpans(note)).toEqual([span])
    expect(findKeptMaskedSpans(note, 's')).toEqual([])
  })
})
