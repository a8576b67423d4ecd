import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface KeyboardSafeViewProps {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Fills the window above the keyboard. Its children still add the bottom inset. */
export function KeyboardSafeView({
  style,
  children,
}: KeyboardSafeViewProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so it pads too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[{ flex: 1 }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  )
}
