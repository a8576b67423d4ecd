import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { spacing } from '@/theme/metrics'

interface TransferCardProps {
  icon: LucideIcon
  title: string
  subtitle: string
  children: ReactNode
}

export function TransferCard({
  children,
  ...rowProps
}: TransferCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow hasIconTile titleWeight="semibold" {...rowProps} />
      <View style={styles.body}>{children}</View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
})
