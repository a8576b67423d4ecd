import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { TONES, type Tone } from '@/theme/colors'
import { radius, sizes, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'
import { Icon } from './Icon'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

export interface BannerProps {
  message: string
  title?: string
  tone?: Tone
  /** Defaults to the icon of `tone`. */
  icon?: LucideIcon
  action?: { label: string; onPress(): void }
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  caution: TriangleAlert,
  danger: CircleAlert,
}

const LINE_HEIGHT = 20

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const colors = useColors()
  const { foreground, background } = TONES[tone]
  const isAlert = tone === 'caution' || tone === 'danger'
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.icon}>
        <Icon icon={icon} size={18} color={foreground} />
      </View>
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : 'status'} aria-live="polite">
          {title ? (
            <ThemedText
              variant="secondary"
              weight="semibold"
              color={foreground}
            >
              {title}
            </ThemedText>
          ) : null}
          <ThemedText
            variant="secondary"
            weight={title ? 'regular' : 'medium'}
            color={foreground}
          >
            {message}
          </ThemedText>
        </View>
        {action && (
          <Touchable
            onPress={action.onPress}
            hitSlop={(sizes.touchTarget - LINE_HEIGHT) / 2}
            style={styles.action}
          >
            <ThemedText
              variant="secondary"
              weight="semibold"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
  icon: { height: LINE_HEIGHT, justifyContent: 'center' },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', paddingVertical: spacing.xs },
  actionLabel: { textDecorationLine: 'underline' },
})
