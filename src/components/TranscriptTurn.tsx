import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatElapsedTime } from '@/i18n/formatters'
import { spacing } from '@/theme/metrics'
import type { Speaker } from '@/types/segment'
import { ThemedText } from './ThemedText'

interface TranscriptTurnProps {
  /** `unknown` shows no label. */
  speaker: Speaker
  startMs: number
  /** Mutes text that the engine may still change. */
  isPartial?: boolean
  /** Strings and inline text, such as `PlaceholderChip`. */
  children: ReactNode
}

export function TranscriptTurn({
  speaker,
  startMs,
  isPartial = false,
  children,
}: TranscriptTurnProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.turn}>
      <View style={styles.header}>
        {speaker !== 'unknown' && (
          <ThemedText
            variant="caption"
            weight="semibold"
            color={speaker === 'clinician' ? 'accentText' : 'success'}
          >
            {t(`common.speakers.${speaker}`)}
          </ThemedText>
        )}
        <ThemedText variant="caption" color="textMuted" isTabular>
          {formatElapsedTime(startMs)}
        </ThemedText>
      </View>
      <ThemedText variant="note" color={isPartial ? 'textMuted' : 'text'}>
        {children}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  turn: { gap: 2 },
  header: { flexDirection: 'row', gap: spacing.sm },
})
