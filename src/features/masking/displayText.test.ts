import { describe, expect, it } from 'vitest'
import { buildSpan } from '../../../test/builders/buildSpan'
import { findSpanContext, splitDisplayText, toDisplayText } from './displayText'

const maskedSpan = buildSpan('Ada', '[NAME1]')
const unmaskedSpan = buildSpan('Foley', '[NAME2]', { userUnmasked: true })
const maskMap = [maskedSpan, unmaskedSpan]

describe('toDisplayText', () => {
  it.each(['Ada has a Foley', '[NAME1] has a [NAME2]'])(
    'shows only the unmasked original in %j',
    (text) => {
      expect(toDisplayText(text, maskMap)).toBe('[NAME1] has a Foley')
    }
  )

  it('leaves a placeholder that the map lacks as it is', () => {
    expect(toDisplayText('[NAME9] [name2]', maskMap)).toBe('[NAME9] [name2]')
  })
})

it('splits display text at its spans', () => {
  expect(splitDisplayText('Ada has a [NAME2]', maskMap)).toEqual([
    { text: '[NAME1]', span: maskedSpan },
    { text: ' has a ', span: null },
    { text: 'Foley', span: unmaskedSpan },
  ])
})

describe('findSpanContext', () => {
  it('returns the masked line around the first occurrence', () => {
    const texts = ['Hello', 'Plan\nAda has a Foley today\nReview']

    expect(findSpanContext(unmaskedSpan, texts, maskMap)).toEqual({
      before: '[NAME1] has a ',
      after: ' today',
    })
  })

  it('shortens long context between words', () => {
    const text = `${'catheter '.repeat(9)}Ada${' catheter'.repeat(9)}`

    expect(findSpanContext(maskedSpan, [text], maskMap)).toEqual({
      before: `…${'catheter '.repeat(4)}`,
      after: `${' catheter'.repeat(4)}…`,
    })
  })

  it('returns null for a span that no text holds', () => {
    expect(findSpanContext(maskedSpan, ['Adam'], maskMap)).toBeNull()
  })
})
