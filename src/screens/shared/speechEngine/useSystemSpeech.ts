import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/Toast'
import type { SystemSpeechStatus } from '@/services/speech'
import { useAppStores } from '@/stores/useAppStores'
import { useSettings } from '../useSettings'
import { useSystemSpeechStatus } from './useSystemSpeechStatus'

interface SystemSpeech {
  status: SystemSpeechStatus | null
  isInstalling: boolean
  /** Shows a failure as a toast, and resolves whether the download succeeded. */
  installAssets(): Promise<boolean>
}

/** The system engine's state for the visit language. */
export function useSystemSpeech(): SystemSpeech {
  const { t } = useTranslation()
  const showToast = useToast()
  const { systemSpeechEngine } = useAppStores().services
  const { visitLanguage } = useSettings()
  const [isInstalling, setIsInstalling] = useState(false)

  return {
    status: useSystemSpeechStatus(visitLanguage, isInstalling),
    isInstalling,
    async installAssets() {
      setIsInstalling(true)
      const [{ status }] = await Promise.allSettled([
        systemSpeechEngine.installAssets(visitLanguage),
      ])
      setIsInstalling(false)
      if (status === 'rejected') {
        showToast({
          tone: 'danger',
          message: t('record.readiness.speechModelOffline'),
        })
      }
      return status === 'fulfilled'
    },
  }
}
