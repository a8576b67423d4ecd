import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/Toast'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { Note } from '@/types/note'

/** Returns the note that the clinician is waiting for, and opens it when its run ends. */
export function useAwaitedNote(): Note | undefined {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const isFocused = useIsFocused()
  const { pipeline } = useAppStores()
  const noteId = useAppState('pipeline', (state) => state.awaitedNoteId)
  const isRunning = useAppState(
    'pipeline',
    (state) => noteId !== null && noteId in state.progressByNoteId
  )
  const note = useAppState('notes', ({ notesById }) =>
    noteId === null ? undefined : notesById[noteId]
  )
  const hasNote = note !== undefined

  useEffect(() => {
    if (noteId === null || (isFocused && isRunning)) return
    const { deliveryIssue, stopAwaitingNote } = pipeline.getState()
    stopAwaitingNote()
    if (!isFocused || !hasNote) return

    navigation.navigate('NoteResult', { noteId })
    if (deliveryIssue === 'clipboardFailed') {
      showToast({
        tone: 'danger',
        title: t('errors.clipboardFailed.title'),
        message: t('errors.clipboardFailed.message'),
      })
    } else if (deliveryIssue === 'qrUnsupported') {
      showToast({ tone: 'caution', message: t('record.notice.qrUnsupported') })
    }
  }, [
    noteId,
    isFocused,
    isRunning,
    hasNote,
    navigation,
    pipeline,
    showToast,
    t,
  ])

  return note
}
