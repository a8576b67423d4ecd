import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { SectionLabel } from '@/components/SectionLabel'
import { Skeleton } from '@/components/Skeleton'
import { Spinner } from '@/components/Spinner'
import { ThemedText } from '@/components/ThemedText'
import { isDeletedOnLeave } from '@/features/retention/retentionRules'
import { DisplayText } from '@/screens/shared/note/DisplayText'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'
import { EMPTY_SOAP, SOAP_KEYS } from '@/types/soap'

/** The current step of a note that is being written, with the summary as it streams in. */
export function ProcessingCard({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation()
  const { pipeline } = useAppStores()
  const progress = useAppState(
    'pipeline',
    (state) => state.progressByNoteId[note.id]
  )
  const partialSoap = progress?.partialSoap ?? EMPTY_SOAP
  const step =
    note.status === 'ready' || note.status === 'failed'
      ? 'summarising'
      : note.status

  return (
    <Card hasDividers>
      <ListRow
        leading={<Spinner isDecorative />}
        title={t(`note.processing.${step}`)}
        titleWeight="semibold"
        subtitle={
          isDeletedOnLeave(note) ? undefined : t('note.processing.hint')
        }
        aria-live="polite"
        accessory={
          step === 'summarising' && (
            <Button
              isCompact
              variant="neutral"
              label={t('common.cancel')}
              onPress={() => pipeline.getState().cancelSummary(note.id)}
            />
          )
        }
      />
      <View style={styles.body}>
        {SOAP_KEYS.filter((key) => partialSoap[key] !== '').map((key) => (
          <View key={key} style={styles.section}>
            <SectionLabel soapKey={key} />
            <ThemedText variant="note" color="textMuted">
              <DisplayText text={partialSoap[key]} maskMap={note.maskMap} />
            </ThemedText>
          </View>
        ))}
        <Skeleton width="85%" />
        <Skeleton width="55%" />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  section: { gap: spacing.xs },
})
