import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from './ConfirmDialog'

interface DiscardChangesDialogProps {
  isVisible: boolean
  onDiscard(): void
  onKeepEditing(): void
}

export function DiscardChangesDialog({
  isVisible,
  onDiscard,
  onKeepEditing,
}: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.discardChanges.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  )
}
