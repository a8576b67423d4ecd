import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Upload from 'lucide-react-native/icons/upload'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useToast } from '@/components/Toast'
import { useAsyncAction } from '@/components/useAsyncAction'
import { hasFullAccess } from '@/features/billing/freeTier'
import { getExportContents } from '@/features/importExport/exportFile'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { describeContents } from './describeCounts'
import { TransferCard } from './TransferCard'

export function ExportCard(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const { importExport } = useAppStores()
  const isSubscribed = useAppState('settings', (state) =>
    hasFullAccess(state.settings)
  )
  const terms = useAppState('dictionary', (state) => state.terms)
  const presets = useAppState('presets', (state) => state.presets)
  const contents = useMemo(
    () => getExportContents(terms, presets),
    [terms, presets]
  )
  const isEmpty = contents.terms.length + contents.presets.length === 0
  const [isWarningVisible, setIsWarningVisible] = useState(false)

  const exporting = useAsyncAction(async () => {
    setIsWarningVisible(false)
    if ((await importExport.exportFile()) === 'shared') {
      showToast({ message: t('importExport.export.done') })
    }
  })

  function getSubtitle(): string {
    if (!isSubscribed) return t('subscription.reasons.export')
    return isEmpty
      ? t('importExport.export.nothing')
      : describeContents(contents, t)
  }

  function requestExport(): void {
    if (isSubscribed) {
      setIsWarningVisible(true)
    } else {
      navigation.navigate('Subscription', { reason: 'export' })
    }
  }

  return (
    <TransferCard
      icon={Upload}
      title={t('importExport.export.title')}
      subtitle={getSubtitle()}
    >
      <Button
        label={t('importExport.export.action')}
        variant="tinted"
        icon={isSubscribed ? undefined : Lock}
        isDisabled={isSubscribed && isEmpty}
        isLoading={exporting.isPending}
        onPress={requestExport}
      />
      <ConfirmDialog
        isVisible={isWarningVisible}
        icon={TriangleAlert}
        title={t('importExport.export.warningTitle')}
        message={t('importExport.export.warningMessage')}
        confirmLabel={t('importExport.export.confirm')}
        onConfirm={exporting.run}
        onCancel={() => setIsWarningVisible(false)}
      />
    </TransferCard>
  )
}
