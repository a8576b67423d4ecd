import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { CenteredMessage } from '@/components/CenteredMessage'
import { IconButton } from '@/components/IconButton'
import { ThemedText } from '@/components/ThemedText'
import type { LiveTranscript } from '@/features/pipeline/progressState'
import { useSettings } from '@/screens/shared/useSettings'
import { useAppState } from '@/stores/useAppStores'
import { sizes, spacing } from '@/theme/metrics'
import { LIMITED_FONT_SCALE } from '@/theme/typography'
import { LiveTurnList } from './LiveTurnList'

/** Returns why no text is shown, or null when the text is shown. */
function findEmptyReason(
  transcript: LiveTranscript | null,
  isWaiting: boolean,
  isHidden: boolean
): 'off' | 'waiting' | 'failed' | 'hidden' | 'listening' | null {
  if (isWaiting) return 'waiting'
  if (transcript === null) return 'off'
  if (transcript.hasFailed) return 'failed'
  if (isHidden) return 'hidden'
  return transcript.segments.length === 0 && transcript.partialText === ''
    ? 'listening'
    : null
}

export function LiveTranscriptCard(): ReactElement {
  const { t } = useTranslation()
  const { settings, saveSettings } = useSettings()
  const isHidden = settings.isLiveTranscriptHidden
  const transcript = useAppState('pipeline', (state) => state.liveTranscript)
  const isWaiting = useAppState(
    'pipeline',
    ({ progressByNoteId }) =>
      progressByNoteId[transcript?.noteId ?? '']?.isWaiting ?? false
  )
  const emptyReason = findEmptyReason(transcript, isWaiting, isHidden)

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ThemedText
          role="heading"
          variant="secondary"
          weight="semibold"
          color="textMuted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.title}
        >
          {t('record.live.title')}
        </ThemedText>
        {transcript !== null && (
          <IconButton
            variant="inline"
            icon={isHidden ? Eye : EyeOff}
            label={t(isHidden ? 'record.live.show' : 'record.live.hide')}
            onPress={() => saveSettings({ isLiveTranscriptHidden: !isHidden })}
          />
        )}
      </View>
      {emptyReason === null && transcript !== null ? (
        <LiveTurnList transcript={transcript} />
      ) : (
        <EmptyMessage text={t(`record.live.${emptyReason ?? 'off'}`)} />
      )}
    </Card>
  )
}

/** Banners can leave too little height for the text, which is then left out instead of cut. */
function EmptyMessage({ text }: { text: string }): ReactElement {
  const [isVisible, setIsVisible] = useState(true)
  return (
    <ScrollView
      role="status"
      tabIndex={0}
      style={styles.messageArea}
      contentContainerStyle={styles.message}
      onLayout={({ nativeEvent }) =>
        setIsVisible(nativeEvent.layout.height >= sizes.control)
      }
    >
      {isVisible && <CenteredMessage>{text}</CenteredMessage>}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: sizes.control },
  header: {
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
  messageArea: { flex: 1 },
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
})
