import MicVocal from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useVoiceRegistration } from '@/screens/shared/voice/useVoiceRegistration'
import { VoiceActions } from '@/screens/shared/voice/VoiceActions'
import { VoiceBody } from '@/screens/shared/voice/VoiceBody'
import { StepLayout } from './StepLayout'
import { useStepNavigation } from './useStepNavigation'

export function VoiceStep(): ReactElement {
  const { t } = useTranslation()
  const { goForward } = useStepNavigation('voice')
  const registration = useVoiceRegistration()
  const isRegistered = registration.phase === 'registered'
  const isReading =
    registration.phase === 'recording' || registration.phase === 'analysing'
  return (
    <StepLayout
      step="voice"
      icon={isReading ? undefined : MicVocal}
      title={t('voice.title')}
      intro={isRegistered || isReading ? undefined : t('voice.intro')}
      canSkip={!isRegistered}
      footer={
        <>
          <VoiceActions {...registration} />
          {isRegistered && (
            <Button label={t('common.continue')} onPress={() => goForward()} />
          )}
        </>
      }
    >
      <VoiceBody {...registration} />
    </StepLayout>
  )
}
