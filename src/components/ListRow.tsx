import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type AccessibilityProps } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { sizes, spacing } from '@/theme/metrics'
import type { FontWeight } from '@/theme/typography'
import { useWindowClass } from '@/theme/useWindowClass'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

export interface ListRowProps extends AccessibilityProps {
  title: string | ReactElement
  /** Also colours a bare icon: `accentText` for an action, `danger` for a deletion. */
  titleColor?: ColorName
  titleWeight?: FontWeight
  titleLineLimit?: number
  subtitle?: string
  icon?: LucideIcon
  hasIconTile?: boolean
  /** Takes the position of the icon. */
  leading?: ReactNode
  value?: string
  /** Put a button here only when the row has no `onPress`. */
  trailing?: ReactNode
  /** A tag or a button. It is trailing, but moves below the subtitle in a narrow window. */
  accessory?: ReactNode
  hasChevron?: boolean
  /** Shown below the subtitle. */
  children?: ReactNode
  onPress?(): void
  isDisabled?: boolean
}

export function ListRow({
  title,
  titleColor,
  titleWeight,
  titleLineLimit,
  subtitle,
  icon,
  hasIconTile = false,
  leading,
  value,
  trailing,
  accessory,
  hasChevron = false,
  children,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isNarrow } = useWindowClass()
  const content = (
    <>
      {leading}
      {icon && hasIconTile && <IconTile icon={icon} />}
      {icon && !hasIconTile && <Icon icon={icon} color={titleColor} />}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <ThemedText
            color={isDisabled ? 'textMuted' : titleColor}
            weight={titleWeight}
            numberOfLines={titleLineLimit}
            style={styles.text}
          >
            {title}
          </ThemedText>
          {value ? (
            <ThemedText variant="note" color="textMuted" style={styles.text}>
              {value}
            </ThemedText>
          ) : null}
        </View>
        {subtitle ? (
          <ThemedText variant="caption" color="textMuted">
            {subtitle}
          </ThemedText>
        ) : null}
        {children}
        {isNarrow && accessory ? (
          <View style={styles.stackedAccessory}>{accessory}</View>
        ) : null}
      </View>
      {!isNarrow && accessory}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  )
  return onPress ? (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 2 },
  // The value moves below the title when the two do not fit on one line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
  stackedAccessory: { alignItems: 'flex-start', paddingTop: spacing.xs },
})
