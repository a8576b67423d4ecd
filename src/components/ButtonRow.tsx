import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'

/** Sets two buttons side by side, and stacks them when a label does not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.md / 2,
  },
  cell: {
    flexGrow: 1,
    minWidth: '49.5%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md / 2,
  },
})
