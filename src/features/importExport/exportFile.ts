import type { TermInput } from '@/features/dictionary/termInput'
import type { PresetInput } from '@/features/presets/presetInput'
import { DEFAULT_PRESET, type Preset } from '@/types/preset'

export const EXPORT_VERSION = 1
export const MAX_FILE_SIZE_BYTES = 5_000_000

export interface ExportContents {
  terms: TermInput[]
  presets: PresetInput[]
}

export function hasSameTemplate(
  first: PresetInput,
  second: PresetInput
): boolean {
  return (
    first.instructions === second.instructions &&
    first.sections.join() === second.sections.join()
  )
}

/** Leaves out ids and times, and the default preset unless it has been edited. */
export function getExportContents(
  terms: TermInput[],
  presets: Preset[]
): ExportContents {
  return {
    terms: terms.map(({ heard, corrected }) => ({ heard, corrected })),
    presets: presets
      .filter(
        (preset) =>
          !preset.isDefault || !hasSameTemplate(preset, DEFAULT_PRESET)
      )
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
