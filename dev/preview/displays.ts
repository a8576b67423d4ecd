import type { Conditions } from './conditions'

/** A narrower window shows the app alone, with no frame and no panel. */
export const FRAME_MEDIA_QUERY = '(width >= 800px)'

interface Display {
  width: number
  height: number
  insetTop: number
  insetBottom: number
}

export const DISPLAYS = {
  smallPhone: { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
  phone: { width: 390, height: 844, insetTop: 52, insetBottom: 32 },
  tablet: { width: 1024, height: 768, insetTop: 24, insetBottom: 20 },
} satisfies Record<string, Display>

export function getDisplay({ display }: Conditions): Display {
  return DISPLAYS[display === 'small phone' ? 'smallPhone' : display]
}

/** Call it before the app mounts, which is when the insets are measured. */
export function applyInsets({ insetTop, insetBottom }: Display): void {
  const { style } = document.documentElement
  style.setProperty('--inset-top', `${insetTop}px`)
  style.setProperty('--inset-bottom', `${insetBottom}px`)
}
