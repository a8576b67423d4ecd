import type { ReactElement } from 'react'
import { View } from 'react-native'
import { CircularProgress } from 'react-native-circular-progress'
import { ThemedText } from '@/components/ThemedText'
import { sizes } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'

interface DownloadProgressProps {
  /** From 0 to 1. */
  progress: number
  /** Read by screen readers. */
  label: string
}

export function DownloadProgress({
  progress,
  label,
}: DownloadProgressProps): ReactElement {
  const colors = useColors()
  const percent = Math.floor(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <CircularProgress
        size={sizes.touchTarget}
        width={3.5}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={colors.accent}
        backgroundColor={colors.fill}
      >
        {() => (
          <ThemedText variant="tag" allowFontScaling={false}>
            {percent}%
          </ThemedText>
        )}
      </CircularProgress>
    </View>
  )
}
