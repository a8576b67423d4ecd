import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'

interface ProgressSegmentsProps {
  /** Read by screen readers, as in "Step 2 of 4". */
  label: string
  segmentCount: number
  filledCount: number
  /** The segments shrink when they do not fit. */
  segmentWidth?: number
}

export function ProgressSegments({
  label,
  segmentCount,
  filledCount,
  segmentWidth = 52,
}: ProgressSegmentsProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={filledCount}
      style={styles.track}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { width: segmentWidth },
            index < filledCount && styles.filled,
          ]}
        />
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
  },
  segment: {
    flexShrink: 1,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  filled: { backgroundColor: colors.accent },
}))
