import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { ThemedText } from '@/components/ThemedText'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'

interface TranscriptHeaderProps {
  note: Note
  isExpanded: boolean
  isCorrectable: boolean
  onToggle(): void
}

export function TranscriptHeader({
  note,
  isExpanded,
  isCorrectable,
  onToggle,
}: TranscriptHeaderProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <ListRow
        icon={MessagesSquare}
        title={t('note.transcript.title')}
        titleWeight="medium"
        value={t('note.transcript.turnCount', {
          count: note.transcript.length,
        })}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
        }
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.notes}>
          {note.labelIssue && (
            <Banner
              tone="neutral"
              message={t(`note.transcript.labelIssues.${note.labelIssue}`)}
            />
          )}
          {isCorrectable && (
            <ThemedText variant="caption" color="textMuted">
              {t('note.transcript.hint')}
            </ThemedText>
          )}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notes: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
})
