import { z } from 'zod'
import { dictionaryTermSchema } from '@/types/dictionaryTerm'
import { collapseWhitespace } from '@/utils/foldText'

export const MAX_TERM_COUNT = 20_000

const singleLineSchema = z.string().overwrite(collapseWhitespace)

/** A term as the form or an imported file gives it. */
export const termInputSchema = z.object({
  heard: singleLineSchema.pipe(dictionaryTermSchema.shape.heard),
  corrected: singleLineSchema.pipe(dictionaryTermSchema.shape.corrected),
})
export type TermInput = z.infer<typeof termInputSchema>
