import { expect, it } from 'vitest'
import { createWordList } from '@/features/masking/wordLists/wordList'
import { buildWordTable, serializeWordTable } from './wordTable'

const table = buildWordTable({
  c: ['mar', 'mark', 'market', '山'],
  g: ['mark', 'al', 'さくら', '山田'],
})
const getTags = createWordList(JSON.parse(serializeWordTable(table)).buckets)

it.each([
  ['mar', 'c'],
  ['mark', 'cg'],
  ['al', 'g'],
  ['さくら', 'g'],
  ['山', 'c'],
  ['山田', 'g'],
])('reads back the tags of %s', (word, expectedTags) => {
  expect(getTags(word)).toBe(expectedTags)
})

it.each(['', 'ma', 'marke', 'mar ket', 'さく', '山川'])(
  'has no tags for %j',
  (word) => {
    expect(getTags(word)).toBe('')
  }
)
