import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useToast } from '@/components/Toast'
import { getNoteTitle } from '@/screens/shared/note/getNoteTitle'
import { useAppState, useAppStores } from '@/stores/useAppStores'

export type DeletionTarget = 'all' | { noteId: string }

interface DeleteNotesDialogProps {
  target: DeletionTarget
  onClose(): void
}

export function DeleteNotesDialog({
  target,
  onClose,
}: DeleteNotesDialogProps): ReactElement | null {
  const { t } = useTranslation()
  const showToast = useToast()
  const { noteActions } = useAppStores()
  const note = useAppState('notes', ({ notesById }) =>
    target === 'all' ? null : notesById[target.noteId]
  )
  // The note expired while the dialog was open.
  if (note === undefined) return null

  function deleteNotes(): void {
    onClose()
    const deletion = note
      ? noteActions.deleteNote(note.id)
      : noteActions.deleteAllNotes()
    deletion.catch(() =>
      showToast({
        tone: 'danger',
        title: t('history.deleteFailed.title'),
        message: t('history.deleteFailed.message'),
      })
    )
  }

  return (
    <ConfirmDialog
      isDestructive
      icon={Trash}
      title={t(
        note ? 'history.deleteDialog.title' : 'history.deleteAllDialog.title'
      )}
      message={
        note
          ? t('history.deleteDialog.message', { title: getNoteTitle(note, t) })
          : t('history.deleteAllDialog.message')
      }
      confirmLabel={t(
        note ? 'common.delete' : 'history.deleteAllDialog.confirm'
      )}
      onConfirm={deleteNotes}
      onCancel={onClose}
    />
  )
}
