import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { undoSummary } from '@/features/noteEditing/applySummary'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'

interface UndoSummaryDialogProps {
  noteId: string
  onClose(): void
}

/** Asks before Undo discards edits made to the new summary. */
export function UndoSummaryDialog({
  noteId,
  onClose,
}: UndoSummaryDialogProps): ReactElement {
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
