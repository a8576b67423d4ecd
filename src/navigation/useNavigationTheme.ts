import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native'
import { useMemo } from 'react'
import { COLORS_BY_SCHEME } from '@/theme/colors'
import { useScheme } from '@/theme/useTheme'

/** Colours what shows between two screens during a transition. */
export function useNavigationTheme(): Theme {
  const scheme = useScheme()
  return useMemo(() => {
    const theme = scheme === 'dark' ? DarkTheme : DefaultTheme
    const { background } = COLORS_BY_SCHEME[scheme]
    return { ...theme, colors: { ...theme.colors, background } }
  }, [scheme])
}
