import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useAsyncAction } from '@/components/useAsyncAction'
import type { AiModels } from '@/features/models/aiModel'
import {
  LANGUAGE_MODEL_IDS,
  type ModelId,
} from '@/features/models/modelCatalogue'
import { useFormatters } from '@/i18n/useFormatters'
import { useAppState, useAppStores } from '@/stores/useAppStores'

interface DeleteModelDialogProps {
  modelId: ModelId
  onClose(): void
}

function getConsequence(
  modelId: ModelId,
  models: AiModels
): 'senseVoice' | 'campplus' | 'languageModel' | 'lastLanguageModel' {
  if (modelId === 'senseVoice' || modelId === 'campplus') return modelId
  const hasAlternative = LANGUAGE_MODEL_IDS.some(
    (id) => id !== modelId && models[id].status === 'ready'
  )
  return hasAlternative ? 'languageModel' : 'lastLanguageModel'
}

export function DeleteModelDialog({
  modelId,
  onClose,
}: DeleteModelDialogProps): ReactElement {
  const { t } = useTranslation()
  const { formatBytes } = useFormatters()
  const { deleteModel } = useAppStores().models.getState()
  const models = useAppState('models', (state) => state.models)
  const deletion = useAsyncAction(() => deleteModel(modelId).finally(onClose))
  return (
    <ConfirmDialog
      icon={Trash}
      title={t('models.deleteDialog.title', {
        name: t(`models.names.${modelId}`),
      })}
      message={t('models.deleteDialog.message', {
        consequence: t(
          `models.deleteDialog.${getConsequence(modelId, models)}`
        ),
        size: formatBytes(models[modelId].sizeBytes),
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      isPending={deletion.isPending}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  )
}
