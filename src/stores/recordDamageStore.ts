import { createStore, type StoreApi } from 'zustand'

export interface RecordDamageState {
  /** Types of the records that were damaged at launch, and are back at their defaults. */
  damagedTypes: string[]
  dismissDamage(): void
}
export type RecordDamageStore = StoreApi<RecordDamageState>

export function createRecordDamageStore(
  damagedTypes: string[]
): RecordDamageStore {
  return createStore<RecordDamageState>()((set) => ({
    damagedTypes,
    dismissDamage: () => set({ damagedTypes: [] }),
  }))
}
