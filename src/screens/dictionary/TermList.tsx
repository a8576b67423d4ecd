import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { CardSlice } from '@/components/Card'
import { SectionHeader } from '@/components/SectionHeader'
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow'
import { ThemedText } from '@/components/ThemedText'
import { spacing } from '@/theme/metrics'
import type { DictionaryTerm } from '@/types/dictionaryTerm'

interface TermListProps {
  terms: DictionaryTerm[]
  onEdit(term: DictionaryTerm): void
  onDelete(term: DictionaryTerm): void
}

export function TermList({
  terms,
  onEdit,
  onDelete,
}: TermListProps): ReactElement {
  const { t } = useTranslation()
  return (
    <FlatList
      data={terms}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <SectionHeader
          title={t('dictionary.listHeader')}
          detail={t('dictionary.termCount', { count: terms.length })}
          style={styles.header}
        />
      }
      renderItem={({ item: term, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === terms.length - 1}>
          <SwipeToDeleteRow
            title={
              <>
                <ThemedText color="textMuted">{term.heard} → </ThemedText>
                <ThemedText weight="medium">{term.corrected}</ThemedText>
              </>
            }
            aria-label={t('dictionary.termLabel', {
              heard: term.heard,
              corrected: term.corrected,
            })}
            hasChevron
            onPress={() => onEdit(term)}
            onDelete={() => onDelete(term)}
          />
        </CardSlice>
      )}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
})
