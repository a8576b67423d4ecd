import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { CardSlice } from '@/components/Card'
import { buildTranscriptRows } from '@/features/noteOutput/transcriptRows'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'
import type { ShowSheet } from '../activeSheet'
import { TranscriptHeader } from './TranscriptHeader'
import { TranscriptRowView } from './TranscriptRowView'

interface TranscriptListProps {
  note: Note
  /** Whether the note is ready and no summary is running. */
  isEditable: boolean
  isExpandedByDefault: boolean
  showSheet: ShowSheet
  /** Ends the transcript's card. */
  lastRow?: ReactNode
  /** On a phone the note scrolls in this list, above and below the transcript. */
  contentAbove?: ReactNode
  contentBelow?: ReactNode
}

/** Renders only the turns near the viewport, since a long visit has over a thousand. */
export function TranscriptList({
  note,
  isEditable,
  isExpandedByDefault,
  showSheet,
  lastRow,
  contentAbove,
  contentBelow,
}: TranscriptListProps): ReactElement {
  const { transcript, gaps, maskMap } = note
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>()
  const isExpanded = isExpandedByUser ?? isExpandedByDefault
  const isCorrectable = isEditable || note.status === 'failed'
  const rows = useMemo(
    () => (isExpanded ? buildTranscriptRows({ transcript, gaps }) : []),
    [isExpanded, transcript, gaps]
  )

  return (
    <FlatList
      data={rows}
      windowSize={7}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <CardSlice
          isFirst={false}
          isLast={!lastRow && index === rows.length - 1}
          hasDivider={false}
        >
          <TranscriptRowView
            row={item}
            maskMap={maskMap}
            isCorrectable={isCorrectable}
            showSheet={showSheet}
          />
        </CardSlice>
      )}
      ListHeaderComponent={
        <>
          {contentAbove && <View style={styles.above}>{contentAbove}</View>}
          <CardSlice isFirst isLast={!lastRow && !isExpanded}>
            <TranscriptHeader
              note={note}
              isExpanded={isExpanded}
              isCorrectable={isCorrectable}
              onToggle={() => setIsExpandedByUser(!isExpanded)}
            />
          </CardSlice>
        </>
      }
      ListFooterComponent={
        <>
          {lastRow && (
            <CardSlice isFirst={false} isLast>
              {lastRow}
            </CardSlice>
          )}
          {contentBelow && <View style={styles.below}>{contentBelow}</View>}
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  above: { gap: spacing.md, paddingBottom: spacing.md },
  below: { paddingTop: spacing.md },
})
