import { memo, useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { TranscriptTurn } from '@/components/TranscriptTurn'
import type { LiveTranscript } from '@/features/pipeline/progressState'
import { DisplayText } from '@/screens/shared/note/DisplayText'
import { spacing } from '@/theme/metrics'
import type { MaskSpan } from '@/types/maskSpan'
import type { Segment } from '@/types/segment'

/** The list is inverted, which keeps the newest turn in view with no scrolling code. */
export function LiveTurnList({
  transcript,
}: {
  transcript: LiveTranscript
}): ReactElement {
  const { t } = useTranslation()
  const { segments, partialText, maskMap } = transcript
  const newestFirst = useMemo(() => [...segments].reverse(), [segments])

  return (
    <FlatList
      inverted
      tabIndex={0}
      role="log"
      aria-label={t('record.live.title')}
      data={newestFirst}
      keyExtractor={(_, index) => String(segments.length - index)}
      renderItem={({ item }) => <LiveTurn segment={item} maskMap={maskMap} />}
      ListHeaderComponent={
        partialText === '' ? null : (
          <TranscriptTurn
            isPartial
            speaker="unknown"
            startMs={segments.at(-1)?.endMs ?? 0}
          >
            <DisplayText text={partialText} maskMap={maskMap} />
          </TranscriptTurn>
        )
      }
      contentContainerStyle={styles.content}
    />
  )
}

const LiveTurn = memo(function LiveTurn({
  segment,
  maskMap,
}: {
  segment: Segment
  maskMap: MaskSpan[]
}) {
  return (
    <TranscriptTurn speaker={segment.speaker} startMs={segment.startMs}>
      <DisplayText text={segment.text} maskMap={maskMap} />
    </TranscriptTurn>
  )
})

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
})
