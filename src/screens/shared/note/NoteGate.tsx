import { StackActions, useNavigation } from '@react-navigation/native'
import FileX from 'lucide-react-native/icons/file-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'
import { useAppState } from '@/stores/useAppStores'
import type { Note } from '@/types/note'

interface NoteGateProps {
  noteId: string
  children(note: Note): ReactElement
}

/** Renders a screen of one note, and unmounts it with its sheets when the note is deleted. */
export function NoteGate({ noteId, children }: NoteGateProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const note = useAppState('notes', (state) => state.notesById[noteId])
  const isLoaded = useAppState('notes', (state) => state.isLoaded)
  if (note) return children(note)

  if (!isLoaded) {
    return (
      <Screen title={t('common.loading')} onBack={navigation.goBack}>
        <Card isPadded>
          <Skeleton width="40%" />
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      </Screen>
    )
  }

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('note.missing.action')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      }
    >
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('note.missing.title')}
        message={t('note.missing.message')}
      />
    </Screen>
  )
}
