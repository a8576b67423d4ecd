import { foldText } from '@/utils/foldText'
import type { TermInput } from './termInput'

/** Returns a function that finds the terms holding `query` on either side, ignoring case and width. */
export function createTermSearch<Term extends TermInput>(
  terms: Term[]
): (query: string) => Term[] {
  // Folded at the first search, so that opening a long list does not wait for it.
  let searchKeys: string[] | undefined
  return (query) => {
    const queryKey = foldText(query).trim()
    if (queryKey === '') return terms
    const keys = (searchKeys ??= terms.map(
      ({ heard, corrected }) => `${foldText(heard)}\n${foldText(corrected)}`
    ))
    return terms.filter((_term, index) => keys[index]?.includes(queryKey))
  }
}
