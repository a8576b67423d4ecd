import MicOff from 'lucide-react-native/icons/mic-off'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Tag } from '@/components/Tag'
import { Touchable } from '@/components/Touchable'
import { TranscriptTurn } from '@/components/TranscriptTurn'
import type { TranscriptRow } from '@/features/noteOutput/transcriptRows'
import { joinDetails } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/useFormatters'
import { DisplayText } from '@/screens/shared/note/DisplayText'
import { spacing } from '@/theme/metrics'
import type { MaskSpan } from '@/types/maskSpan'
import type { ShowSheet } from '../activeSheet'

interface TranscriptRowViewProps {
  row: TranscriptRow
  maskMap: MaskSpan[]
  isCorrectable: boolean
  showSheet: ShowSheet
}

export const TranscriptRowView = memo(function TranscriptRowView({
  row,
  maskMap,
  isCorrectable,
  showSheet,
}: TranscriptRowViewProps): ReactElement {
  const { t } = useTranslation()
  const { formatExactDuration } = useFormatters()
  if (row.kind === 'gap') {
    const label = joinDetails([
      t(`note.gaps.reasons.${row.gap.reason}`),
      formatExactDuration(row.gap.durationSec),
    ])
    return (
      <View style={styles.row}>
        <Tag icon={MicOff} label={label} />
      </View>
    )
  }

  const { segment, segmentIndex } = row
  return (
    <Touchable
      accessibilityHint={t('note.turn.hint')}
      disabled={!isCorrectable}
      onPress={() => showSheet({ kind: 'turn', segmentIndex })}
      style={styles.row}
    >
      <TranscriptTurn speaker={segment.speaker} startMs={segment.startMs}>
        <DisplayText text={segment.text} maskMap={maskMap} />
      </TranscriptTurn>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
