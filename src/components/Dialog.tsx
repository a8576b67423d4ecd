import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import { CenteredMessage } from './CenteredMessage'
import { IconTile } from './IconTile'
import { ModalFrame } from './ModalFrame'
import { Overlay } from './Overlay'
import { ThemedText, LimitedFontScale } from './ThemedText'

export interface DialogProps {
  /** Defaults to true, for a dialog that is mounted only while it is open. */
  isVisible?: boolean
  title: string
  message?: string
  icon?: LucideIcon
  tone?: Tone
  onClose(): void
  /** Buttons, stacked at full width. */
  children: ReactNode
}

export function Dialog({
  isVisible = true,
  title,
  message,
  icon,
  tone = 'caution',
  onClose,
  children,
}: DialogProps): ReactElement | null {
  const styles = useStyles()
  if (!isVisible) return null
  return (
    <Overlay>
      <ModalFrame label={title} position="center" onDismiss={onClose}>
        <View style={styles.dialog}>
          <ScrollView
            bounces={false}
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {icon && <IconTile icon={icon} tone={tone} size="large" isRound />}
            <ThemedText role="heading" variant="heading" align="center">
              {title}
            </ThemedText>
            {message ? (
              <CenteredMessage variant="note">{message}</CenteredMessage>
            ) : null}
          </ScrollView>
          <View style={styles.actions}>
            <LimitedFontScale>{children}</LimitedFontScale>
          </View>
        </View>
      </ModalFrame>
    </Overlay>
  )
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    marginBottom: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
  },
  actions: { gap: spacing.sm, padding: 20 },
}))
