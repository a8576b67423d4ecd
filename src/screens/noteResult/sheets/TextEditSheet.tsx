import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'
import type { Note } from '@/types/note'
import type { SoapKey } from '@/types/soap'

interface TextEditSheetProps {
  note: Note
  soapKey: SoapKey
  title: string
  hint: string
  initialText: string
  applyEdit(note: Note, displayText: string): Note
  onClose(): void
}

/** Edits a section or one of its lines. A failed save leaves the text in the sheet. */
export function TextEditSheet({
  note,
  soapKey,
  title,
  hint,
  initialText,
  applyEdit,
  onClose,
}: TextEditSheetProps): ReactElement {
  const { t } = useTranslation()
  const { updateNote, isSaving } = useNoteUpdate(note.id)
  const [text, setText] = useState(initialText)

  async function saveText(): Promise<void> {
    if (await updateNote((current) => applyEdit(current, text))) onClose()
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={text !== initialText}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={saveText}
        />
      }
    >
      <TextField
        label={t(`common.sections.${soapKey}`)}
        hint={hint}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        // Autocorrect swaps one drug name for another, and learns patients' names.
        autoCorrect={false}
      />
    </Sheet>
  )
}
