// Hermes has no `Intl.PluralRules`, which i18next needs for keys with a count.
import 'intl-pluralrules'
import { createInstance, type i18n } from 'i18next'
import type { Language } from '@/types/language'
import { resources } from './resources'

export function createI18n(language: Language): i18n {
  const instance = createInstance()
  // With bundled resources and `initAsync` off, `init` completes before it returns.
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return instance
}
