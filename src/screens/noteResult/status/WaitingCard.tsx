import { useNavigation } from '@react-navigation/native'
import Download from 'lucide-react-native/icons/download'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { StatusCard } from '@/components/EmptyState'
import { useIsConnected } from '@/screens/shared/useIsConnected'

/** A recording whose transcription waits for the speech model's download. */
export function WaitingCard(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isConnected = useIsConnected()

  return (
    <StatusCard
      icon={Download}
      tone="accent"
      title={t('errors.speechModelMissing.title')}
      message={t('errors.speechModelMissing.message')}
    >
      {!isConnected && (
        <Banner
          tone="caution"
          icon={WifiOff}
          message={t('models.failures.speechOffline')}
        />
      )}
      <Button
        label={t('note.recovery.openModelManager')}
        onPress={() => navigation.navigate('ModelManager')}
      />
    </StatusCard>
  )
}
