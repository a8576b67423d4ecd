import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { SectionLabel } from '@/components/SectionLabel'
import { Skeleton } from '@/components/Skeleton'
import { ThemedText } from '@/components/ThemedText'
import { DisplayText } from '@/screens/shared/note/DisplayText'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'
import { EMPTY_SOAP, getSoapKey, splitLines, type Soap } from '@/types/soap'

const VISIBLE_LINE_COUNT = 2

interface StreamingSectionProps {
  note: Note
  partialSoap: Soap | null
  onCancel(): void
}

/** The last lines of the section that is being written. */
export function StreamingSection({
  note,
  partialSoap,
  onCancel,
}: StreamingSectionProps): ReactElement {
  const { t } = useTranslation()
  const soap = partialSoap ?? EMPTY_SOAP
  const soapKeys = note.preset.sections.map(getSoapKey)
  const soapKey =
    soapKeys.filter((key) => soap[key] !== '').at(-1) ?? soapKeys[0] ?? 's'
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.header}>
        <SectionLabel soapKey={soapKey} />
        <Button
          isCompact
          variant="neutral"
          label={t('common.cancel')}
          accessibilityLabel={t('record.processing.cancel')}
          onPress={onCancel}
        />
      </View>
      {splitLines(soap[soapKey])
        .slice(-VISIBLE_LINE_COUNT)
        .map((line, index) => (
          <ThemedText key={index} variant="note" color="textMuted">
            <DisplayText text={line} maskMap={note.maskMap} />
          </ThemedText>
        ))}
      <Skeleton width="60%" />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})
