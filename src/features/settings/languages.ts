import { languageSchema, type Language } from '@/types/language'
import type { Settings } from '@/types/settings'

/** Returns the override, else the first supported device language, else English. */
export function getInterfaceLanguage(
  settings: Pick<Settings, 'interfaceLanguage'>,
  deviceLanguageTags: string[]
): Language {
  const deviceLanguage = deviceLanguageTags
    .map((tag) => languageSchema.safeParse(tag.split('-')[0]).data)
    .find((language) => language !== undefined)
  return settings.interfaceLanguage ?? deviceLanguage ?? 'en'
}

export function getVisitLanguage(
  settings: Pick<Settings, 'interfaceLanguage' | 'visitLanguage'>,
  deviceLanguageTags: string[]
): Language {
  return (
    settings.visitLanguage ?? getInterfaceLanguage(settings, deviceLanguageTags)
  )
}
