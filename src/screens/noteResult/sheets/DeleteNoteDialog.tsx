import { useNavigation } from '@react-navigation/native'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppStores } from '@/stores/useAppStores'

interface DeleteNoteDialogProps {
  noteId: string
  onClose(): void
}

export function DeleteNoteDialog({
  noteId,
  onClose,
}: DeleteNoteDialogProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { noteActions } = useAppStores()
  const deleteNote = useAsyncAction(() => {
    navigation.goBack()
    return noteActions.deleteNote(noteId)
  })
  return (
    <ConfirmDialog
      isDestructive
      icon={Trash2}
      title={t('note.delete.title')}
      message={t('note.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteNote.run}
      onCancel={onClose}
    />
  )
}
