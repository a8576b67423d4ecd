import { createContext, useContext } from 'react'
import { useStore, type ExtractState, type StoreApi } from 'zustand'
import type { AppStores } from './createAppStores'

export const AppStoresContext = createContext<AppStores | null>(null)

export function useAppStores(): AppStores {
  const appStores = useContext(AppStoresContext)
  if (appStores === null) {
    throw new Error('useAppStores was called outside AppStoresContext')
  }
  return appStores
}

type StoreName = {
  [Name in keyof AppStores]: AppStores[Name] extends { getState: unknown }
    ? Name
    : never
}[keyof AppStores]

/** Subscribes to a part of one store, as in `useAppState('settings', (state) => state.settings)`. */
export function useAppState<Name extends StoreName, Selection>(
  storeName: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Selection
): Selection {
  // TypeScript cannot relate `AppStores[Name]` to its state for a generic `Name`.
  const store = useAppStores()[storeName] as unknown as StoreApi<
    ExtractState<AppStores[Name]>
  >
  return useStore<typeof store, Selection>(store, selector)
}
