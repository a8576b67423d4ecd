import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { assertFullAccess } from '@/features/billing/freeTier'
import type { SettingsStore } from '@/features/settings/settingsStore'
import type { RecordStore } from '@/storage/recordStore'
import { DEFAULT_PRESET, presetSchema, type Preset } from '@/types/preset'
import { createId } from '@/utils/createId'
import { foldText } from '@/utils/foldText'
import { createSerialQueue } from '@/utils/serialQueue'
import {
  MAX_CUSTOM_PRESET_COUNT,
  presetInputSchema,
  type PresetInput,
} from './presetInput'

type SavePresetResult = 'saved' | 'duplicate' | 'limitReached'

const stagedImportSchema = z.object({
  importId: z.string(),
  presets: z.array(presetSchema),
})
type StagedImport = z.infer<typeof stagedImportSchema>

/** Each action changes the state only after its write succeeds. */
export interface PresetsState {
  /** The default is first. Names are unique, because an import matches presets by name. */
  presets: Preset[]
  stagedImport: StagedImport | null
  /** Rejects with `fullAccessRequired` on the free tier. */
  addPreset(input: PresetInput): Promise<SavePresetResult>
  /** Rejects like `addPreset`. The default preset keeps its name. */
  updatePreset(presetId: string, input: PresetInput): Promise<SavePresetResult>
  /** Rejects for the default preset. */
  deletePreset(presetId: string): Promise<void>
  /** Stores an import's presets beside the current ones, without using them. It is free. */
  stageImport(stagedImport: StagedImport): Promise<void>
  /** Switches to the staged presets if they belong to `importId`. It writes nothing, so it cannot fail. */
  adoptImport(importId: string | null): void
}
export type PresetsStore = StoreApi<PresetsState>

interface PresetsDependencies {
  recordStore: RecordStore
  settings: SettingsStore
}

function buildPreset(id: string, input: PresetInput): Preset {
  const fields = presetInputSchema.parse(input)
  return id === DEFAULT_PRESET.id
    ? { ...DEFAULT_PRESET, ...fields, name: DEFAULT_PRESET.name }
    : { id, ...fields, isDefault: false }
}

function hasDuplicate(presets: Preset[], preset: Preset): boolean {
  const key = foldText(preset.name)
  return presets.some(
    ({ id, name }) => id !== preset.id && foldText(name) === key
  )
}

export async function createPresetsStore({
  recordStore,
  settings,
}: PresetsDependencies): Promise<PresetsStore> {
  const record = await recordStore.openRecord({
    type: 'presets',
    version: 1,
    schema: z.object({
      presets: z.array(presetSchema),
      stagedImport: stagedImportSchema.nullable(),
    }),
    defaultValue: { presets: [DEFAULT_PRESET], stagedImport: null },
  })
  // A duplicate check and its write must not interleave with another write.
  const enqueue = createSerialQueue()

  return createStore<PresetsState>()((set, get) => {
    async function writePresets(
      presets: Preset[],
      stagedImport: StagedImport | null = null
    ): Promise<void> {
      set(await record.update(() => ({ presets, stagedImport })))
    }

    return {
      ...record.initialValue,
      addPreset: (input) =>
        enqueue(async () => {
          assertFullAccess(settings.getState().settings)
          const { presets } = get()
          const preset = buildPreset(createId(), input)
          if (hasDuplicate(presets, preset)) return 'duplicate'
          if (presets.length > MAX_CUSTOM_PRESET_COUNT) return 'limitReached'
          await writePresets([...presets, preset])
          return 'saved'
        }),
      updatePreset: (presetId, input) =>
        enqueue(async () => {
          assertFullAccess(settings.getState().settings)
          const { presets } = get()
          const preset = buildPreset(presetId, input)
          if (hasDuplicate(presets, preset)) return 'duplicate'
          await writePresets(
            presets.map((old) => (old.id === presetId ? preset : old))
          )
          return 'saved'
        }),
      deletePreset: (presetId) =>
        enqueue(async () => {
          if (presetId === DEFAULT_PRESET.id) {
            throw new Error('The default preset cannot be deleted')
          }
          await writePresets(get().presets.filter(({ id }) => id !== presetId))
        }),
      stageImport: (stagedImport) =>
        enqueue(() => writePresets(get().presets, stagedImport)),
      adoptImport(importId) {
        const { stagedImport } = get()
        if (stagedImport?.importId === importId)
          set({ presets: stagedImport.presets, stagedImport: null })
      },
    }
  })
}
