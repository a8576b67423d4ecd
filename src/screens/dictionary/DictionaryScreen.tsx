import { useNavigation } from '@react-navigation/native'
import BookA from 'lucide-react-native/icons/book-a'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { SearchField } from '@/components/SearchField'
import { useToast } from '@/components/Toast'
import { useAsyncAction } from '@/components/useAsyncAction'
import { createTermSearch } from '@/features/dictionary/termSearch'
import { TermFormSheet } from '@/screens/shared/dictionary/TermFormSheet'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { DictionaryTerm } from '@/types/dictionaryTerm'
import { TermList } from './TermList'

export function DictionaryScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const { addTerm, deleteTerm } = useAppStores().dictionary.getState()
  const terms = useAppState('dictionary', (state) => state.terms)
  const [query, setQuery] = useState('')
  const [isAdding, setIsAdding] = useState(false)
  const [editedTerm, setEditedTerm] = useState<DictionaryTerm | null>(null)
  const searchTerms = useMemo(() => createTermSearch(terms), [terms])
  const matchingTerms = useMemo(() => searchTerms(query), [searchTerms, query])
  const emptyReason = terms.length === 0 ? 'empty' : 'noResults'

  const restoration = useAsyncAction(addTerm)
  const deletion = useAsyncAction(async (term: DictionaryTerm) => {
    await deleteTerm(term.id)
    setEditedTerm(null)
    showToast({
      tone: 'neutral',
      message: t('dictionary.deleted', { heard: term.heard }),
      action: { label: t('common.undo'), onPress: () => restoration.run(term) },
    })
  })

  return (
    <Screen
      title={t('dictionary.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <Button
          label={t('dictionary.add')}
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {terms.length > 0 && (
        <SearchField
          label={t('dictionary.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matchingTerms.length > 0 ? (
        <TermList
          terms={matchingTerms}
          onEdit={setEditedTerm}
          onDelete={deletion.run}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon={emptyReason === 'empty' ? BookA : SearchX}
            title={t(`dictionary.${emptyReason}.title`)}
            message={t(`dictionary.${emptyReason}.message`)}
          />
        </ScrollView>
      )}
      {isAdding && (
        <TermFormSheet
          initialHeard={
            terms.length > 0 && matchingTerms.length === 0 ? query : ''
          }
          onSaved={() => setQuery('')}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedTerm && (
        <TermFormSheet
          term={editedTerm}
          onDelete={() => deletion.run(editedTerm)}
          onClose={() => setEditedTerm(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } })
