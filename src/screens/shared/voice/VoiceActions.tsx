import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { LevelMeter } from '@/components/LevelMeter'
import { ThemedText } from '@/components/ThemedText'
import { getElapsedSec } from '@/features/recording/recordingMeter'
import { VOICE_SAMPLE_SEC } from '@/features/recording/recordVoiceSample'
import type { VoiceRegistration } from './useVoiceRegistration'

/** Goes in the footer, so that the countdown stays in view while the prompt scrolls. */
export function VoiceActions({
  phase,
  meter,
  start,
  cancel,
}: VoiceRegistration): ReactElement {
  const { t } = useTranslation()
  if (phase === 'registered') {
    return (
      <Button
        variant="tinted"
        icon={Mic}
        label={t('voice.rerecord')}
        onPress={start}
      />
    )
  }
  if (phase === 'recording') {
    return (
      <>
        <LevelMeter levels={meter.levels} color="accent" />
        <ThemedText role="timer" weight="semibold" align="center" isTabular>
          {t('voice.secondsLeft', {
            count: VOICE_SAMPLE_SEC - getElapsedSec(meter),
          })}
        </ThemedText>
        <Button variant="neutral" label={t('common.cancel')} onPress={cancel} />
      </>
    )
  }
  return (
    <>
      <ThemedText variant="caption" color="textMuted" align="center">
        {t('voice.privacy')}
      </ThemedText>
      <Button
        icon={Mic}
        label={t(phase === 'analysing' ? 'voice.analysing' : 'voice.start')}
        isLoading={phase === 'analysing'}
        isDisabled={phase === 'needsModel'}
        onPress={start}
      />
    </>
  )
}
