import { useNavigation } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import Plus from 'lucide-react-native/icons/plus'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { CardSlice } from '@/components/Card'
import { StatusCard } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { setSpanUnmasked } from '@/features/noteEditing/editMasking'
import { listSpansWithContext } from '@/features/noteEditing/spanContexts'
import { isTranscriptMasked } from '@/features/noteOutput/isTranscriptMasked'
import { joinDetails } from '@/i18n/formatters'
import type { RootStackParamList } from '@/navigation/routes'
import { NoteGate } from '@/screens/shared/note/NoteGate'
import { useNoteHeading } from '@/screens/shared/note/useNoteHeading'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'
import { spacing } from '@/theme/metrics'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note } from '@/types/note'
import { MissedTextSheet } from './MissedTextSheet'
import { SpanRow } from './SpanRow'

export function MaskReviewScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'MaskReview'>): ReactElement {
  return (
    <NoteGate noteId={route.params.noteId}>
      {(note) => <MaskReview note={note} />}
    </NoteGate>
  )
}

function MaskReview({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const heading = useNoteHeading(note)
  const { updateNote } = useNoteUpdate(note.id)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const items = useMemo(() => listSpansWithContext(note), [note])
  const isMasked = isTranscriptMasked(note)
  const emptyState = isMasked ? 'empty' : 'pending'

  function toggleSpan({ placeholder, userUnmasked }: MaskSpan): void {
    void updateNote((current) =>
      setSpanUnmasked(current, placeholder, !userUnmasked)
    )
  }

  return (
    <Screen
      title={t('maskReview.title')}
      subtitle={joinDetails([note.label, heading.subtitle])}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <Button label={t('common.confirm')} onPress={navigation.goBack} />
      }
    >
      <FlatList
        data={items}
        keyExtractor={({ span }) => span.placeholder}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            <SpanRow {...item} onToggle={() => toggleSpan(item.span)} />
          </CardSlice>
        )}
        ListHeaderComponent={
          items.length > 0 ? (
            <Banner icon={ShieldCheck} message={t('maskReview.introduction')} />
          ) : null
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <StatusCard
            icon={ShieldCheck}
            tone="accent"
            title={t(`maskReview.${emptyState}.title`)}
            message={t(`maskReview.${emptyState}.message`)}
          />
        }
        ListFooterComponent={
          isMasked ? (
            <Button
              label={t('maskReview.missed.title')}
              icon={Plus}
              variant="plain"
              onPress={() => setIsSheetVisible(true)}
            />
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
      />
      {isSheetVisible && (
        <MissedTextSheet note={note} onClose={() => setIsSheetVisible(false)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.lg },
})
