import { useWindowDimensions } from 'react-native'

const NARROW_WIDTH = 350
const SHORT_HEIGHT = 640

/** Measures the window in units of text, so that large text counts as a small window. */
export function useWindowClass(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
  }
}
