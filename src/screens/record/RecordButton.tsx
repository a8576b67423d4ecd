import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { MOTION_DURATION_MS, radius, sizes } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'

interface RecordButtonProps {
  label: string
  isRecording: boolean
  isBusy: boolean
  onPress(): void
}

const TIMING = { duration: MOTION_DURATION_MS }

export function RecordButton({
  label,
  isRecording,
  isBusy,
  onPress,
}: RecordButtonProps): ReactElement {
  const styles = useStyles()
  const microphoneStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isRecording ? 0 : 1, TIMING) }],
  }))
  const squareStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isRecording ? 1 : 0, TIMING) }],
  }))
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        <Animated.View style={microphoneStyle}>
          <Icon icon={Mic} size={32} color="textOnAccent" />
        </Animated.View>
        <Animated.View style={[styles.square, squareStyle]} />
      </View>
    </Touchable>
  )
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: sizes.recordButton,
    height: sizes.recordButton,
    padding: 6,
    borderRadius: radius.full,
    backgroundColor: colors.dangerTint,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
  square: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderRadius: 7,
    backgroundColor: colors.textOnAccent,
  },
}))
