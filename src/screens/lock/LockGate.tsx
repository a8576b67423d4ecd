import { useEffect, type ReactElement, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useAppState } from '@/stores/useAppStores'
import { LockScreen } from './LockScreen'

/**
 * Mounts its children at the first unlock. A later lock hides them without unmounting,
 * so that typed text and the results of system pickers survive.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useAppState('lock', (state) => state.isLocked)
  const hasBeenUnlocked = useAppState('lock', (state) => state.hasBeenUnlocked)

  useEffect(() => {
    if (isLocked) Keyboard.dismiss()
  }, [isLocked])

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isLocked && <LockScreen />}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
})
