import { useNavigation } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { isTranscriptMasked } from '@/features/noteOutput/isTranscriptMasked'
import type { RootStackParamList } from '@/navigation/routes'
import { NoteGate } from '@/screens/shared/note/NoteGate'
import { useNoteHeading } from '@/screens/shared/note/useNoteHeading'
import { useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'
import type { ActiveSheet } from './activeSheet'
import { NoteBody } from './NoteBody'
import { NoteChips } from './NoteChips'
import { NoteDetails } from './NoteDetails'
import { NoteFooter } from './NoteFooter'
import { ResummariseRow } from './ResummariseRow'
import { NoteSheets } from './sheets/NoteSheets'
import { NoteNotices } from './status/NoteNotices'
import { TranscriptList } from './transcript/TranscriptList'
import { useNoteEvidence } from './useNoteEvidence'
import { useResummarise } from './useResummarise'

/** A tablet's window is narrower than this in split view. */
const MIN_TWO_COLUMN_WIDTH = 720

export function NoteResultScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'NoteResult'>): ReactElement {
  const { noteId } = route.params
  const { noteActions } = useAppStores()
  useEffect(() => {
    noteActions.openNote(noteId)
    return () => void noteActions.leaveNote(noteId)
  }, [noteActions, noteId])

  return (
    <NoteGate noteId={noteId}>
      {(note) => <NoteResult key={noteId} note={note} />}
    </NoteGate>
  )
}

function NoteResult({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deviceInfo } = useAppStores().services
  const { width } = useWindowDimensions()
  const heading = useNoteHeading(note)
  const evidence = useNoteEvidence(note)
  const resummarise = useResummarise(note)
  const [sheet, showSheet] = useState<ActiveSheet | null>(null)

  const isEditable = note.status === 'ready' && !resummarise.isRunning
  const isWrittenManually = isEditable && note.summaryOrigin === null
  const hasTranscript = note.transcript.length > 0 && isTranscriptMasked(note)
  const hasTwoColumns =
    hasTranscript && deviceInfo.isTablet() && width >= MIN_TWO_COLUMN_WIDTH
  const noteProps = { note, isEditable, showSheet }

  const content = (
    <>
      <NoteChips {...noteProps} evidence={evidence} />
      <NoteNotices note={note} />
      <NoteBody
        note={note}
        evidence={evidence}
        resummarise={resummarise}
        showSheet={showSheet}
      />
    </>
  )
  const details = <NoteDetails note={note} />
  const resummariseRow = isEditable && <ResummariseRow showSheet={showSheet} />
  const listLayout = hasTwoColumns
    ? {
        isExpandedByDefault: true,
        contentAbove: resummariseRow && <Card>{resummariseRow}</Card>,
      }
    : {
        isExpandedByDefault: note.status === 'failed' || isWrittenManually,
        contentAbove: content,
        lastRow: resummariseRow,
        contentBelow: details,
      }

  return (
    <Screen
      {...heading}
      isScrollable={false}
      isWide={hasTwoColumns}
      contentStyle={styles.columns}
      onBack={navigation.goBack}
      headerRight={
        <IconButton
          icon={Ellipsis}
          label={t('common.more')}
          isDisabled={note.status === 'recording'}
          onPress={() => showSheet({ kind: 'menu' })}
        />
      }
      footer={isEditable && <NoteFooter note={note} />}
    >
      {(hasTwoColumns || !hasTranscript) && (
        <ScrollView
          style={styles.column}
          contentContainerStyle={styles.content}
        >
          {content}
          {details}
        </ScrollView>
      )}
      {hasTranscript && (
        <View style={styles.column}>
          <TranscriptList
            {...noteProps}
            // A summary that starts is shown at the top, so the list starts there again.
            key={String(resummarise.isRunning)}
            {...listLayout}
          />
        </View>
      )}
      {sheet && (
        <NoteSheets
          {...noteProps}
          sheet={sheet}
          evidence={evidence}
          onResummarise={resummarise.start}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
})
