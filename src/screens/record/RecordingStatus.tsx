import CircleDot from 'lucide-react-native/icons/circle-dot'
import MicOff from 'lucide-react-native/icons/mic-off'
import Pause from 'lucide-react-native/icons/pause'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Tag } from '@/components/Tag'
import { Touchable } from '@/components/Touchable'
import { joinDetails } from '@/i18n/formatters'
import { LabelSheet } from '@/screens/shared/note/LabelSheet'
import { useAppState } from '@/stores/useAppStores'

const APPEARANCES = {
  recording: { tone: 'danger', icon: CircleDot },
  paused: { tone: 'neutral', icon: Pause },
  interrupted: { tone: 'caution', icon: Pause },
  stalled: { tone: 'caution', icon: MicOff },
} as const

/** Shows the state and the visit's label, which a tap edits. */
export function RecordingStatus(): ReactElement | null {
  const { t } = useTranslation()
  const status = useAppState('recorder', (state) => state.status)
  const noteId = useAppState('recorder', (state) => state.noteId)
  const label = useAppState(
    'notes',
    ({ notesById }) => notesById[noteId ?? '']?.label ?? ''
  )
  const [isEditing, setIsEditing] = useState(false)
  if (status === 'idle' || status === 'starting' || noteId === null) return null

  return (
    <>
      <Touchable
        accessibilityHint={t('record.editLabel')}
        hitSlop={10}
        onPress={() => setIsEditing(true)}
        style={styles.status}
      >
        <Tag
          {...APPEARANCES[status]}
          label={joinDetails([t(`record.status.${status}`), label])}
        />
      </Touchable>
      {isEditing && (
        <LabelSheet
          noteId={noteId}
          initialLabel={label}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center', maxWidth: '100%' },
})
