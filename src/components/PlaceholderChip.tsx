import type { ReactElement } from 'react'
import { createStylesHook } from '@/theme/useTheme'
import { ThemedText } from './ThemedText'

/** Marks a placeholder such as `[NAME1]` inside an `ThemedText`. */
export function PlaceholderChip({ text }: { text: string }): ReactElement {
  return (
    <ThemedText weight="semibold" color="textMuted" style={useStyles().chip}>
      {text}
    </ThemedText>
  )
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    paddingHorizontal: 3,
    borderRadius: 6,
    fontSize: 13,
    backgroundColor: colors.fill,
  },
}))
