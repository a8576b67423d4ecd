import { StyleSheet, useColorScheme } from 'react-native'
import { COLORS_BY_SCHEME, type Colors } from './colors'

export function useScheme(): keyof typeof COLORS_BY_SCHEME {
  return useColorScheme() === 'dark' ? 'dark' : 'light'
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useScheme()]
}

/** Builds the styles of both schemes once, and returns the hook that selects them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  }
  return function useStyles() {
    return stylesByScheme[useScheme()]
  }
}
