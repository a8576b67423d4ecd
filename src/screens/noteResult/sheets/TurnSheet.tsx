import BookPlus from 'lucide-react-native/icons/book-plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { ThemedText } from '@/components/ThemedText'
import { useToast } from '@/components/Toast'
import type { TermInput } from '@/features/dictionary/termInput'
import { createTermReplacer } from '@/features/dictionary/termReplacer'
import { toDisplayText } from '@/features/masking/displayText'
import { correctTurn } from '@/features/noteEditing/correctTurn'
import { overlapsMaskedSpan } from '@/features/noteEditing/editMasking'
import { formatElapsedTime } from '@/i18n/formatters'
import { TermFormSheet } from '@/screens/shared/dictionary/TermFormSheet'
import { DisplayText } from '@/screens/shared/note/DisplayText'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'
import type { Note } from '@/types/note'
import { speakerSchema, type Segment } from '@/types/segment'

interface TurnSheetProps {
  note: Note
  segment: Segment
  segmentIndex: number
  onClose(): void
}

/** Corrects a turn's speaker and text, and adds a misheard term to the dictionary. */
export function TurnSheet({
  note,
  segment,
  segmentIndex,
  onClose,
}: TurnSheetProps): ReactElement {
  const { t } = useTranslation()
  const showToast = useToast()
  const { updateNote, isSaving } = useNoteUpdate(note.id)
  const initialText = toDisplayText(segment.text, note.maskMap)
  const [text, setText] = useState(initialText)
  const [speaker, setSpeaker] = useState(segment.speaker)
  const [isTermFormVisible, setIsTermFormVisible] = useState(false)
  const isEmpty = text.trim() === ''

  async function saveTurn(): Promise<void> {
    const isSaved = await updateNote((current) =>
      correctTurn(current, segmentIndex, { speaker, text })
    )
    if (isSaved) onClose()
  }

  function findTermIssue(
    term: TermInput,
    fieldName: keyof TermInput
  ): string | null {
    // A misheard name becomes a masked span only once the turn is corrected.
    const { maskMap } = correctTurn(note, segmentIndex, {
      speaker,
      text: createTermReplacer([term])(text),
    })
    return overlapsMaskedSpan(term[fieldName], maskMap)
      ? t('note.turn.correctionHasMaskedText')
      : null
  }

  function applyTerm(term: TermInput): void {
    setText(createTermReplacer([term])(text))
    showToast({ message: t('note.turn.correctionAdded') })
  }

  return (
    <>
      <Sheet
        title={t('note.turn.title', {
          time: formatElapsedTime(segment.startMs),
        })}
        hasUnsavedChanges={text !== initialText || speaker !== segment.speaker}
        onClose={onClose}
        footer={
          <Button
            label={t('common.save')}
            isDisabled={isEmpty}
            isLoading={isSaving}
            onPress={saveTurn}
          />
        }
      >
        <SegmentedControl
          label={t('note.turn.speaker')}
          value={speaker}
          onChange={setSpeaker}
          options={speakerSchema.options.map((value) => ({
            value,
            label:
              value === 'unknown'
                ? t('note.turn.noLabel')
                : t(`common.speakers.${value}`),
          }))}
        />
        <TextField
          label={t('note.turn.text')}
          hint={t('note.turn.textHint')}
          error={isEmpty ? t('note.turn.empty') : undefined}
          value={text}
          onChangeText={setText}
          multiline
          autoCorrect={false}
        />
        <Button
          label={t('note.turn.addCorrection')}
          icon={BookPlus}
          variant="plain"
          onPress={() => setIsTermFormVisible(true)}
        />
      </Sheet>
      {isTermFormVisible && (
        <TermFormSheet
          title={t('note.turn.addCorrection')}
          findFieldIssue={findTermIssue}
          onSaved={applyTerm}
          onClose={() => setIsTermFormVisible(false)}
        >
          <ThemedText variant="note" color="textMuted" numberOfLines={6}>
            <DisplayText text={segment.text} maskMap={note.maskMap} />
          </ThemedText>
        </TermFormSheet>
      )}
    </>
  )
}
