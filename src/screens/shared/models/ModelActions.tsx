import Ban from 'lucide-react-native/icons/ban'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { useAsyncAction } from '@/components/useAsyncAction'
import type { AiModel } from '@/features/models/aiModel'
import { useAppStores } from '@/stores/useAppStores'
import { DownloadProgress } from './DownloadProgress'
import { ModelButton } from './ModelButton'

interface ModelActionsProps {
  model: AiModel
  name: string
  isOffered: boolean
  onDelete?(): void
}

export function ModelActions({
  model,
  name,
  isOffered,
  onDelete,
}: ModelActionsProps): ReactElement | null {
  const { t } = useTranslation()
  const { downloadModel, cancelDownload } = useAppStores().models.getState()
  const cancel = useAsyncAction(() => cancelDownload(model.id))

  const renderDownloadButton = (label: string): ReactElement => (
    <ModelButton
      name={name}
      label={label}
      variant="tinted"
      onPress={() => downloadModel(model.id)}
    />
  )
  const cancelButton = (
    <ModelButton
      name={name}
      label={t('common.cancel')}
      isLoading={cancel.isPending}
      onPress={cancel.run}
    />
  )

  switch (model.status) {
    case 'absent':
      return isOffered ? (
        renderDownloadButton(t('models.download'))
      ) : (
        <Icon icon={Ban} />
      )
    case 'downloading':
      return (
        <>
          <DownloadProgress
            progress={model.progress}
            label={t('models.progressLabel', { name })}
          />
          {cancelButton}
        </>
      )
    case 'error':
      return (
        <>
          {renderDownloadButton(t('common.retry'))}
          {cancelButton}
        </>
      )
    case 'ready':
      return onDelete ? (
        <ModelButton
          name={name}
          label={t('common.delete')}
          onPress={onDelete}
        />
      ) : null
  }
}
