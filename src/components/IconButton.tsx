import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { ColorName } from '@/theme/colors'
import { opacity, radius, sizes } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface IconButtonProps {
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  onPress(): void
  /** `header` is large and dark, `inline` small and muted, `filled` a round button. */
  variant?: 'header' | 'inline' | 'filled'
  color?: ColorName
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'header',
  color = variant === 'inline' ? 'textMuted' : 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        variant === 'filled' && styles.filled,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={variant === 'inline' ? 18 : 22} color={color} />
    </Touchable>
  )
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  filled: { width: 56, height: 56, backgroundColor: colors.fill },
  disabled: { opacity: opacity.disabled },
}))
