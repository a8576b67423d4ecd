import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'
import { createI18n } from '@/i18n/createI18n'
import { useColors, useScheme } from '@/theme/useTheme'
import type { Language } from '@/types/language'

interface AppProvidersProps {
  language: Language
  children: ReactNode
}

/** Provides what every component needs: translations, safe areas and gestures. */
export function AppProviders({
  language,
  children,
}: AppProvidersProps): ReactElement {
  const colors = useColors()
  const scheme = useScheme()
  const [i18n] = useState(() => createI18n(language))

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language)
  }, [i18n, language])

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
