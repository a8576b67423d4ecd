import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import {
  findMissedTextIssue,
  maskMissedText,
  type MissedTextIssue,
} from '@/features/noteEditing/editMasking'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'
import { maskTypeSchema, type MaskType } from '@/types/maskSpan'
import type { Note } from '@/types/note'

interface MissedTextSheetProps {
  note: Note
  onClose(): void
}

export function MissedTextSheet({
  note,
  onClose,
}: MissedTextSheetProps): ReactElement {
  const { t } = useTranslation()
  const { updateNote, isSaving } = useNoteUpdate(note.id)
  const [text, setText] = useState('')
  const [type, setType] = useState<MaskType>('name')
  const [issue, setIssue] = useState<MissedTextIssue | null>(null)

  async function submitText(): Promise<void> {
    const foundIssue = findMissedTextIssue(note, text)
    setIssue(foundIssue)
    if (foundIssue) return
    if (await updateNote((current) => maskMissedText(current, text, type))) {
      onClose()
    }
  }

  return (
    <Sheet
      title={t('maskReview.missed.title')}
      hasUnsavedChanges={text.trim() !== ''}
      onClose={onClose}
      footer={
        <Button
          label={t('maskReview.missed.submit')}
          isLoading={isSaving}
          onPress={submitText}
        />
      }
    >
      <TextField
        label={t('maskReview.missed.field')}
        hint={t('maskReview.missed.hint')}
        error={issue ? t(`maskReview.missed.${issue}`) : undefined}
        value={text}
        onChangeText={(newText) => {
          setText(newText)
          setIssue(null)
        }}
        onSubmitEditing={submitText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SegmentedControl
        label={t('maskReview.missed.type')}
        value={type}
        onChange={setType}
        options={maskTypeSchema.options.map((value) => ({
          value,
          label: t(`maskReview.types.${value}`),
        }))}
      />
    </Sheet>
  )
}
