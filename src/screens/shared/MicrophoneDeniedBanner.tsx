import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useOpenSettingsAction } from './useOpenSettingsAction'

export function MicrophoneDeniedBanner(): ReactElement {
  const { t } = useTranslation()
  const openSettingsAction = useOpenSettingsAction()
  return (
    <Banner
      tone="caution"
      icon={MicOff}
      title={t('errors.microphoneDenied.title')}
      message={t('errors.microphoneDenied.message')}
      action={openSettingsAction}
    />
  )
}
