export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radius = { tag: 8, button: 12, card: 16, sheet: 24, full: 999 }

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  /** Height of a row, a button and a field. */
  control: 52,
  header: 56,
  recordButton: 88,
  maxContentWidth: 640,
}

export const opacity = { pressed: 0.7, disabled: 0.45 }

export const FLOATING_SHADOW = '0 8px 24px rgba(17, 24, 39, 0.1)'

export const MOTION_DURATION_MS = 200
