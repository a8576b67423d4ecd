import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { LevelMeter } from '@/components/LevelMeter'
import { ThemedText } from '@/components/ThemedText'
import { getElapsedSec } from '@/features/recording/recordingMeter'
import { formatElapsedTime } from '@/i18n/formatters'
import { useAppState } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { useWindowClass } from '@/theme/useWindowClass'
import { LiveTranscriptCard } from './LiveTranscriptCard'
import { RecordingBanners } from './RecordingBanners'
import { RecordingStatus } from './RecordingStatus'

/** Each part subscribes by itself, so the meter's ten updates a second render nothing else. */
export function RecordingView(): ReactElement {
  const { isShort } = useWindowClass()
  return (
    <>
      <ScrollView
        style={styles.status}
        contentContainerStyle={styles.statusContent}
      >
        <RecordingStatus />
        <View style={isShort && styles.timeBesideLevel}>
          <ElapsedTime variant={isShort ? 'title' : 'timer'} />
          <View style={isShort && styles.level}>
            <RecordingLevel />
          </View>
        </View>
        <RecordingBanners />
      </ScrollView>
      <LiveTranscriptCard />
    </>
  )
}

function ElapsedTime({
  variant,
}: {
  variant: 'timer' | 'title'
}): ReactElement {
  const { t } = useTranslation()
  const time = formatElapsedTime(
    useAppState('recorder', ({ meter }) => getElapsedSec(meter)) * 1000
  )
  return (
    <ThemedText
      role="timer"
      aria-label={t('record.elapsed', { time })}
      variant={variant}
      isTabular
      align="center"
    >
      {time}
    </ThemedText>
  )
}

function RecordingLevel(): ReactElement {
  const levels = useAppState('recorder', ({ meter }) => meter.levels)
  const isCapturing = useAppState(
    'recorder',
    ({ status }) => status === 'recording'
  )
  return (
    <LevelMeter
      levels={isCapturing ? levels : []}
      color={isCapturing ? 'danger' : 'outline'}
    />
  )
}

const styles = StyleSheet.create({
  status: { flexGrow: 0, flexShrink: 1 },
  statusContent: { gap: spacing.sm },
  timeBesideLevel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  level: { flex: 1 },
})
