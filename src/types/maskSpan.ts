import { z } from 'zod'

export const maskTypeSchema = z.enum(['name', 'address', 'dob', 'phone'])
export type MaskType = z.infer<typeof maskTypeSchema>

export const maskSpanSchema = z.object({
  type: maskTypeSchema,
  /** For example `[NAME1]`. */
  placeholder: z.string(),
  original: z.string().min(1),
  userUnmasked: z.boolean(),
})
export type MaskSpan = z.infer<typeof maskSpanSchema>
