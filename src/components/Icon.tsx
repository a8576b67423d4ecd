import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/useTheme'

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorName
}

/** A decorative icon; the text or control beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textMuted',
}: IconProps): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  )
}
