import { z } from 'zod'
import { languageSchema } from './language'
import { presetSchema } from './preset'
import { segmentSchema } from './segment'

/** The total time that the app allows a cloud or custom server. */
export const SUMMARY_TIMEOUT_MS = 30_000

/** The input of every summary, and the body of a request to a summary server. */
export const summaryRequestSchema = z.object({
  language: languageSchema,
  transcript: z.array(segmentSchema.pick({ speaker: true, text: true })),
  // Placeholders can lengthen a text, so the preset's length limits do not apply.
  preset: z.object({
    name: z.string(),
    instructions: z.string(),
    sections: presetSchema.shape.sections,
  }),
})
export type SummaryRequest = z.infer<typeof summaryRequestSchema>
export type SummaryPreset = SummaryRequest['preset']
