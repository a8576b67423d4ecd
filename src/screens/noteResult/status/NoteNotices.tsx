import MicOff from 'lucide-react-native/icons/mic-off'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { isDeletedOnLeave } from '@/features/retention/retentionRules'
import { useFormatters } from '@/i18n/useFormatters'
import type { Note } from '@/types/note'

/** What the clinician must know before using or leaving the note. */
export function NoteNotices({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation()
  const { formatExactDuration } = useFormatters()
  const gapDurationSec = note.gaps.reduce(
    (totalSec, gap) => totalSec + gap.durationSec,
    0
  )
  return (
    <>
      {isDeletedOnLeave(note) && (
        <Banner
          tone="caution"
          icon={Timer}
          message={t('note.deletedOnLeave')}
        />
      )}
      {note.gaps.length > 0 && (
        <Banner
          tone="neutral"
          icon={MicOff}
          message={t('note.gaps.summary', {
            count: note.gaps.length,
            duration: formatExactDuration(gapDurationSec),
          })}
        />
      )}
    </>
  )
}
