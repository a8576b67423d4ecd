import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { languageSchema } from '@/types/language'
import { createFormatters, type Formatters } from './formatters'

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  return useMemo(
    () => createFormatters(languageSchema.parse(language), t),
    [language, t]
  )
}
