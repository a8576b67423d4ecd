import AudioLines from 'lucide-react-native/icons/audio-lines'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button } from '@/components/Button'
import { ThemedText } from '@/components/ThemedText'
import { RECOGNIZER_MODEL_ID } from '@/features/models/modelCatalogue'
import { SpeechEngineOptions } from '@/screens/shared/speechEngine/SpeechEngineOptions'
import { useSystemSpeech } from '@/screens/shared/speechEngine/useSystemSpeech'
import type { SystemSpeechStatus } from '@/services/speech'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { SpeechEngine } from '@/types/settings'
import { StepLayout } from './StepLayout'
import { useStepNavigation } from './useStepNavigation'

/** Android's recognisers differ by maker, so there the system engine is never the default. */
function getDefaultEngine(
  systemStatus: SystemSpeechStatus | null
): SpeechEngine {
  const isOffered =
    systemStatus === 'available' || systemStatus === 'assetsMissing'
  return isOffered && Platform.OS === 'ios' ? 'system' : 'downloadable'
}

export function SpeechEngineStep(): ReactElement {
  const { t } = useTranslation()
  const { goForward } = useStepNavigation('speechEngine')
  const { downloadModel } = useAppStores().models.getState()
  const isModelAbsent = useAppState(
    'models',
    ({ models }) => models[RECOGNIZER_MODEL_ID].status === 'absent'
  )
  const systemSpeech = useSystemSpeech()
  const [chosenEngine, setChosenEngine] = useState<SpeechEngine | null>(null)
  const speechEngine = chosenEngine ?? getDefaultEngine(systemSpeech.status)
  const needsDownload =
    speechEngine === 'system'
      ? systemSpeech.status === 'assetsMissing'
      : isModelAbsent

  async function completeStep(): Promise<void> {
    if (speechEngine === 'downloadable') {
      await downloadModel(RECOGNIZER_MODEL_ID)
    } else if (needsDownload && !(await systemSpeech.installAssets())) {
      return
    }
    await goForward({ speechEngine })
  }

  return (
    <StepLayout
      step="speechEngine"
      icon={AudioLines}
      title={t('onboarding.speechEngine.title')}
      intro={t('onboarding.speechEngine.intro')}
      footer={
        <Button
          label={t(
            needsDownload
              ? 'onboarding.speechEngine.download'
              : 'common.continue'
          )}
          isLoading={systemSpeech.isInstalling}
          onPress={completeStep}
        />
      }
    >
      <SpeechEngineOptions
        selectedEngine={speechEngine}
        systemStatus={systemSpeech.status}
        onSelect={setChosenEngine}
      />
      <ThemedText variant="caption" color="textMuted" align="center">
        {t('speechEngine.footnote')}
      </ThemedText>
    </StepLayout>
  )
}
