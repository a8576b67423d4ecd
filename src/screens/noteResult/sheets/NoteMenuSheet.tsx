import TagIcon from 'lucide-react-native/icons/tag'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { useNoteHeading } from '@/screens/shared/note/useNoteHeading'
import type { Note } from '@/types/note'
import type { ShowSheet } from '../activeSheet'
import { NoteDetails } from '../NoteDetails'
import { ResummariseRow } from '../ResummariseRow'

interface NoteMenuSheetProps {
  note: Note
  isEditable: boolean
  showSheet: ShowSheet
}

/** Repeats what an expanded transcript pushes far down the screen. */
export function NoteMenuSheet({
  note,
  isEditable,
  showSheet,
}: NoteMenuSheetProps): ReactElement {
  const { t } = useTranslation()
  const { title } = useNoteHeading(note)
  return (
    <Sheet title={title} onClose={() => showSheet(null)}>
      <NoteDetails note={note} />
      <Card hasDividers>
        <ListRow
          icon={TagIcon}
          title={t('record.editLabel')}
          onPress={() => showSheet({ kind: 'label' })}
        />
        {isEditable && note.transcript.length > 0 && (
          <ResummariseRow showSheet={showSheet} />
        )}
        <ListRow
          icon={Trash2}
          title={t('common.delete')}
          titleColor="danger"
          onPress={() => showSheet({ kind: 'delete' })}
        />
      </Card>
    </Sheet>
  )
}
