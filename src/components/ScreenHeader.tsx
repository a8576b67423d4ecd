import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/theme/metrics'
import { IconButton } from './IconButton'
import { ThemedText } from './ThemedText'

export interface ScreenHeaderProps {
  title?: string
  subtitle?: string
  /** Shows the back button. */
  onBack?(): void
  backIcon?: 'back' | 'close'
  /** Takes the position of the back button. */
  headerLeft?: ReactNode
  /** Takes the position of the title. */
  headerCenter?: ReactNode
  headerRight?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'back',
  headerLeft,
  headerCenter,
  headerRight,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation()
  // The left side mirrors the width of the right, which centres the title.
  const [rightWidth, setRightWidth] = useState(sizes.touchTarget)
  if (!title && !onBack && !headerLeft && !headerCenter && !headerRight) {
    return null
  }
  return (
    <View style={styles.header}>
      <View style={[styles.side, { minWidth: rightWidth }]}>
        {headerLeft}
        {onBack && (
          <IconButton
            icon={backIcon === 'back' ? ChevronLeft : X}
            label={t(`common.${backIcon}`)}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.center}>
        {headerCenter}
        {title ? (
          <ThemedText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={subtitle ? 1 : 2}
          >
            {title}
          </ThemedText>
        ) : null}
        {subtitle ? (
          <ThemedText variant="caption" color="textMuted" align="center">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      <View
        style={[styles.side, styles.right]}
        onLayout={({ nativeEvent }) => setRightWidth(nativeEvent.layout.width)}
      >
        {headerRight}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  side: { flexDirection: 'row', alignItems: 'center' },
  right: { minWidth: sizes.touchTarget, justifyContent: 'flex-end' },
  center: { flex: 1 },
})
