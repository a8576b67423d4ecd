import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native'
import { useRef, useState, type ReactElement } from 'react'
import { DiscardChangesDialog } from './DiscardChangesDialog'

interface UnsavedChangesGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement
  /** Call it after a save and before navigating, so that the dialog is skipped. */
  allowLeaving(): void
}

/** Asks before any navigation removes the screen while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean
): UnsavedChangesGuard {
  const navigation = useNavigation()
  const isLeavingAllowedRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction>()

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action)
    } else {
      setBlockedAction(data.action)
    }
  })

  return {
    discardDialog: (
      <DiscardChangesDialog
        isVisible={blockedAction !== undefined}
        onKeepEditing={() => setBlockedAction(undefined)}
        onDiscard={() => {
          setBlockedAction(undefined)
          if (blockedAction) navigation.dispatch(blockedAction)
        }}
      />
    ),
    allowLeaving() {
      isLeavingAllowedRef.current = true
    },
  }
}
