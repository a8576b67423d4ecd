import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { TONES, type Tone } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'
import { Icon } from './Icon'
import { ThemedText } from './ThemedText'

interface TagProps {
  label: string
  tone?: Tone
  icon?: LucideIcon
  style?: StyleProp<ViewStyle>
}

/** A status that cannot be pressed. It is as wide as its label in a row or a column. */
export function Tag({
  label,
  tone = 'neutral',
  icon,
  style,
}: TagProps): ReactElement {
  const colors = useColors()
  const { foreground, background } = TONES[tone]
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={13} color={foreground} />}
        <ThemedText variant="tag" color={foreground} style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
})
