import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { SectionLabel } from '@/components/SectionLabel'
import { ThemedText } from '@/components/ThemedText'
import { useToast } from '@/components/Toast'
import { useAsyncAction } from '@/components/useAsyncAction'
import type { LineEvidence } from '@/features/evidence/evidenceTypes'
import { useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'
import type { SoapKey } from '@/types/soap'
import type { ShowSheet } from '../activeSheet'
import { NoteLine } from './NoteLine'

interface SoapSectionProps {
  note: Note
  soapKey: SoapKey
  lines: LineEvidence[]
  showSheet: ShowSheet
}

export function SoapSection({
  note,
  soapKey,
  lines,
  showSheet,
}: SoapSectionProps): ReactElement {
  const { t } = useTranslation()
  const showToast = useToast()
  const { noteActions } = useAppStores()
  const section = t(`common.sections.${soapKey}`)
  const copySection = useAsyncAction(async () => {
    await noteActions.copyNote(note.id, soapKey)
    showToast({ message: t('note.section.copied', { section }) })
  })

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.label}>
          <SectionLabel soapKey={soapKey} />
        </View>
        <IconButton
          variant="inline"
          icon={Pencil}
          label={t('note.section.edit', { section })}
          onPress={() => showSheet({ kind: 'editSection', soapKey })}
        />
        <IconButton
          variant="inline"
          icon={Copy}
          label={t('note.section.copy', { section })}
          onPress={copySection.run}
        />
      </View>
      <View style={styles.lines}>
        {lines.map((line, lineIndex) => (
          <NoteLine
            key={lineIndex}
            line={line}
            maskMap={note.maskMap}
            onPress={() =>
              showSheet({ kind: 'evidence', position: { soapKey, lineIndex } })
            }
          />
        ))}
        {lines.length === 0 && (
          <ThemedText variant="note" color="textMuted" style={styles.empty}>
            {t('common.notDiscussed')}
          </ThemedText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { paddingTop: 2, paddingBottom: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: 2,
  },
  label: { flex: 1 },
  lines: { paddingHorizontal: spacing.sm },
  empty: { paddingHorizontal: spacing.sm, paddingBottom: 3 },
})
