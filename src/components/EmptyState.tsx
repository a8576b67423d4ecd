import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { spacing } from '@/theme/metrics'
import { Card } from './Card'
import { CenteredMessage } from './CenteredMessage'
import { IconTile } from './IconTile'
import { ThemedText } from './ThemedText'

interface StatusProps {
  icon: LucideIcon
  title: string
  message?: string
  tone?: Tone
  /** Buttons, stacked at full width. */
  children?: ReactNode
}

/** Fills the free space of a screen or list that has nothing to show. */
export function EmptyState(props: StatusProps): ReactElement {
  return (
    <View style={styles.emptyState}>
      <StatusContent {...props} />
    </View>
  )
}

/** A failure or a refusal with its next steps, among other content. */
export function StatusCard(props: StatusProps): ReactElement {
  return (
    <Card style={styles.card}>
      <StatusContent tone="caution" {...props} />
    </Card>
  )
}

export function StatusContent({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: StatusProps): ReactElement {
  return (
    <View style={styles.content}>
      <IconTile icon={icon} tone={tone} size="large" isRound />
      <View style={styles.texts}>
        <ThemedText role="heading" variant="heading" align="center">
          {title}
        </ThemedText>
        {message ? <CenteredMessage>{message}</CenteredMessage> : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  emptyState: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  card: { padding: 20, paddingTop: spacing.xl },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm, paddingTop: spacing.sm },
})
