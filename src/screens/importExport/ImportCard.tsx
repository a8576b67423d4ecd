import Download from 'lucide-react-native/icons/download'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useToast } from '@/components/Toast'
import { useAsyncAction } from '@/components/useAsyncAction'
import type { ImportFile } from '@/features/importExport/importExport'
import {
  ImportError,
  type ImportIssue,
} from '@/features/importExport/importIssue'
import type { ImportMode } from '@/features/importExport/importPlan'
import { useAppStores } from '@/stores/useAppStores'
import { describeImportIssue } from './describeImportIssue'
import { ImportSheet } from './ImportSheet'
import { TransferCard } from './TransferCard'

export function ImportCard(): ReactElement {
  const { t } = useTranslation()
  const showToast = useToast()
  const { importExport } = useAppStores()
  const [file, setFile] = useState<ImportFile | null>(null)
  const [issue, setIssue] = useState<ImportIssue | null>(null)

  /** Any other error goes on to `useAsyncAction`, which shows it. */
  function showIssue(error: unknown): void {
    if (!(error instanceof ImportError)) throw error
    setFile(null)
    setIssue(error.issue)
  }

  function finishImport(): void {
    setFile(null)
    showToast({ message: t('importExport.import.done') })
  }

  const picking = useAsyncAction(() => {
    setIssue(null)
    return importExport.pickImportFile().then(setFile, showIssue)
  })
  const importing = useAsyncAction(
    ({ contents }: ImportFile, mode: ImportMode) =>
      importExport.applyImport(contents, mode).then(finishImport, showIssue)
  )

  return (
    <TransferCard
      icon={Download}
      title={t('importExport.import.title')}
      subtitle={t('importExport.import.description')}
    >
      {issue && (
        <Banner
          tone="danger"
          title={t('importExport.issues.title')}
          message={describeImportIssue(issue, t)}
        />
      )}
      <Button
        label={t('importExport.import.action')}
        variant="tinted"
        isLoading={picking.isPending || importing.isPending}
        onPress={picking.run}
      />
      {file && (
        <ImportSheet
          file={file}
          isPending={importing.isPending}
          onImport={(mode) => importing.run(file, mode)}
          onClose={() => setFile(null)}
        />
      )}
    </TransferCard>
  )
}
