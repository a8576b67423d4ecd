import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Dialog, type DialogProps } from './Dialog'

interface ConfirmDialogProps extends Omit<DialogProps, 'onClose' | 'children'> {
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** Shows progress on the confirm button. */
  isPending?: boolean
  onConfirm(): void
  onCancel(): void
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      tone={isDestructive ? 'danger' : 'caution'}
      onClose={onCancel}
      {...dialogProps}
    >
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="neutral"
        onPress={onCancel}
      />
    </Dialog>
  )
}
