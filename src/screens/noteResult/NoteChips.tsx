import { useNavigation } from '@react-navigation/native'
import ListPlus from 'lucide-react-native/icons/list-plus'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { undoSummary } from '@/features/noteEditing/applySummary'
import type { LinePosition } from '@/features/noteEditing/editSection'
import { getSectionKeys } from '@/features/noteOutput/noteSections'
import { joinDetails } from '@/i18n/formatters'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'
import type { ShowSheet } from './activeSheet'
import type { SectionEvidence } from './useNoteEvidence'

interface NoteChipsProps {
  note: Note
  evidence: SectionEvidence
  isEditable: boolean
  showSheet: ShowSheet
}

function listFlaggedPositions(
  note: Note,
  { linesByKey }: SectionEvidence
): LinePosition[] {
  return getSectionKeys(note).flatMap((soapKey) =>
    linesByKey[soapKey].flatMap(({ flags }, lineIndex) =>
      flags.length > 0 ? [{ soapKey, lineIndex }] : []
    )
  )
}

export function NoteChips({
  note,
  evidence,
  isEditable,
  showSheet,
}: NoteChipsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { updateNote } = useNoteUpdate(note.id)
  const flaggedPositions = listFlaggedPositions(note, evidence)
  const [position] = flaggedPositions

  return (
    <View style={styles.chips}>
      {isEditable && position && (
        <Chip
          tone="caution"
          icon={TriangleAlert}
          label={t('note.flagCount', { count: flaggedPositions.length })}
          onPress={() => showSheet({ kind: 'evidence', position })}
        />
      )}
      {isEditable && evidence.omissions.length > 0 && (
        <Chip
          tone="caution"
          icon={ListPlus}
          label={t('note.omissions.count', {
            count: evidence.omissions.length,
          })}
          onPress={() => showSheet({ kind: 'omissions' })}
        />
      )}
      <Chip
        icon={ShieldCheck}
        label={joinDetails([
          t('maskReview.title'),
          note.maskMap.length > 0 && String(note.maskMap.length),
        ])}
        onPress={() => navigation.navigate('MaskReview', { noteId: note.id })}
      />
      {isEditable && note.previousSummary && (
        <Chip
          tone="accent"
          icon={Undo2}
          label={t('note.undo.action')}
          onPress={() =>
            note.hasEdits
              ? showSheet({ kind: 'undo' })
              : updateNote(undoSummary)
          }
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
