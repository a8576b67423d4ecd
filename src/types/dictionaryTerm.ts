import { z } from 'zod'

export const MAX_TERM_LENGTH = 40

const termTextSchema = z.string().trim().min(1).max(MAX_TERM_LENGTH)

export const dictionaryTermSchema = z.object({
  id: z.string(),
  heard: termTextSchema,
  corrected: termTextSchema,
  updatedAt: z.iso.datetime(),
})
export type DictionaryTerm = z.infer<typeof dictionaryTermSchema>
