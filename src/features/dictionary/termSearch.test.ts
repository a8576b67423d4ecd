import { expect, it } from 'vitest'
import { createTermSearch } from './termSearch'

const TERMS = [
  { heard: 'am low dipping', corrected: 'amlodipine' },
  { heard: 'がすたー', corrected: 'ガスター' },
]

it.each([
  [' LOW ', [TERMS[0]]],
  ['ｶﾞｽ', [TERMS[1]]],
  ['dipping amlo', []],
  [' ', TERMS],
])('searches each side for "%s"', (query, expectedTerms) => {
  expect(createTermSearch(TERMS)(query)).toEqual(expectedTerms)
})
