const lightColors = {
  background: '#F6F7FB',
  card: '#FFFFFF',
  fill: '#ECEEF4',
  border: '#E3E6EE',
  /** Outlines of controls, at 3 to 1 on `card`. */
  outline: '#8A93A8',
  scrim: 'rgba(17, 24, 39, 0.45)',
  text: '#111827',
  textMuted: '#555E74',
  accent: '#3E5DE7',
  textOnAccent: '#FFFFFF',
  accentText: '#2F49C7',
  accentTint: '#EAEEFF',
  danger: '#CF202D',
  dangerTint: '#FFE9E7',
  caution: '#8F4400',
  cautionTint: '#FFF1E2',
  success: '#0F7245',
  successTint: '#E3F6EC',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

const darkColors: Colors = {
  background: '#0E1118',
  card: '#181C27',
  fill: '#232836',
  border: '#2A3040',
  outline: '#687189',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#EEF0F6',
  textMuted: '#A3ABBF',
  accent: '#8FA3FF',
  textOnAccent: '#0E1118',
  accentText: '#B4C1FF',
  accentTint: '#232B4D',
  danger: '#FF8A84',
  dangerTint: '#3D1D1F',
  caution: '#F3BE6E',
  cautionTint: '#35270F',
  success: '#6FD6A3',
  successTint: '#13301F',
}

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors }

/** Colours that are the same in both schemes: the logo, QR codes and the camera. */
export const FIXED_COLORS = {
  brand: lightColors.accent,
  white: '#FFFFFF',
  black: '#000000',
}

export const TONES = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>
export type Tone = keyof typeof TONES
