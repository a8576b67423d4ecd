import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { ThemedText } from '@/components/ThemedText'
import { useAsyncAction } from '@/components/useAsyncAction'
import {
  LANGUAGE_MODEL_IDS,
  SPEECH_MODEL_IDS,
  type ModelId,
} from '@/features/models/modelCatalogue'
import { recommendLanguageModel } from '@/features/models/modelRequirements'
import { ModelRow } from '@/screens/shared/models/ModelRow'
import { useDeviceCapacity } from '@/screens/shared/models/useDeviceCapacity'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { CapacityCards } from './CapacityCards'
import { DeleteModelDialog } from './DeleteModelDialog'

export function ModelManagerScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const capacity = useDeviceCapacity()
  const choice = useAsyncAction(
    useAppStores().models.getState().chooseLanguageModel
  )
  const [modelIdToDelete, setModelIdToDelete] = useState<ModelId | null>(null)
  const hasNoLanguageModel = useAppState('models', ({ models }) =>
    LANGUAGE_MODEL_IDS.every((modelId) => models[modelId].status === 'absent')
  )
  const recommendedId =
    capacity && hasNoLanguageModel ? recommendLanguageModel(capacity) : null

  return (
    <Screen title={t('models.title')} onBack={navigation.goBack}>
      <CapacityCards capacity={capacity} />
      <SectionHeader title={t('models.summarySection')} />
      <Card hasDividers>
        {LANGUAGE_MODEL_IDS.map((modelId) => (
          <ModelRow
            key={modelId}
            modelId={modelId}
            isRecommended={modelId === recommendedId}
            onChoose={() => choice.run(modelId)}
            onDelete={() => setModelIdToDelete(modelId)}
          />
        ))}
      </Card>
      <SectionHeader title={t('models.speechSection')} />
      <Card hasDividers>
        {SPEECH_MODEL_IDS.map((modelId) => (
          <ModelRow
            key={modelId}
            modelId={modelId}
            onDelete={() => setModelIdToDelete(modelId)}
          />
        ))}
      </Card>
      <ThemedText variant="caption" color="textMuted" style={styles.footnote}>
        {t('models.footnote')}
      </ThemedText>
      {modelIdToDelete && (
        <DeleteModelDialog
          modelId={modelIdToDelete}
          onClose={() => setModelIdToDelete(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
})
