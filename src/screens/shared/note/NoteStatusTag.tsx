import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Tag } from '@/components/Tag'
import type { Note } from '@/types/note'

/** The tag of a note that is ready or has failed. */
export function NoteStatusTag({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation()
  if (note.status === 'failed')
    return <Tag tone="danger" label={t('history.tag.retry')} />
  if (note.flagCount > 0) {
    return (
      <Tag
        tone="caution"
        label={t('history.tag.toCheck', { total: note.flagCount })}
      />
    )
  }
  if (note.copyStatus === 'copied') {
    return <Tag tone="success" icon={Check} label={t('history.tag.copied')} />
  }
  return (
    <Tag
      tone="accent"
      label={t(
        note.copyStatus === 'outdated'
          ? 'history.tag.outdated'
          : 'history.tag.ready'
      )}
    />
  )
}
