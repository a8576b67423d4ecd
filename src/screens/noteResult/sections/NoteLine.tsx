import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import type { LineEvidence } from '@/features/evidence/evidenceTypes'
import { toDisplayText } from '@/features/masking/displayText'
import { DisplayText } from '@/screens/shared/note/DisplayText'
import { radius, sizes, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import type { MaskSpan } from '@/types/maskSpan'

interface NoteLineProps {
  line: LineEvidence
  maskMap: MaskSpan[]
  onPress(): void
}

export function NoteLine({
  line,
  maskMap,
  onPress,
}: NoteLineProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const isFlagged = line.flags.length > 0
  const text = toDisplayText(line.text, maskMap)
  return (
    <Touchable
      aria-label={isFlagged ? t('note.evidence.flaggedLine', { text }) : text}
      accessibilityHint={t('note.evidence.lineHint')}
      onPress={onPress}
      style={[styles.line, isFlagged && styles.flagged]}
    >
      <ThemedText variant="note" style={styles.text}>
        <DisplayText text={line.text} maskMap={maskMap} />
      </ThemedText>
      {isFlagged && <Icon icon={TriangleAlert} size={16} color="caution" />}
    </Touchable>
  )
}

const useStyles = createStylesHook((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  flagged: {
    minHeight: sizes.touchTarget,
    marginBottom: 2,
    backgroundColor: colors.cautionTint,
  },
  text: { flex: 1 },
}))
