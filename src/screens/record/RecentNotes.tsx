import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { SectionHeader } from '@/components/SectionHeader'
import { ThemedText } from '@/components/ThemedText'
import { FREE_NOTES_PER_DAY } from '@/features/billing/freeTier'
import {
  listNotesForRecord,
  type RecordLists,
} from '@/features/retention/recordLists'
import { getDeletionTime } from '@/features/retention/retentionRules'
import { useFormatters } from '@/i18n/useFormatters'
import { NoteRowsSkeleton } from '@/screens/shared/note/NoteRowsSkeleton'
import { useNoteRowProps } from '@/screens/shared/note/useNoteRowProps'
import { useNow } from '@/screens/shared/useNow'
import { useAppState } from '@/stores/useAppStores'
import type { Note } from '@/types/note'

export function PendingNotes(): ReactElement | null {
  const { t } = useTranslation()
  const { formatDayAndTime } = useFormatters()
  const now = useNow()
  const { pendingNotes } = useRecordLists(now)
  if (pendingNotes.length === 0) return null

  const describeExpiry = (note: Note): string =>
    t('history.deletedAt', {
      time: formatDayAndTime(getDeletionTime(note, now), now),
    })
  return (
    <>
      <SectionHeader title={t('record.pending')} />
      <Card hasDividers>
        {pendingNotes.map((note) => (
          <NoteRow key={note.id} note={note} expiry={describeExpiry(note)} />
        ))}
      </Card>
    </>
  )
}

export function LatestNotes(): ReactElement {
  const { t } = useTranslation()
  const { latestNotes } = useRecordLists(useNow())
  const isLoaded = useAppState('notes', (state) => state.isLoaded)
  const remaining = useAppState('billing', (state) =>
    state.getRemainingNoteCount()
  )

  function renderNotes(): ReactElement {
    if (latestNotes.length > 0) {
      return (
        <Card hasDividers>
          {latestNotes.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
        </Card>
      )
    }
    if (!isLoaded) return <NoteRowsSkeleton rowCount={1} />
    return (
      <Card isPadded>
        <ThemedText variant="secondary" color="textMuted" align="center">
          {t('record.noNotesToday')}
        </ThemedText>
      </Card>
    )
  }

  return (
    <>
      <SectionHeader
        title={t('common.time.today')}
        detail={
          remaining === null
            ? undefined
            : t('record.freeNotesLeft', {
                remaining,
                limit: FREE_NOTES_PER_DAY,
              })
        }
      />
      {renderNotes()}
    </>
  )
}

function useRecordLists(now: Date): RecordLists {
  const notesById = useAppState('notes', (state) => state.notesById)
  return useMemo(() => listNotesForRecord(notesById, now), [notesById, now])
}

function NoteRow({
  note,
  expiry,
}: {
  note: Note
  expiry?: string
}): ReactElement {
  return (
    <ListRow {...useNoteRowProps(note)}>
      {expiry ? (
        <ThemedText variant="caption" color="textMuted">
          {expiry}
        </ThemedText>
      ) : null}
    </ListRow>
  )
}
