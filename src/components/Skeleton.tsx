import { useEffect, type ReactElement } from 'react'
import type { DimensionValue } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { radius } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'

interface SkeletonProps {
  width?: DimensionValue
  height?: number
}

const PULSE_DURATION_MS = 800

/** A pulsing bar in place of text that is loading. */
export function Skeleton({
  width = '100%',
  height = 10,
}: SkeletonProps): ReactElement {
  const colors = useColors()
  const opacity = useSharedValue(1)
  useEffect(() => {
    const pulse = withTiming(0.5, { duration: PULSE_DURATION_MS })
    opacity.set(withRepeat(pulse, -1, true))
  }, [opacity])
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radius.tag,
          backgroundColor: colors.fill,
        },
        pulseStyle,
      ]}
    />
  )
}
