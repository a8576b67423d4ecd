import { useNavigation } from '@react-navigation/native'
import Cpu from 'lucide-react-native/icons/cpu'
import Server from 'lucide-react-native/icons/server'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { ThemedText } from '@/components/ThemedText'
import { useAsyncAction } from '@/components/useAsyncAction'
import {
  LANGUAGE_MODEL_IDS,
  type LanguageModelId,
} from '@/features/models/modelCatalogue'
import { recommendLanguageModel } from '@/features/models/modelRequirements'
import { useFormatters } from '@/i18n/useFormatters'
import { useDeviceCapacity } from '@/screens/shared/models/useDeviceCapacity'
import { useAppState } from '@/stores/useAppStores'
import { LanguageModelOption } from './LanguageModelOption'
import { StepLayout } from './StepLayout'
import { useStepNavigation } from './useStepNavigation'

export function SummaryAiStep(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatBytes } = useFormatters()
  const { goForward } = useStepNavigation('summaryAi')
  const { models, downloadModel } = useAppState('models', (state) => state)
  const summaryAi = useAppState(
    'settings',
    ({ settings }) => settings.summaryAi
  )
  const capacity = useDeviceCapacity()
  const recommendedId = capacity && recommendLanguageModel(capacity)
  const [chosenId, setChosenId] = useState<LanguageModelId | null>(null)
  const selectedId = chosenId ?? (summaryAi === 'local' ? recommendedId : null)
  const absentModel =
    selectedId !== null && models[selectedId].status === 'absent'
      ? models[selectedId]
      : null

  const finish = useAsyncAction(async () => {
    if (selectedId === null) return goForward()
    await downloadModel(selectedId)
    return goForward({ summaryAi: 'local', languageModelId: selectedId })
  })

  return (
    <StepLayout
      step="summaryAi"
      icon={Cpu}
      title={t('onboarding.summaryAi.title')}
      intro={t('onboarding.summaryAi.intro')}
      canSkip={absentModel !== null}
      footer={
        <>
          {absentModel && (
            <ThemedText variant="caption" color="textMuted" align="center">
              {t('onboarding.summaryAi.downloadHint')}
            </ThemedText>
          )}
          <Button
            label={
              absentModel
                ? t('onboarding.summaryAi.download', {
                    size: formatBytes(absentModel.sizeBytes),
                  })
                : t('onboarding.summaryAi.finish')
            }
            isLoading={finish.isPending}
            onPress={finish.run}
          />
        </>
      }
    >
      {capacity && recommendedId === null && (
        <Banner
          tone="caution"
          message={t('onboarding.summaryAi.noModelFits')}
        />
      )}
      <Card
        hasDividers
        role="radiogroup"
        aria-label={t('settings.summaryAiNames.local')}
      >
        {LANGUAGE_MODEL_IDS.map((modelId) => (
          <LanguageModelOption
            key={modelId}
            model={models[modelId]}
            capacity={capacity}
            isSelected={modelId === selectedId}
            isRecommended={modelId === recommendedId}
            onSelect={() => setChosenId(modelId)}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          hasIconTile
          hasChevron
          icon={Server}
          title={t('onboarding.summaryAi.remote')}
          subtitle={
            summaryAi === 'local'
              ? t('onboarding.summaryAi.remoteHint')
              : t(`settings.summaryAiNames.${summaryAi}`)
          }
          onPress={() => {
            setChosenId(null)
            navigation.navigate('SummaryAi')
          }}
        />
      </Card>
    </StepLayout>
  )
}
