import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Skeleton } from '@/components/Skeleton'
import { spacing } from '@/theme/metrics'

export function NoteRowsSkeleton({
  rowCount,
}: {
  rowCount: number
}): ReactElement {
  const { t } = useTranslation()
  return (
    <Card
      hasDividers
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="70%" height={14} />
          <Skeleton width="40%" />
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
})
