import { useTranslation } from 'react-i18next'
import { useFormatters } from '@/i18n/useFormatters'
import { useAppStores } from '@/stores/useAppStores'
import type { Note } from '@/types/note'

/** Identifies the visit on each of its screens, against a paste into the wrong chart. */
export function useNoteHeading(note: Note): {
  title: string
  subtitle: string
} {
  const { t } = useTranslation()
  const { formatVisitTime } = useFormatters()
  const { clock } = useAppStores().services
  return {
    title: note.label || t('note.title'),
    subtitle: formatVisitTime(note.createdAt, note.durationSec, clock.getNow()),
  }
}
