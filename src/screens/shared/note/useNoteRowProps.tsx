import { useNavigation } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import type { ListRowProps } from '@/components/ListRow'
import { Spinner } from '@/components/Spinner'
import { ThemedText } from '@/components/ThemedText'
import { isWaitingForSpeechModel } from '@/features/pipeline/restoreNote'
import { joinDetails } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/useFormatters'
import { LIMITED_FONT_SCALE } from '@/theme/typography'
import { useWindowClass } from '@/theme/useWindowClass'
import type { Note } from '@/types/note'
import { getNoteTitle } from './getNoteTitle'
import { NoteStatusTag } from './NoteStatusTag'

/** Returns null for a ready note, whose row gives its preset and length. */
function describeStatus(note: Note, t: TFunction): string | null {
  if (note.status === 'ready') return null
  if (isWaitingForSpeechModel(note)) return t('history.status.waiting')
  if (note.status !== 'failed') return t(`history.status.${note.status}`)
  return t(
    note.transcript.length > 0
      ? 'history.status.transcriptKept'
      : 'history.status.audioKept'
  )
}

/** The row of a note on Record and in History; `expiry` ends its second line. */
export function useNoteRowProps(
  note: Note,
  expiry?: string
): ListRowProps & { onPress(): void } {
  const { t } = useTranslation()
  const { formatDuration, formatTime } = useFormatters()
  const navigation = useNavigation()
  const { isNarrow } = useWindowClass()
  const isFinished = note.status === 'ready' || note.status === 'failed'
  const source =
    note.durationSec > 0
      ? formatDuration(note.durationSec)
      : t('history.document')
  return {
    title: getNoteTitle(note, t),
    titleWeight: 'medium',
    titleLineLimit: isNarrow ? 2 : 1,
    subtitle: joinDetails([
      describeStatus(note, t) ?? joinDetails([note.preset.name, source]),
      expiry,
    ]),
    leading: (
      <ThemedText
        variant="secondary"
        color="textMuted"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        isTabular
      >
        {formatTime(note.createdAt)}
      </ThemedText>
    ),
    accessory: isFinished && <NoteStatusTag note={note} />,
    trailing: !isFinished && <Spinner isDecorative />,
    onPress: () =>
      note.status === 'recording'
        ? navigation.goBack()
        : navigation.navigate('NoteResult', { noteId: note.id }),
  }
}
