import UserCheck from 'lucide-react-native/icons/user-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { StatusCard } from '@/components/EmptyState'
import { ThemedText } from '@/components/ThemedText'
import { SPEAKER_MODEL_ID } from '@/features/models/modelCatalogue'
import { useFormatters } from '@/i18n/useFormatters'
import { useAppState } from '@/stores/useAppStores'
import { useWindowClass } from '@/theme/useWindowClass'
import { MicrophoneDeniedBanner } from '../MicrophoneDeniedBanner'
import { ModelRow } from '../models/ModelRow'
import { useSettings } from '../useSettings'
import type { VoiceRegistration } from './useVoiceRegistration'

export function VoiceBody({
  phase,
  isMicrophoneDenied,
  hadTooLittleSpeech,
}: VoiceRegistration): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const { visitLanguage } = useSettings()
  const { isShort } = useWindowClass()
  const voiceProfile = useAppState('voiceprint', (state) => state.voiceProfile)

  if (phase === 'needsModel') {
    return (
      <>
        <Banner message={t('voice.needsModel')} />
        <Card>
          <ModelRow modelId={SPEAKER_MODEL_ID} />
        </Card>
      </>
    )
  }
  return (
    <>
      {isMicrophoneDenied && <MicrophoneDeniedBanner />}
      {hadTooLittleSpeech && (
        <Banner
          tone="caution"
          title={voiceProfile ? t('voice.earlierKept') : undefined}
          message={t('voice.tooLittleSpeech')}
        />
      )}
      {phase === 'registered' && voiceProfile ? (
        <StatusCard
          icon={UserCheck}
          tone="success"
          title={t('voice.registered')}
          message={t('voice.registeredMessage', {
            date: formatDate(voiceProfile.createdAt),
          })}
        />
      ) : (
        <Card isPadded>
          <ThemedText variant={isShort ? 'note' : 'large'}>
            {t('voice.prompt', { lng: visitLanguage })}
          </ThemedText>
        </Card>
      )}
    </>
  )
}
