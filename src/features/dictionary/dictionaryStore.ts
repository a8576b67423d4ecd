import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { Services } from '@/services'
import type { RecordStore } from '@/storage/recordStore'
import {
  dictionaryTermSchema,
  type DictionaryTerm,
} from '@/types/dictionaryTerm'
import { createId } from '@/utils/createId'
import { foldText } from '@/utils/foldText'
import { createSerialQueue } from '@/utils/serialQueue'
import { MAX_TERM_COUNT, termInputSchema, type TermInput } from './termInput'

type SaveTermResult = 'saved' | 'duplicate' | 'limitReached'

/** Each action changes the state only after its write succeeds. */
export interface DictionaryState {
  /** Newest first. An edited term keeps its index. */
  terms: DictionaryTerm[]
  /** The last import that was written. Writing it is what commits that import. */
  importId: string | null
  addTerm(input: TermInput): Promise<SaveTermResult>
  updateTerm(termId: string, input: TermInput): Promise<SaveTermResult>
  deleteTerm(termId: string): Promise<void>
  /** For an import, which has already validated `terms`. */
  replaceTerms(terms: DictionaryTerm[], importId?: string): Promise<void>
}
export type DictionaryStore = StoreApi<DictionaryState>

interface DictionaryDependencies {
  services: Pick<Services, 'clock'>
  recordStore: RecordStore
}

function hasDuplicate(terms: DictionaryTerm[], term: DictionaryTerm): boolean {
  const key = foldText(term.heard)
  return terms.some(
    ({ id, heard }) => id !== term.id && foldText(heard) === key
  )
}

export async function createDictionaryStore({
  services,
  recordStore,
}: DictionaryDependencies): Promise<DictionaryStore> {
  const record = await recordStore.openRecord({
    type: 'dictionary',
    version: 1,
    schema: z.object({
      terms: z.array(dictionaryTermSchema),
      importId: z.string().nullable(),
    }),
    defaultValue: { terms: [], importId: null },
  })
  // A duplicate check and its write must not interleave with another write.
  const enqueue = createSerialQueue()

  function buildTerm(id: string, input: TermInput): DictionaryTerm {
    const updatedAt = services.clock.getNow().toISOString()
    return { id, ...termInputSchema.parse(input), updatedAt }
  }

  return createStore<DictionaryState>()((set, get) => {
    async function writeTerms(
      terms: DictionaryTerm[],
      importId = get().importId
    ): Promise<void> {
      set(await record.update(() => ({ terms, importId })))
    }

    return {
      ...record.initialValue,
      addTerm: (input) =>
        enqueue(async () => {
          const { terms } = get()
          const term = buildTerm(createId(), input)
          if (hasDuplicate(terms, term)) return 'duplicate'
          if (terms.length >= MAX_TERM_COUNT) return 'limitReached'
          await writeTerms([term, ...terms])
          return 'saved'
        }),
      updateTerm: (termId, input) =>
        enqueue(async () => {
          const { terms } = get()
          const term = buildTerm(termId, input)
          if (hasDuplicate(terms, term)) return 'duplicate'
          await writeTerms(terms.map((old) => (old.id === termId ? term : old)))
          return 'saved'
        }),
      deleteTerm: (termId) =>
        enqueue(() =>
          writeTerms(get().terms.filter(({ id }) => id !== termId))
        ),
      replaceTerms: (terms, importId) =>
        enqueue(() => writeTerms(terms, importId)),
    }
  })
}
