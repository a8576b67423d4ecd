import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Text, type TextProps, type TextStyle } from 'react-native'
import type { ColorName } from '@/theme/colors'
import {
  FONT_FAMILIES,
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography'
import { useColors } from '@/theme/useTheme'

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  align?: TextStyle['textAlign']
  /** Gives every digit the same width, as times need. */
  isTabular?: boolean
}

const IsNestedContext = createContext(false)
const MaxFontScaleContext = createContext(MAX_FONT_SCALE)

/** Wraps a header, footer or fixed column, so that large text leaves room for the content. */
export function LimitedFontScale({
  children,
}: {
  children: ReactNode
}): ReactElement {
  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  )
}

/** Defaults to `body` in `text`; inside another `ThemedText` it inherits what is not set. */
export function ThemedText({
  variant,
  color,
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const colors = useColors()
  const isNested = useContext(IsNestedContext)
  const maxFontScale = useContext(MaxFontScaleContext)
  const isDisplayText = variant === 'timer' || variant === 'title'
  return (
    <IsNestedContext value>
      <Text
        maxFontSizeMultiplier={
          isDisplayText ? LIMITED_FONT_SCALE : maxFontScale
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
