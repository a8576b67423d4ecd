import { z } from 'zod'
import { sectionNameSchema } from './soap'

export const MAX_PRESET_NAME_LENGTH = 30
export const MAX_PRESET_INSTRUCTIONS_LENGTH = 2000

export const presetSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_PRESET_NAME_LENGTH),
  instructions: z.string().trim().max(MAX_PRESET_INSTRUCTIONS_LENGTH),
  sections: z
    .array(sectionNameSchema)
    .min(1)
    .refine((sections) => new Set(sections).size === sections.length),
  isDefault: z.boolean(),
})
export type Preset = z.infer<typeof presetSchema>

export const DEFAULT_PRESET: Preset = {
  id: 'default',
  name: 'SOAP',
  instructions: '',
  sections: ['S', 'O', 'A', 'P'],
  isDefault: true,
}
