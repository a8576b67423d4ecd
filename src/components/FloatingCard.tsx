import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { FLOATING_SHADOW, radius, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'

/** Goes in the `footer` of a `Screen` whose `footerVariant` is `plain`. */
export function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    marginHorizontal: -spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}))
