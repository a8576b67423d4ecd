import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Sheet } from '@/components/Sheet'
import { ThemedText } from '@/components/ThemedText'
import { TranscriptTurn } from '@/components/TranscriptTurn'
import type { LineEvidence } from '@/features/evidence/evidenceTypes'
import { toDisplayText } from '@/features/masking/displayText'
import { keepLine, type LinePosition } from '@/features/noteEditing/editSection'
import { DisplayText } from '@/screens/shared/note/DisplayText'
import { useNoteUpdate } from '@/screens/shared/note/useNoteUpdate'
import { spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import type { Note } from '@/types/note'
import type { ShowSheet } from '../activeSheet'
import { describeFlag } from './describeFlag'

interface EvidenceSheetProps {
  note: Note
  position: LinePosition
  line: LineEvidence
  showSheet: ShowSheet
}

export function EvidenceSheet({
  note,
  position,
  line,
  showSheet,
}: EvidenceSheetProps): ReactElement {
  const { t } = useTranslation()
  const { updateNote, isSaving } = useNoteUpdate(note.id)
  const reasons = new Set(line.flags.map((flag) => describeFlag(flag, t)))

  async function acceptLine(): Promise<void> {
    if (await updateNote((current) => keepLine(current, position))) {
      showSheet(null)
    }
  }

  return (
    <Sheet
      title={toDisplayText(line.text, note.maskMap)}
      onClose={() => showSheet(null)}
      footer={
        <ButtonRow>
          {reasons.size > 0 && (
            <Button
              label={t('note.evidence.keep')}
              variant="neutral"
              isLoading={isSaving}
              onPress={acceptLine}
            />
          )}
          <Button
            label={t('note.evidence.editLine')}
            icon={Pencil}
            onPress={() => showSheet({ kind: 'editLine', position })}
          />
        </ButtonRow>
      }
    >
      {[...reasons].map((reason) => (
        <Banner key={reason} tone="caution" message={reason} />
      ))}
      {note.acceptedLines.includes(line.text) && (
        <Banner
          tone="neutral"
          message={t(
            note.capturedLines.includes(line.text)
              ? 'note.evidence.captured'
              : 'note.evidence.accepted'
          )}
        />
      )}
      {note.transcript.length > 0 && <SourceTurns note={note} line={line} />}
    </Sheet>
  )
}

function SourceTurns({
  note,
  line,
}: Pick<EvidenceSheetProps, 'note' | 'line'>): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const segments = line.segmentIndexes.flatMap(
    (index) => note.transcript[index] ?? []
  )
  return (
    <>
      <ThemedText
        role="heading"
        variant="secondary"
        weight="semibold"
        color="textMuted"
      >
        {t('note.evidence.whatWasSaid')}
      </ThemedText>
      <View style={styles.turns}>
        {segments.map(({ speaker, startMs, text }, index) => (
          <TranscriptTurn key={index} speaker={speaker} startMs={startMs}>
            <DisplayText
              text={text}
              maskMap={note.maskMap}
              highlightTerms={line.highlightTerms}
            />
          </TranscriptTurn>
        ))}
        {segments.length === 0 && (
          <ThemedText variant="note" color="textMuted">
            {t('note.evidence.noTurns')}
          </ThemedText>
        )}
      </View>
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  turns: {
    gap: spacing.md,
    paddingStart: spacing.md,
    borderStartWidth: 3,
    borderColor: colors.accent,
  },
}))
