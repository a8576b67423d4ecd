import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { spacing } from '@/theme/metrics'
import { ThemedText } from './ThemedText'

interface SectionHeaderProps {
  title: string
  /** Shown at the end of the line, such as a count. */
  detail?: string
  style?: StyleProp<ViewStyle>
}

/** Relies on the gap of `Screen`; in a virtualised list, add vertical padding with `style`. */
export function SectionHeader({
  title,
  detail,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <ThemedText
        role="heading"
        variant="caption"
        weight="semibold"
        color="textMuted"
      >
        {title}
      </ThemedText>
      {detail ? (
        <ThemedText variant="caption" weight="medium" color="textMuted">
          {detail}
        </ThemedText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
})
