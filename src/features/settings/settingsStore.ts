import { createStore, type StoreApi } from 'zustand'
import type { RecordStore } from '@/storage/recordStore'
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '@/types/settings'

export interface SettingsState {
  settings: Settings
  /** Changes the state only after the write succeeds. */
  updateSettings(changes: Partial<Settings>): Promise<void>
}
export type SettingsStore = StoreApi<SettingsState>

export async function createSettingsStore(
  recordStore: RecordStore
): Promise<SettingsStore> {
  const record = await recordStore.openRecord({
    type: 'settings',
    version: 1,
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  })

  return createStore<SettingsState>()((set) => ({
    settings: record.initialValue,
    async updateSettings(changes) {
      const settings = await record.update((stored) => ({
        ...stored,
        ...changes,
      }))
      set({ settings })
    },
  }))
}
