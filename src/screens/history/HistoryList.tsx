import { memo, useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { CardSlice } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { SectionHeader } from '@/components/SectionHeader'
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow'
import { groupByDay } from '@/features/notes/noteLists'
import { getDeletionTime } from '@/features/retention/retentionRules'
import { useFormatters } from '@/i18n/useFormatters'
import { useNoteRowProps } from '@/screens/shared/note/useNoteRowProps'
import { useNow } from '@/screens/shared/useNow'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'

interface HistoryListProps {
  notes: Note[]
  onDelete(target: { noteId: string }): void
}

export function HistoryList({
  notes,
  onDelete,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation()
  const { formatDay } = useFormatters()
  const now = useNow()
  const sections = useMemo(
    () => groupByDay(notes).map(({ date, notes: data }) => ({ date, data })),
    [notes]
  )

  return (
    <SectionList
      sections={sections}
      keyExtractor={(note) => note.id}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={formatDay(section.date, now)}
          detail={t('history.noteCount', { count: section.data.length })}
          style={[styles.header, section !== sections[0] && styles.laterHeader]}
        />
      )}
      renderItem={({ item, index, section }) => (
        <CardSlice
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        >
          <HistoryRow note={item} now={now} onDelete={onDelete} />
        </CardSlice>
      )}
    />
  )
}

interface HistoryRowProps extends Pick<HistoryListProps, 'onDelete'> {
  note: Note
  now: Date
}

const HistoryRow = memo(function HistoryRow({
  note,
  now,
  onDelete,
}: HistoryRowProps) {
  const { formatTimeLeft } = useFormatters()
  const rowProps = useNoteRowProps(
    note,
    formatTimeLeft(getDeletionTime(note, now), now)
  )
  // A recording in progress is discarded on Record.
  return note.status === 'recording' ? (
    <ListRow {...rowProps} />
  ) : (
    <SwipeToDeleteRow
      {...rowProps}
      onDelete={() => onDelete({ noteId: note.id })}
    />
  )
})

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
  laterHeader: { paddingTop: 20 },
})
