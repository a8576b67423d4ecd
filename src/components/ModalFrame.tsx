import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MOTION_DURATION_MS, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'
import { KeyboardSafeView } from './KeyboardSafeView'
import { useAndroidBack } from './useAndroidBack'

interface ModalFrameProps {
  label: string
  position: 'center' | 'flex-end'
  onDismiss(): void
  children: ReactNode
}

/** The scrim of a dialog or sheet, with every way to dismiss it. */
export function ModalFrame({
  label,
  position,
  onDismiss,
  children,
}: ModalFrameProps): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  useAndroidBack(onDismiss)
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.fill, { backgroundColor: colors.scrim }]}
    >
      <KeyboardSafeView>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[
            styles.fill,
            { justifyContent: position, paddingTop: insets.top + spacing.lg },
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardSafeView>
    </Animated.View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
