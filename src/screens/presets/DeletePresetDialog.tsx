import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppStores } from '@/stores/useAppStores'
import type { Preset } from '@/types/preset'

interface DeletePresetDialogProps {
  preset: Preset
  onDeleted?(): void
  onClose(): void
}

export function DeletePresetDialog({
  preset,
  onDeleted,
  onClose,
}: DeletePresetDialogProps): ReactElement {
  const { t } = useTranslation()
  const { deletePreset } = useAppStores().presets.getState()
  const deletion = useAsyncAction(async () => {
    await deletePreset(preset.id).finally(onClose)
    onDeleted?.()
  })
  return (
    <ConfirmDialog
      icon={Trash}
      title={t('presets.deleteDialog.title', { name: preset.name })}
      message={t('presets.deleteDialog.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      isPending={deletion.isPending}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  )
}
