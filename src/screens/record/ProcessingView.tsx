import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ThemedText } from '@/components/ThemedText'
import { joinDetails } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/useFormatters'
import { PageTitle } from '@/screens/shared/PageTitle'
import { ReadinessBanner } from '@/screens/shared/ReadinessBanner'
import { useReadinessIssues } from '@/screens/shared/useReadinessIssues'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { Note } from '@/types/note'
import { LastVisitNotices } from './LastVisitNotices'
import { StepList } from './StepList'
import { StreamingSection } from './StreamingSection'

export function ProcessingView({ note }: { note: Note }): ReactElement | null {
  const { t } = useTranslation()
  const { formatExactDuration } = useFormatters()
  const { cancelSummary, stopAwaitingNote } = useAppStores().pipeline.getState()
  const progress = useAppState(
    'pipeline',
    (state) => state.progressByNoteId[note.id]
  )
  const readinessIssues = useReadinessIssues()
  if (progress === undefined) return null

  return (
    <>
      <PageTitle title={t('record.processing.title')}>
        <ThemedText variant="secondary" color="textMuted">
          {joinDetails([note.label, formatExactDuration(note.durationSec)])}
        </ThemedText>
      </PageTitle>
      <LastVisitNotices />
      {progress.isWaiting && (
        <ReadinessBanner
          issues={readinessIssues}
          message={t('errors.speechModelMissing.message')}
        />
      )}
      <StepList note={note} progress={progress} />
      {progress.step === 'summarising' && (
        <StreamingSection
          note={note}
          partialSoap={progress.partialSoap}
          onCancel={() => cancelSummary(note.id)}
        />
      )}
      <Button
        variant="plain"
        label={t('record.processing.later')}
        onPress={stopAwaitingNote}
      />
    </>
  )
}
