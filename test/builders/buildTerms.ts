import type { DictionaryTerm } from '@/types/dictionaryTerm'

export function buildTerms(termCount: number): DictionaryTerm[] {
  return Array.from({ length: termCount }, (_, index) => ({
    id: `term-${index}`,
    heard: `heard ${index}`,
    corrected: `corrected ${index}`,
    updatedAt: '2027-03-01T09:00:00.000Z',
  }))
}
