import type { TermInput } from '@/features/dictionary/termInput'
import type { PresetInput } from '@/features/presets/presetInput'
import { isCustomised } from '@/features/presets/selectPreset'
import type { Preset } from '@/types/preset'

export const EXPORT_VERSION = 1
export const MAX_FILE_SIZE_BYTES = 5_000_000

export interface ExportContents {
  terms: TermInput[]
  presets: PresetInput[]
}

/** Leaves out ids and times, and the default preset unless it has been edited. */
export function getExportContents(
  terms: TermInput[],
  presets: Preset[]
): ExportContents {
  return {
    terms: terms.map(({ heard, corrected }) => ({ heard, corrected })),
    presets: presets
      .filter(isCustomised)
      .map(({ name, instructions, sections }) => ({
        name,
        instructions,
        sections,
      })),
  }
}

export function formatExportFile(contents: ExportContents): string {
  return `${JSON.stringify({ version: EXPORT_VERSION, ...contents }, null, 2)}\n`
}
