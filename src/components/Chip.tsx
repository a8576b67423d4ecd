import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, type AccessibilityProps } from 'react-native'
import { TONES, type Tone } from '@/theme/colors'
import { radius, sizes, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'
import { Icon } from './Icon'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

interface ChipProps extends AccessibilityProps {
  label: string
  onPress(): void
  tone?: Tone
  icon?: LucideIcon
}

const CHIP_HEIGHT = 36

export function Chip({
  label,
  tone = 'neutral',
  icon,
  ...touchableProps
}: ChipProps): ReactElement {
  const colors = useColors()
  const { foreground, background } = TONES[tone]
  const color = tone === 'neutral' ? 'text' : foreground
  return (
    <Touchable
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      style={[styles.chip, { backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <ThemedText
        variant="secondary"
        weight="medium"
        color={color}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
})
