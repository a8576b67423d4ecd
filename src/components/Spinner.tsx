import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/useTheme'

interface SpinnerProps {
  size?: 'small' | 'large'
  color?: ColorName
  /** Hides it from screen readers, where the text beside it gives the state. */
  isDecorative?: boolean
}

export function Spinner({
  size = 'small',
  color = 'accent',
  isDecorative = false,
}: SpinnerProps): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <ActivityIndicator
      size={size}
      color={colors[color]}
      aria-label={t('common.loading')}
      aria-hidden={isDecorative}
    />
  )
}
