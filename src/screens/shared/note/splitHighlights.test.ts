import { expect, it } from 'vitest'
import { splitHighlights } from './splitHighlights'

it.each([
  ['500 mg for 5 days', ['5'], '500 mg for *5* days'],
  ['pain in Spain', ['pain'], '*pain* in Spain'],
  ['take 500 mg', ['500', '500 mg'], 'take *500 mg*'],
  ['37.8 or 3708 (+)', ['37.8', '(+)', ''], '*37.8* or 3708 *(+)*'],
  ['CTで右肺に影', ['で右'], 'CT*で右*肺に影'],
])('highlights %s', (text, terms, expectedText) => {
  const markedText = splitHighlights(text, terms)
    .map((part) => (part.isHighlighted ? `*${part.text}*` : part.text))
    .join('')

  expect(markedText).toBe(expectedText)
})
