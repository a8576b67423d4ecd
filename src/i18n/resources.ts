import type { Language } from '@/types/language'
import { en } from './locales/en'
import { ja } from './locales/ja'

export type Translations = typeof en

/** The annotation makes a key that is missing in Japanese a type error. */
export const resources: Record<Language, { translation: Translations }> = {
  en: { translation: en },
  ja: { translation: ja },
}
