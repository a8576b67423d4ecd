import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { TONES, type Tone } from '@/theme/colors'
import { radius } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'
import { Icon } from './Icon'

interface IconTileProps {
  icon: LucideIcon
  tone?: Tone
  size?: 'small' | 'large'
  isRound?: boolean
}

const DIMENSIONS = {
  small: { side: 32, iconSize: 18, cornerRadius: radius.tag },
  large: { side: 56, iconSize: 28, cornerRadius: radius.card },
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 'small',
  isRound = false,
}: IconTileProps): ReactElement {
  const colors = useColors()
  const { side, iconSize, cornerRadius } = DIMENSIONS[size]
  return (
    <View
      style={{
        width: side,
        height: side,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radius.full : cornerRadius,
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      <Icon icon={icon} size={iconSize} color={TONES[tone].foreground} />
    </View>
  )
}
