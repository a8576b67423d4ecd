import { createContext, useContext, type ReactElement } from 'react'
import { Text, type TextProps, type TextStyle } from 'react-native'
import type { ColorName } from '@/theme/colors'
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography'
import { useColors } from '@/theme/useTheme'

export interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  align?: TextStyle['textAlign']
  /** Gives every digit the same width, as times need. */
  isTabular?: boolean
}

const MAX_FONT_SCALE = 2
const MAX_TIMER_FONT_SCALE = 1.3

const IsNestedContext = createContext(false)

/** Defaults to `body` in `text`; inside another `AppText` it inherits what is not set. */
export function AppText({
  variant,
  color,
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors()
  const isNested = useContext(IsNestedContext)
  return (
    <IsNestedContext value>
      <Text
        maxFontSizeMultiplier={
          variant === 'timer' ? MAX_TIMER_FONT_SCALE : MAX_FONT_SCALE
        }
        style={[
          !isNested && [TEXT_VARIANTS.body, { color: colors.text }],
          variant && TEXT_VARIANTS[variant],
          color && { color: colors[color] },
          weight && { fontFamily: FONT_FAMILIES[weight] },
          align && { textAlign: align },
          isTabular && { fontVariant: ['tabular-nums'] },
          style,
        ]}
        {...textProps}
      />
    </IsNestedContext>
  )
}
