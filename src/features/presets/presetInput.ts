import { z } from 'zod'
import { presetSchema } from '@/types/preset'
import { collapseWhitespace } from '@/utils/foldText'

/** The default preset is not counted. */
export const MAX_CUSTOM_PRESET_COUNT = 500

/** A preset as the form or an imported file gives it. */
export const presetInputSchema = z.object({
  name: z.string().overwrite(collapseWhitespace).pipe(presetSchema.shape.name),
  instructions: z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, '\n'))
    .pipe(presetSchema.shape.instructions),
  sections: presetSchema.shape.sections,
})
export type PresetInput = z.infer<typeof presetInputSchema>

export function hasSameTemplate(
  first: PresetInput,
  second: PresetInput
): boolean {
  return (
    first.instructions === second.instructions &&
    first.sections.join() === second.sections.join()
  )
}
