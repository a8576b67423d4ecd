import type { ReactElement, ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { opacity } from '@/theme/metrics'

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress(): void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: a button that dims while it is pressed. */
export function Touchable({
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: opacity.pressed }]}
      {...pressableProps}
    />
  )
}
