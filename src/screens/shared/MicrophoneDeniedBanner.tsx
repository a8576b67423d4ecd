import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppStores } from '@/stores/useAppStores'

export function MicrophoneDeniedBanner(): ReactElement {
  const { t } = useTranslation()
  const { appLifecycle } = useAppStores().services
  const openSettings = useAsyncAction(() => appLifecycle.openSystemSettings())
  return (
    <Banner
      tone="caution"
      icon={MicOff}
      title={t('errors.microphoneDenied.title')}
      message={t('errors.microphoneDenied.message')}
      action={{ label: t('common.openSettings'), onPress: openSettings.run }}
    />
  )
}
