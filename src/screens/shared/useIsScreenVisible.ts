import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { useAppState, useAppStores } from '@/stores/useAppStores'

/** Whether the calling screen is focused, with the app active and unlocked. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useAppStores().services
  const isFocused = useIsFocused()
  const isLocked = useAppState('lock', (state) => state.isLocked)
  const status = useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.getStatus
  )
  return isFocused && !isLocked && status === 'active'
}
