import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useMicrophonePermission } from '@/screens/shared/useMicrophonePermission'
import { useAppStores } from '@/stores/useAppStores'

export interface VisitStarter {
  isMicrophoneDenied: boolean
  isStarting: boolean
  startVisit(): void
}

export function useStartVisit(
  label: string,
  onStarted: () => void
): VisitStarter {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { billing, recorder } = useAppStores()
  const microphone = useMicrophonePermission()

  const start = useAsyncAction(async () => {
    Keyboard.dismiss()
    if (billing.getState().getRemainingNoteCount() === 0) {
      navigation.navigate('Subscription', { reason: 'dailyLimit' })
    } else if (await microphone.requestPermission()) {
      await recorder.getState().startRecording({
        label,
        notification: {
          title: t('record.notification.title'),
          text: t('record.notification.text'),
        },
      })
      onStarted()
    }
  })

  return {
    isMicrophoneDenied: microphone.status === 'denied',
    isStarting: start.isPending,
    startVisit: start.run,
  }
}
