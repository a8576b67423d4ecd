import type { ReactElement } from 'react'
import { ThemedText, type ThemedTextProps } from './ThemedText'

/** A full stop that is followed by text other than a closing bracket: `です。次に` but not `です。」`. */
const INNER_JAPANESE_FULL_STOP = /。(?=[^」）])/g

/** Starts each Japanese sentence on a new line, because Japanese wraps in the middle of words. */
export function CenteredMessage({
  children,
  variant = 'secondary',
}: Pick<ThemedTextProps, 'variant'> & { children: string }): ReactElement {
  return (
    <ThemedText variant={variant} color="textMuted" align="center">
      {children.replace(INNER_JAPANESE_FULL_STOP, '。\n')}
    </ThemedText>
  )
}
