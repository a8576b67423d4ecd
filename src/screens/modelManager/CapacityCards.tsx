import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Skeleton } from '@/components/Skeleton'
import { ThemedText } from '@/components/ThemedText'
import type { DeviceCapacity } from '@/features/models/modelRequirements'
import { useFormatters } from '@/i18n/useFormatters'
import { spacing } from '@/theme/metrics'
import { TEXT_VARIANTS } from '@/theme/typography'

export function CapacityCards({
  capacity,
}: {
  capacity: DeviceCapacity | null
}): ReactElement {
  const { t } = useTranslation()
  const { formatBytes } = useFormatters()
  return (
    <View style={styles.row}>
      {(['freeMemory', 'freeStorage'] as const).map((measure) => (
        <Card key={measure} accessible style={styles.card}>
          <ThemedText variant="caption" color="textMuted">
            {t(`models.${measure}`)}
          </ThemedText>
          {capacity ? (
            <ThemedText variant="heading">
              {formatBytes(capacity[`${measure}Bytes`])}
            </ThemedText>
          ) : (
            <Skeleton width="50%" height={TEXT_VARIANTS.heading.lineHeight} />
          )}
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
})
