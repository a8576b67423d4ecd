import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import SearchX from 'lucide-react-native/icons/search-x'
import Trash from 'lucide-react-native/icons/trash'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { SearchField } from '@/components/SearchField'
import { listHistoryNotes, searchNotes } from '@/features/notes/noteLists'
import { NoteRowsSkeleton } from '@/screens/shared/note/NoteRowsSkeleton'
import { UnreadableNotesBanner } from '@/screens/shared/note/UnreadableNotesBanner'
import { useAppState } from '@/stores/useAppStores'
import { DeleteNotesDialog, type DeletionTarget } from './DeleteNotesDialog'
import { HistoryList } from './HistoryList'

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const notesById = useAppState('notes', (state) => state.notesById)
  const isLoaded = useAppState('notes', (state) => state.isLoaded)
  const [query, setQuery] = useState('')
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(
    null
  )

  const notes = useMemo(() => listHistoryNotes(notesById), [notesById])
  const deferredQuery = useDeferredValue(query)
  const matchingNotes = useMemo(
    () => searchNotes(notes, deferredQuery),
    [notes, deferredQuery]
  )

  function renderContent(): ReactElement {
    if (matchingNotes.length > 0) {
      return <HistoryList notes={matchingNotes} onDelete={setDeletionTarget} />
    }
    if (!isLoaded) return <NoteRowsSkeleton rowCount={5} />
    return notes.length > 0 ? (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('history.noResults')}
        message={t('history.noResultsHint')}
      />
    ) : (
      <EmptyState
        icon={FileText}
        title={t('history.empty')}
        message={t('history.emptyHint')}
      />
    )
  }

  return (
    <Screen
      title={t('history.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      headerRight={
        notes.length > 0 && (
          <IconButton
            icon={Trash}
            label={t('history.deleteAll')}
            onPress={() => setDeletionTarget('all')}
          />
        )
      }
    >
      {notes.length > 0 && (
        <SearchField
          label={t('history.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <UnreadableNotesBanner />
      {renderContent()}
      {deletionTarget !== null && (
        <DeleteNotesDialog
          target={deletionTarget}
          onClose={() => setDeletionTarget(null)}
        />
      )}
    </Screen>
  )
}
