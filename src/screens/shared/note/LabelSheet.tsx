import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppStores } from '@/stores/useAppStores'
import { MAX_LABEL_LENGTH } from '@/types/note'

interface LabelSheetProps {
  noteId: string
  initialLabel: string
  onClose(): void
}

export function LabelSheet({
  noteId,
  initialLabel,
  onClose,
}: LabelSheetProps): ReactElement {
  const { t } = useTranslation()
  const { updateNote } = useAppStores().notes.getState()
  const [label, setLabel] = useState(initialLabel)
  const save = useAsyncAction(async () => {
    await updateNote(noteId, (note) => ({ ...note, label: label.trim() }))
    onClose()
  })

  return (
    <Sheet
      title={t('record.editLabel')}
      hasUnsavedChanges={label !== initialLabel}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={save.isPending}
          onPress={save.run}
        />
      }
    >
      <TextField
        autoFocus
        label={t('record.label')}
        hint={t('record.labelHint')}
        value={label}
        onChangeText={setLabel}
        maxLength={MAX_LABEL_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  )
}
