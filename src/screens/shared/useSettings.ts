import { useAsyncAction } from '@/components/useAsyncAction'
import { getVisitLanguage } from '@/features/settings/languages'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { Language } from '@/types/language'
import type { Settings } from '@/types/settings'

interface SettingsAccess {
  settings: Settings
  visitLanguage: Language
  /** Shows a failed save as a toast, and resolves whether the save succeeded. */
  saveSettings(changes: Partial<Settings>): Promise<boolean>
}

export function useSettings(): SettingsAccess {
  const { deviceInfo } = useAppStores().services
  const { settings, updateSettings } = useAppState('settings', (state) => state)
  return {
    settings,
    visitLanguage: getVisitLanguage(settings, deviceInfo.getLanguageTags()),
    saveSettings: useAsyncAction(updateSettings).run,
  }
}
