import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Screen } from '@/components/Screen'
import { ThemedText } from '@/components/ThemedText'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useVoiceRegistration } from '@/screens/shared/voice/useVoiceRegistration'
import { VoiceActions } from '@/screens/shared/voice/VoiceActions'
import { VoiceBody } from '@/screens/shared/voice/VoiceBody'
import { useAppState } from '@/stores/useAppStores'

export function VoiceRegistrationScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const registration = useVoiceRegistration()
  const { voiceProfile, deleteVoiceprint } = useAppState(
    'voiceprint',
    (state) => state
  )
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const deletion = useAsyncAction(async () => {
    await deleteVoiceprint()
    setIsConfirmingDeletion(false)
  })
  const { phase } = registration
  const canDelete =
    voiceProfile !== null && (phase === 'registered' || phase === 'needsModel')

  return (
    <Screen
      title={t('settings.voice')}
      onBack={navigation.goBack}
      footer={
        <>
          <VoiceActions {...registration} />
          {canDelete && (
            <Button
              variant="dangerTinted"
              label={t('common.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </>
      }
    >
      {phase !== 'registered' && phase !== 'recording' && (
        <ThemedText color="textMuted">{t('voice.intro')}</ThemedText>
      )}
      <VoiceBody {...registration} />
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        icon={Trash}
        title={t('voice.deleteDialog.title')}
        message={t('voice.deleteDialog.message')}
        confirmLabel={t('common.delete')}
        isPending={deletion.isPending}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  )
}
