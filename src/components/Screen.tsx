import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import { KeyboardSafeView } from './KeyboardSafeView'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'
import { LimitedFontScale } from './ThemedText'

interface ScreenProps extends ScreenHeaderProps {
  /** False gives a body of fixed height, for a virtualised list or a camera. */
  isScrollable?: boolean
  /** Lifts the width limit, for a tablet's two columns. */
  isWide?: boolean
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode
  /** `bar` is the action bar; `plain` has no background, as a `FloatingCard` needs. */
  footerVariant?: 'bar' | 'plain'
  contentStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

/** The frame of every screen. The body has the gutter, and a gap between its children. */
export function Screen({
  isScrollable = true,
  isWide = false,
  footer,
  footerVariant = 'bar',
  contentStyle,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const columnStyle = [styles.column, !isWide && styles.limitedWidth]
  const bottomInset = footer ? 0 : insets.bottom
  return (
    <KeyboardSafeView
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={columnStyle}>
        <LimitedFontScale>
          <ScreenHeader {...headerProps} />
        </LimitedFontScale>
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.content,
            { paddingBottom: bottomInset + spacing.lg },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            columnStyle,
            styles.content,
            styles.fixedContent,
            { paddingBottom: bottomInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <View
          style={[
            footerVariant === 'bar' && styles.footerBar,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          <View style={[styles.column, styles.limitedWidth, styles.footer]}>
            <LimitedFontScale>{footer}</LimitedFontScale>
          </View>
        </View>
      ) : null}
    </KeyboardSafeView>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: sizes.maxContentWidth },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.gutter,
  },
  fixedContent: { flex: 1 },
  footerBar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.gutter,
  },
}))
