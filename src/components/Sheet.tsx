import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MOTION_DURATION_MS, radius, sizes, spacing } from '@/theme/metrics'
import { LIMITED_FONT_SCALE } from '@/theme/typography'
import { createStylesHook } from '@/theme/useTheme'
import { DiscardChangesDialog } from './DiscardChangesDialog'
import { IconButton } from './IconButton'
import { ModalFrame } from './ModalFrame'
import { Overlay } from './Overlay'
import { ThemedText, LimitedFontScale } from './ThemedText'

interface SheetProps {
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isVisible?: boolean
  title: string
  onClose(): void
  /** Asks before the close button, the scrim or Android's back action closes the sheet. */
  hasUnsavedChanges?: boolean
  /** False lets a virtualised list in `children` do the scrolling. */
  isScrollable?: boolean
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

export function Sheet({
  isVisible = true,
  hasUnsavedChanges = false,
  onClose,
  ...panelProps
}: SheetProps): ReactElement | null {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  if (!isVisible) return null

  function requestClose(): void {
    if (hasUnsavedChanges) {
      setIsConfirmingDiscard(true)
    } else {
      onClose()
    }
  }

  return (
    <>
      <Overlay>
        <ModalFrame
          label={panelProps.title}
          position="flex-end"
          onDismiss={requestClose}
        >
          <SheetPanel {...panelProps} onClose={requestClose} />
        </ModalFrame>
      </Overlay>
      <DiscardChangesDialog
        isVisible={isConfirmingDiscard}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
        onDiscard={() => {
          setIsConfirmingDiscard(false)
          onClose()
        }}
      />
    </>
  )
}

function SheetPanel({
  title,
  onClose,
  isScrollable = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[
        styles.panel,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={styles.header}>
        <ThemedText
          role="heading"
          variant="heading"
          numberOfLines={4}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </ThemedText>
        <IconButton
          icon={X}
          label={t('common.close')}
          color="textMuted"
          onPress={onClose}
        />
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.content]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <LimitedFontScale>{footer}</LimitedFontScale>
        </View>
      ) : null}
    </Animated.View>
  )
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingStart: 20,
    paddingEnd: spacing.sm,
  },
  title: { flex: 1, paddingVertical: 10 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.md },
}))
