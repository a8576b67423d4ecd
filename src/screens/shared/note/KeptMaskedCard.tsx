import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { PlaceholderChip } from '@/components/PlaceholderChip'
import { ThemedText } from '@/components/ThemedText'
import { spacing } from '@/theme/metrics'
import type { MaskSpan } from '@/types/maskSpan'

interface KeptMaskedCardProps {
  message: string
  spans: MaskSpan[]
}

/** Lists unmasked spans that a destination keeps masked, for typing into the chart. */
export function KeptMaskedCard({
  message,
  spans,
}: KeptMaskedCardProps): ReactElement | null {
  if (spans.length === 0) return null
  return (
    <Card isPadded style={styles.card}>
      <ThemedText variant="secondary" color="textMuted">
        {message}
      </ThemedText>
      {spans.map(({ placeholder, original }) => (
        <View key={placeholder} accessible style={styles.row}>
          <ThemedText variant="note">
            <PlaceholderChip text={placeholder} />
          </ThemedText>
          <ThemedText variant="note" weight="medium" style={styles.original}>
            {original}
          </ThemedText>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  original: { flex: 1 },
})
