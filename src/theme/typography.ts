import type { TextStyle } from 'react-native'

/** One family a weight: Android drops a bundled font when `fontWeight` is also set. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
}
export type FontWeight = keyof typeof FONT_FAMILIES

const { regular, semibold, bold } = FONT_FAMILIES

export const TEXT_VARIANTS = {
  timer: {
    fontFamily: semibold,
    fontSize: 56,
    lineHeight: 68,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  title: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  /** Text that is read aloud. */
  large: { fontFamily: regular, fontSize: 19, lineHeight: 30 },
  heading: { fontFamily: semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  note: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>
export type TextVariant = keyof typeof TEXT_VARIANTS

export const MAX_FONT_SCALE = 2
/** For text that is already large, or that cannot scroll and would cover the content. */
export const LIMITED_FONT_SCALE = 1.35
