import { expect, it } from 'vitest'
import { en } from './locales/en'
import { ja } from './locales/ja'

function flattenTexts(value: unknown, key = ''): [string, string][] {
  if (typeof value !== 'object' || value === null) return [[key, String(value)]]
  return Object.entries(value).flatMap(([name, child]) =>
    flattenTexts(child, key ? `${key}.${name}` : name)
  )
}

/** Leaves out `_one` forms, which Japanese never uses and English may spell out. */
function mapPlaceholders(texts: [string, string][]) {
  return Object.fromEntries(
    texts
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [
        key,
        [...new Set(text.match(/\{\{.+?\}\}/g))].sort(),
      ])
  )
}

const englishTexts = flattenTexts(en)
const japaneseTexts = flattenTexts(ja)

it('has the same keys in both languages', () => {
  const listKeys = (texts: [string, string][]) =>
    texts.map(([key]) => key).sort()

  expect(listKeys(japaneseTexts)).toEqual(listKeys(englishTexts))
})

it('has the same placeholders in both languages', () => {
  expect(mapPlaceholders(japaneseTexts)).toEqual(mapPlaceholders(englishTexts))
})

it('has no empty text', () => {
  const texts = [...englishTexts, ...japaneseTexts]

  expect(texts.filter(([, text]) => text === '')).toEqual([])
})
