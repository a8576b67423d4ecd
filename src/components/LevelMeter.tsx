import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { radius } from '@/theme/metrics'
import { useColors } from '@/theme/useTheme'

const LEVEL_METER_BAR_COUNT = 48

interface LevelMeterProps {
  /** Recent levels from 0 to 1, newest last. Missing bars are drawn at 0. */
  levels: readonly number[]
  color?: ColorName
}

const METER_HEIGHT = 44
const BAR_WIDTH = 3
const OLDEST_BAR_OPACITY = 0.25

export function LevelMeter({
  levels,
  color = 'danger',
}: LevelMeterProps): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  const firstLevelIndex = levels.length - LEVEL_METER_BAR_COUNT
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.inputLevel')}
      style={styles.meter}
    >
      {Array.from({ length: LEVEL_METER_BAR_COUNT }, (_, barIndex) => {
        const level = levels[firstLevelIndex + barIndex] ?? 0
        const recency = barIndex / (LEVEL_METER_BAR_COUNT - 1)
        return (
          <View
            key={barIndex}
            style={{
              width: BAR_WIDTH,
              height: BAR_WIDTH + level * (METER_HEIGHT - BAR_WIDTH),
              borderRadius: radius.full,
              backgroundColor: colors[color],
              opacity: OLDEST_BAR_OPACITY + recency * (1 - OLDEST_BAR_OPACITY),
            }}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 330,
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})
