import { describe, expect, it } from 'vitest'
import { buildSpan } from '../../../test/builders/buildSpan'
import { maskTexts, toTurns } from '../../../test/builders/maskingExamples'
import { createLiveMaskMapBuilder } from './liveMaskMap'
import { toMaskedText } from './maskedText'
import { addManualSpan, extendMaskMap } from './maskMap'

describe('extendMaskMap', () => {
  it('numbers each type in the order of speech', () => {
    expect(maskTexts(['Mr Quill, 07700 900123, and Mrs Oyelaran'])).toEqual([
      'Mr [NAME1], [PHONE1], and Mrs [NAME2]',
    ])
  })

  it('masks each part of a full name, also in earlier turns', () => {
    expect(maskTexts(['is quill here', 'My name is Ada Quill.'])).toEqual([
      'is [NAME2] here',
      'My name is [NAME1] [NAME2].',
    ])
  })

  it('returns the same array for an original in another case and width', () => {
    const maskMap = [buildSpan('Quill', '[NAME1]')]

    expect(extendMaskMap(maskMap, toTurns('mr ｑｕｉｌｌ'), 'en')).toBe(maskMap)
  })

  it('skips a placeholder that the text already holds', () => {
    expect(maskTexts(['Mr Quill', 'wrote [NAME1]'])).toEqual([
      'Mr [NAME2]',
      'wrote [NAME1]',
    ])
  })

  it('takes a placeholder as the answer to a question', () => {
    const turns = toTurns(
      'Your name?',
      '[NAME1], for a repeat.',
      'Zyxoral too.'
    )

    expect(extendMaskMap([], turns, 'en')).toEqual([])
  })
})

describe('addManualSpan', () => {
  it('takes the next placeholder that is in neither the map nor the note', () => {
    const maskMap = [buildSpan('Ada', '[NAME1]')]

    expect(addManualSpan(maskMap, ' Tuppence ', 'name', ['[NAME2]'])).toEqual([
      ...maskMap,
      buildSpan('Tuppence', '[NAME3]'),
    ])
  })

  it('masks the parts of a full name when they are said alone', () => {
    const maskMap = addManualSpan([], 'Tuppence of Quill', 'name', [])

    expect(toMaskedText('Tuppence of Quill, son of Quill', maskMap)).toBe(
      '[NAME1], son of [NAME3]'
    )
  })

  it('masks an unmasked original again under its placeholder', () => {
    const maskMap = [buildSpan('Ada', '[NAME1]', { userUnmasked: true })]

    expect(addManualSpan(maskMap, 'ADA', 'name', [])).toEqual([
      buildSpan('Ada', '[NAME1]'),
    ])
  })

  it.each(['', ' , ', '[NAME1]'])('adds nothing for %j', (original) => {
    expect(addManualSpan([], original, 'name', [])).toEqual([])
  })
})

it('keeps the identity of a live map while its spans stay the same', () => {
  const buildMaskMap = createLiveMaskMapBuilder('en')
  const maskMap = buildMaskMap(toTurns('Mr Quill'))

  expect(buildMaskMap(toTurns('Mr Quill', 'It hurts.'))).toBe(maskMap)
})
