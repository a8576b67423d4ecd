import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { FIXED_COLORS } from '@/theme/colors'
import { MOTION_DURATION_MS, opacity, radius } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import { ListRow, type ListRowProps } from './ListRow'

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'hasIconTile' | 'isDisabled'
> {
  isOn: boolean
  onChange(isOn: boolean): void
}

const THUMB_SIZE = 24
const THUMB_TRAVEL = 18
const TRACK_PADDING = 2

/** The whole row is the switch, so it is one target and one screen reader stop. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }))
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: FIXED_COLORS.brand },
  disabled: { opacity: opacity.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: FIXED_COLORS.white,
  },
}))
