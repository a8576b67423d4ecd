import { useNavigation } from '@react-navigation/native'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ButtonProps } from '@/components/Button'
import { useAsyncAction } from '@/components/useAsyncAction'
import {
  listRecoveryActions,
  type RecoveryAction,
} from '@/features/noteRecovery/recoveryActions'
import type { RetryChanges } from '@/features/pipeline/pipelineStore'
import { getSummaryRoute } from '@/features/summary/summaryRoute'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { ErrorCode } from '@/types/appError'
import type { Note } from '@/types/note'

export interface Failure {
  note: Note
  errorCode: ErrorCode
  onRetry(changes?: RetryChanges): void
}

function useIsSystemEngineAvailable({ language, failedStep }: Note): boolean {
  const { systemSpeechEngine } = useAppStores().services
  const [isAvailable, setIsAvailable] = useState(false)
  useEffect(() => {
    if (failedStep !== 'transcribing') return
    systemSpeechEngine.getStatus(language).then(
      (status) => setIsAvailable(status === 'available'),
      () => setIsAvailable(false)
    )
  }, [systemSpeechEngine, language, failedStep])
  return isAvailable
}

/** Returns a button for each next step after `failure`, the most promising first. */
export function useRecoveryButtons({
  note,
  errorCode,
  onRetry,
}: Failure): ButtonProps[] {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { noteActions } = useAppStores()
  const settings = useAppState('settings', (state) => state.settings)
  const readyModels = useAppState('models', (state) => state.readyModels)
  const isSystemEngineAvailable = useIsSystemEngineAvailable(note)
  const finishManually = useAsyncAction(() =>
    noteActions.finishManually(note.id)
  )

  const { summaryAi, serverUrl, host, isMasked } = getSummaryRoute(settings)
  const language = note.language === 'en' ? 'ja' : 'en'
  const speechEngine =
    note.speechEngine === 'system' ? 'downloadable' : 'system'

  const buttons: Record<RecoveryAction, ButtonProps> = {
    retry: { label: t('common.retry'), icon: RotateCw, onPress: onRetry },
    summariseOnDevice: {
      label: t('note.recovery.summariseOnDevice'),
      onPress: () => onRetry({ summaryAi: 'local', serverUrl: null }),
    },
    useCurrentServer: {
      label: t(`note.recovery.${isMasked ? 'sendMasked' : 'sendUnmasked'}`, {
        host,
      }),
      onPress: () => onRetry({ summaryAi, serverUrl }),
    },
    changeLanguage: {
      label: t(`note.recovery.changeLanguage.${language}`),
      onPress: () => onRetry({ language }),
    },
    changeEngine: {
      label: t(`note.recovery.changeEngine.${speechEngine}`),
      onPress: () => onRetry({ speechEngine }),
    },
    openModelManager: {
      label: t('note.recovery.openModelManager'),
      onPress: () => navigation.navigate('ModelManager'),
    },
    openSummaryAi: {
      label: t('note.recovery.openSummaryAi'),
      onPress: () => navigation.navigate('SummaryAi'),
    },
    openPaywall: {
      label: t('note.recovery.openPaywall'),
      onPress: () =>
        navigation.navigate('Subscription', {
          reason: note.summaryAi === 'local' ? 'presets' : 'remoteAi',
        }),
    },
    writeByHand: {
      label: t('note.recovery.writeByHand'),
      variant: 'plain',
      isLoading: finishManually.isPending,
      onPress: finishManually.run,
    },
  }

  return listRecoveryActions({
    note,
    errorCode,
    settings,
    readyModels,
    isSystemEngineAvailable,
  }).map((action) => buttons[action])
}
