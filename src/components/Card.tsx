import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react'
import { View, type ViewProps } from 'react-native'
import { radius, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'

interface CardProps extends ViewProps {
  /** Draws a line between the direct children. */
  hasDividers?: boolean
  /** Pads and spaces free content; rows bring their own padding. */
  isPadded?: boolean
  isSelected?: boolean
}

export function Card({
  hasDividers = false,
  isPadded = false,
  isSelected = false,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        isSelected && styles.selected,
        style,
      ]}
      {...viewProps}
    >
      {hasDividers ? insertDividers(children) : children}
    </View>
  )
}

interface CardSliceProps {
  isFirst: boolean
  isLast: boolean
  hasDivider?: boolean
  children: ReactNode
}

/** Wraps one item of a virtualised list, so that consecutive items look like one card. */
export function CardSlice({
  isFirst,
  isLast,
  hasDivider = true,
  children,
}: CardSliceProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      style={[
        styles.card,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      {hasDivider && !isFirst && <Divider />}
      {children}
    </View>
  )
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  selected: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  openTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  divider: { height: 1, backgroundColor: colors.border },
}))
