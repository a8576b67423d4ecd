import { useNavigation } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { ProgressSegments } from '@/components/ProgressSegments'
import { Screen } from '@/components/Screen'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Tag } from '@/components/Tag'
import { ThemedText } from '@/components/ThemedText'
import {
  findKeptMaskedSpans,
  formatMaskedNote,
} from '@/features/noteOutput/formatNote'
import { getSectionKeys } from '@/features/noteOutput/noteSections'
import { buildQrParts } from '@/features/noteOutput/qrParts'
import type { RootStackParamList } from '@/navigation/routes'
import { KeptMaskedCard } from '@/screens/shared/note/KeptMaskedCard'
import { NoteGate } from '@/screens/shared/note/NoteGate'
import { useNoteHeading } from '@/screens/shared/note/useNoteHeading'
import { QrCodeCard } from '@/screens/shared/qr/QrCodeCard'
import { useScanDisplay } from '@/screens/shared/qr/useScanDisplay'
import { useAppState } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'
import type { ScannerProfile } from '@/types/scannerProfile'
import type { SoapKey } from '@/types/soap'
import { QrPager } from './QrPager'
import { ScannerRow } from './ScannerRow'
import { UnsupportedCharactersCard } from './UnsupportedCharactersCard'

export function QrScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Qr'>): ReactElement {
  const profile = useAppState(
    'settings',
    ({ settings }) => settings.scannerProfile
  )
  return (
    <NoteGate noteId={route.params.noteId}>
      {(note) => <NoteQrCodes note={note} profile={profile} />}
    </NoteGate>
  )
}

interface NoteQrCodesProps {
  note: Note
  profile: ScannerProfile
}

function NoteQrCodes({ note, profile }: NoteQrCodesProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const heading = useNoteHeading(note)
  useScanDisplay()

  const [soapKey, setSoapKey] = useState<SoapKey>()
  const maskedText = formatMaskedNote(note, soapKey)
  const { parts, unsupportedCharacters } = useMemo(
    () => buildQrParts(maskedText, profile, note.maskMap),
    [maskedText, profile, note.maskMap]
  )
  // Other text or another profile moves the part boundaries, so scanning restarts.
  const [selection, setSelection] = useState({ parts, partIndex: 0 })
  const partIndex = selection.parts === parts ? selection.partIndex : 0
  const part = parts[partIndex]
  const partLabel = t('qr.part', { number: partIndex + 1, total: parts.length })

  return (
    <Screen
      {...heading}
      onBack={navigation.goBack}
      footer={
        <QrPager
          partIndex={partIndex}
          partCount={parts.length}
          onChange={(index) => setSelection({ parts, partIndex: index })}
        />
      }
    >
      <SegmentedControl
        label={t('qr.sectionPicker')}
        value={soapKey}
        onChange={setSoapKey}
        options={[
          { value: undefined, label: t('qr.all') },
          ...getSectionKeys(note).map((key) => ({
            value: key,
            label: key.toUpperCase(),
            accessibilityLabel: t(`common.sections.${key}`),
          })),
        ]}
      />
      {part ? (
        <>
          <QrCodeCard
            label={t('qr.codeLabel', { part: partLabel })}
            bytes={part.bytes}
          />
          <View style={styles.position}>
            <View style={styles.caption}>
              <ThemedText variant="heading" aria-live="polite">
                {partLabel}
              </ThemedText>
              {note.flagCount > 0 && (
                <Tag
                  tone="caution"
                  icon={TriangleAlert}
                  label={t('note.flagCount', { count: note.flagCount })}
                />
              )}
            </View>
            {parts.length > 1 && (
              <ProgressSegments
                label={partLabel}
                segmentCount={parts.length}
                filledCount={partIndex + 1}
                segmentWidth={28}
              />
            )}
          </View>
        </>
      ) : (
        <UnsupportedCharactersCard
          characters={unsupportedCharacters}
          encoding={profile.encoding}
        />
      )}
      <KeptMaskedCard
        message={t('qr.keptMasked')}
        spans={findKeptMaskedSpans(note, soapKey)}
      />
      <Card>
        <ScannerRow profile={profile} />
      </Card>
      <ThemedText variant="caption" color="textMuted" align="center">
        {t('qr.maskingNotice')}
      </ThemedText>
    </Screen>
  )
}

const styles = StyleSheet.create({
  position: { alignItems: 'center', gap: spacing.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
})
