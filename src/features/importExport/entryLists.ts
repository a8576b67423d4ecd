import { z } from 'zod'
import {
  MAX_TERM_COUNT,
  termInputSchema,
  type TermInput,
} from '@/features/dictionary/termInput'
import {
  hasSameTemplate,
  MAX_CUSTOM_PRESET_COUNT,
  presetInputSchema,
  type PresetInput,
} from '@/features/presets/presetInput'
import { DEFAULT_PRESET } from '@/types/preset'
import { foldText } from '@/utils/foldText'
import type { EntryField, EntryList } from './importIssue'

/** What parsing and merging need to know about one list of the file. */
export interface EntryRules<Entry> {
  list: EntryList
  schema: z.ZodType<Entry>
  /** The first field names an entry in a message. */
  fields: [EntryField, ...EntryField[]]
  maxCount: number
  /** Entries with one key are the same entry. */
  getKey(entry: Entry): string
  hasSameValue(first: Entry, second: Entry): boolean
}

export const TERM_RULES: EntryRules<TermInput> = {
  list: 'terms',
  schema: termInputSchema,
  fields: ['heard', 'corrected'],
  maxCount: MAX_TERM_COUNT,
  getKey: (term) => foldText(term.heard),
  hasSameValue: (first, second) => first.corrected === second.corrected,
}

const importedPresetSchema = z
  .object({
    name: z.string(),
    instructions: z
      .string()
      .nullish()
      .transform((text) => text ?? ''),
    sections: z
      .array(z.string().trim().toUpperCase())
      .nullish()
      .transform((sections) => sections ?? DEFAULT_PRESET.sections),
  })
  .transform((preset): unknown => preset)
  .pipe(presetInputSchema)

export const PRESET_RULES: EntryRules<PresetInput> = {
  list: 'presets',
  schema: importedPresetSchema,
  fields: ['name', 'instructions', 'sections'],
  maxCount: MAX_CUSTOM_PRESET_COUNT,
  getKey: (preset) => foldText(preset.name),
  hasSameValue: hasSameTemplate,
}
