import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Sheet } from '@/components/Sheet'
import type { Omission } from '@/features/evidence/evidenceTypes'
import type { Note } from '@/types/note'
import { OmissionsCard } from '../sections/OmissionsCard'

interface OmissionsSheetProps {
  note: Note
  omissions: Omission[]
  onClose(): void
}

/** Opens from the top of the screen, since a long note hides the list below it. */
export function OmissionsSheet({
  note,
  omissions,
  onClose,
}: OmissionsSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={t('note.omissions.title')} onClose={onClose}>
      {omissions.length > 0 ? (
        <OmissionsCard note={note} omissions={omissions} />
      ) : (
        <Banner tone="neutral" message={t('note.omissions.allAdded')} />
      )}
    </Sheet>
  )
}
