import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius, sizes, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: { value: Value; label: string; accessibilityLabel?: string }[]
  value: Value
  onChange(value: Value): void
}

const TRACK_PADDING = 3

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <ThemedText
              variant="secondary"
              weight="semibold"
              align="center"
              color={isSelected ? 'text' : 'textMuted'}
              style={styles.label}
            >
              {option.label}
            </ThemedText>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  track: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  // Short labels get segments of equal width, and a long one gets the width that it needs.
  label: { minWidth: 36 },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.button - TRACK_PADDING,
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.card },
}))
