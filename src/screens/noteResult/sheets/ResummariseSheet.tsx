import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { PresetPickerSheet } from '@/screens/shared/presets/PresetPickerSheet'
import type { Note } from '@/types/note'
import type { Preset } from '@/types/preset'
import type { ShowSheet } from '../activeSheet'

interface ResummariseSheetProps {
  note: Note
  /** Set once a preset is picked for a note with edits, which needs a confirmation. */
  pickedPreset?: Preset
  showSheet: ShowSheet
  onStart(preset: Preset): void
}

export function ResummariseSheet({
  note,
  pickedPreset,
  showSheet,
  onStart,
}: ResummariseSheetProps): ReactElement {
  const { t } = useTranslation()
  if (pickedPreset) {
    return (
      <ConfirmDialog
        icon={RefreshCw}
        title={t('note.resummarise.warningTitle')}
        message={t('note.resummarise.warningMessage')}
        confirmLabel={t('note.resummarise.action')}
        onConfirm={() => {
          showSheet(null)
          onStart(pickedPreset)
        }}
        onCancel={() => showSheet(null)}
      />
    )
  }
  return (
    <PresetPickerSheet
      title={t('note.resummarise.pickerTitle')}
      selectedPresetId={note.preset.id}
      onClose={() => showSheet(null)}
      onSelect={(preset) =>
        note.hasEdits
          ? showSheet({ kind: 'resummarise', pickedPreset: preset })
          : onStart(preset)
      }
    />
  )
}
