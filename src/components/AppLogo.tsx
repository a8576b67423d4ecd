import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { FIXED_COLORS } from '@/theme/colors'

const WAVEFORM_PATH = 'M19.5 37v14M31 27v34M42.5 33v22'
const TEXT_LINES_PATH = 'M54 32h15M54 44h15M54 56h7'

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 88 88">
        <Rect width={88} height={88} rx={24} fill={FIXED_COLORS.brand} />
        <Path
          d={WAVEFORM_PATH}
          stroke={FIXED_COLORS.white}
          strokeWidth={6.5}
          strokeLinecap="round"
        />
        <Path
          d={TEXT_LINES_PATH}
          stroke={FIXED_COLORS.white}
          strokeOpacity={0.7}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}
