import FileBraces from 'lucide-react-native/icons/file-braces'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { OptionRow } from '@/components/OptionRow'
import { Sheet } from '@/components/Sheet'
import { ThemedText } from '@/components/ThemedText'
import { hasFullAccess } from '@/features/billing/freeTier'
import type { ImportFile } from '@/features/importExport/importExport'
import type { ImportMode } from '@/features/importExport/importPlan'
import { useAppState } from '@/stores/useAppStores'
import { describeChanges, describeContents } from './describeCounts'
import { describeImportIssue } from './describeImportIssue'

interface ImportSheetProps {
  file: ImportFile
  isPending: boolean
  onImport(mode: ImportMode): void
  onClose(): void
}

export function ImportSheet({
  file,
  isPending,
  onImport,
  onClose,
}: ImportSheetProps): ReactElement {
  const { t } = useTranslation()
  const isSubscribed = useAppState('settings', (state) =>
    hasFullAccess(state.settings)
  )
  const [selectedMode, setSelectedMode] = useState<ImportMode>('merge')
  const { exceedsLimit } = file.previewByMode[selectedMode]

  function renderOption(mode: ImportMode): ReactElement {
    return (
      <OptionRow
        title={t(`importExport.import.modes.${mode}`)}
        subtitle={t(`importExport.import.modeDescriptions.${mode}`)}
        isSelected={mode === selectedMode}
        onPress={() => setSelectedMode(mode)}
      >
        {(['terms', 'presets'] as const).map((list) => {
          const counts = file.previewByMode[mode][list]
          return (
            <ThemedText
              key={list}
              variant="caption"
              weight="medium"
              color={counts.removedCount > 0 ? 'danger' : 'text'}
            >
              {describeChanges(list, counts, t)}
            </ThemedText>
          )
        })}
      </OptionRow>
    )
  }

  return (
    <Sheet
      title={t('importExport.import.sheetTitle')}
      onClose={onClose}
      footer={
        <>
          {exceedsLimit && (
            <Banner
              tone="caution"
              message={describeImportIssue({ kind: 'exceedsLimit' }, t)}
            />
          )}
          <Button
            label={t(`importExport.import.modes.${selectedMode}`)}
            variant={selectedMode === 'replace' ? 'danger' : 'primary'}
            isDisabled={exceedsLimit}
            isLoading={isPending}
            onPress={() => onImport(selectedMode)}
          />
        </>
      }
    >
      <Card>
        <ListRow
          icon={FileBraces}
          hasIconTile
          title={file.fileName}
          titleLineLimit={2}
          subtitle={describeContents(file.contents, t)}
        />
      </Card>
      <Card
        hasDividers
        role="radiogroup"
        aria-label={t('importExport.import.modeLabel')}
      >
        {renderOption('merge')}
        {renderOption('replace')}
      </Card>
      {!isSubscribed && file.contents.presets.length > 0 && (
        <Banner message={t('importExport.import.lockedPresets')} />
      )}
    </Sheet>
  )
}
