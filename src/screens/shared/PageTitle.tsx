import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ThemedText } from '@/components/ThemedText'
import { spacing } from '@/theme/metrics'

interface PageTitleProps {
  title: string
  /** The line below the title. */
  children: ReactNode
}

export function PageTitle({ title, children }: PageTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 6, padding: spacing.xs },
})
