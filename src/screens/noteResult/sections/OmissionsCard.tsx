import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import type { Omission } from '@/features/evidence/evidenceTypes'
import { toDisplayText } from '@/features/masking/displayText'
import { addOmission } from '@/features/noteEditing/editSection'
import { formatElapsedTime, joinDetails } from '@/i18n/formatters'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'
import type { Note } from '@/types/note'

interface OmissionsCardProps {
  note: Note
  omissions: Omission[]
}

export function OmissionsCard({
  note,
  omissions,
}: OmissionsCardProps): ReactElement {
  return (
    <Card hasDividers>
      {omissions.map((omission) => (
        <OmissionRow
          key={`${omission.segmentIndex} ${omission.text}`}
          note={note}
          omission={omission}
        />
      ))}
    </Card>
  )
}

function OmissionRow({
  note,
  omission,
}: {
  note: Note
  omission: Omission
}): ReactElement {
  const { t } = useTranslation()
  const { updateNote } = useNoteUpdate(note.id)
  const text = toDisplayText(omission.text, note.maskMap)
  const section = t(`common.sections.${omission.soapKey}`)
  const segment = note.transcript[omission.segmentIndex]
  return (
    <ListRow
      title={text}
      subtitle={joinDetails([
        t(`note.omissions.kinds.${omission.kind}`),
        segment && formatElapsedTime(segment.startMs),
      ])}
      accessory={
        <Button
          isCompact
          variant="tinted"
          icon={Plus}
          label={t('common.add')}
          accessibilityLabel={t('note.omissions.add', { text, section })}
          onPress={() =>
            updateNote((current) => addOmission(current, omission))
          }
        />
      }
    />
  )
}
