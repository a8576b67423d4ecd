import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DamagedRecordsBanner } from '@/screens/shared/DamagedRecordsBanner'
import { UnreadableNotesBanner } from '@/screens/shared/note/UnreadableNotesBanner'
import { PageTitle } from '@/screens/shared/PageTitle'
import { ReadinessBanner } from '@/screens/shared/ReadinessBanner'
import { useReadinessIssues } from '@/screens/shared/useReadinessIssues'
import { LastVisitNotices } from './LastVisitNotices'
import { LatestNotes, PendingNotes } from './RecentNotes'
import { RouteLine } from './RouteLine'
import {
  VisitOptionsCard,
  type VisitOptionsCardProps,
} from './VisitOptionsCard'

export function NewVisitView(props: VisitOptionsCardProps): ReactElement {
  const { t } = useTranslation()
  const readinessIssues = useReadinessIssues()
  return (
    <>
      <PageTitle title={t('record.newVisit')}>
        <RouteLine />
      </PageTitle>
      <LastVisitNotices />
      <DamagedRecordsBanner />
      <UnreadableNotesBanner />
      <ReadinessBanner issues={readinessIssues} />
      <PendingNotes />
      <VisitOptionsCard {...props} />
      <LatestNotes />
    </>
  )
}
