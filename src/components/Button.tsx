import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { opacity, radius, sizes, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

export type ButtonVariant =
  'primary' | 'tinted' | 'neutral' | 'danger' | 'dangerTinted' | 'plain'

export interface ButtonProps {
  label: string
  onPress(): void
  variant?: ButtonVariant
  icon?: LucideIcon
  iconPosition?: 'start' | 'end'
  isCompact?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  /** Replaces `label` for screen readers, as in "Delete Fast". */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'textOnAccent', background: 'accent' },
  tinted: { foreground: 'accentText', background: 'accentTint' },
  neutral: { foreground: 'text', background: 'fill' },
  danger: { foreground: 'textOnAccent', background: 'danger' },
  dangerTinted: { foreground: 'danger', background: 'dangerTint' },
  plain: { foreground: 'accentText' },
}

const COMPACT_HEIGHT = 40
const COMPACT_HIT_SLOP = (sizes.touchTarget - COMPACT_HEIGHT) / 2

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconPosition = 'start',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors()
  const { foreground, background } = VARIANT_COLORS[variant]
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : undefined}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.plain,
        isCompact && styles.compact,
        iconPosition === 'end' && styles.reversed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={foreground} isDecorative />}
      {!isLoading && icon && (
        <Icon icon={icon} size={isCompact ? 16 : 20} color={foreground} />
      )}
      <ThemedText
        variant={isCompact && background ? 'secondary' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  plain: { minHeight: sizes.touchTarget },
  compact: { minHeight: COMPACT_HEIGHT, gap: 6 },
  reversed: { flexDirection: 'row-reverse' },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
})
