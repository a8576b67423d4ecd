import { useNavigation } from '@react-navigation/native'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useAsyncAction } from '@/components/useAsyncAction'
import { undoSummary } from '@/features/noteEditing/applySummary'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'
import { useAppStores } from '@/stores/useAppStores'

interface NoteDialogProps {
  noteId: string
  onClose(): void
}

export function DeleteNoteDialog({
  noteId,
  onClose,
}: NoteDialogProps): ReactElement {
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

/** Asks before Undo discards edits made to the new summary. */
export function UndoSummaryDialog({
  noteId,
  onClose,
}: NoteDialogProps): ReactElement {
  const { t } = useTranslation()
  const { updateNote, isSaving } = useNoteUpdate(noteId)
  return (
    <ConfirmDialog
      isDestructive
      icon={Undo2}
      title={t('note.undo.title')}
      message={t('note.undo.message')}
      confirmLabel={t('common.undo')}
      isPending={isSaving}
      onConfirm={() => updateNote(undoSummary).then(onClose)}
      onCancel={onClose}
    />
  )
}
