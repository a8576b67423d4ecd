import { useTranslation } from 'react-i18next'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppStores } from '@/stores/useAppStores'

/** Returns the props of a button that opens this app's page in the system's settings. */
export function useOpenSettingsAction(): { label: string; onPress(): void } {
  const { t } = useTranslation()
  const { appLifecycle } = useAppStores().services
  const { run } = useAsyncAction(() => appLifecycle.openSystemSettings())
  return { label: t('common.openSettings'), onPress: run }
}
