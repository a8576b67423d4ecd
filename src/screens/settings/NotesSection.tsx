import { useNavigation } from '@react-navigation/native'
import Cpu from 'lucide-react-native/icons/cpu'
import FileText from 'lucide-react-native/icons/file-text'
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { SectionHeader } from '@/components/SectionHeader'
import { useFormatters } from '@/i18n/useFormatters'
import { useAppState } from '@/stores/useAppStores'
import { SettingsRow } from './SettingsRow'

export function NotesSection(): ReactElement {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { formatBytes } = useFormatters()
  const summaryAi = useAppState(
    'settings',
    ({ settings }) => settings.summaryAi
  )
  const presetCount = useAppState('presets', ({ presets }) => presets.length)
  const modelSizeBytes = useAppState('models', ({ models }) =>
    Object.values(models)
      .filter(({ status }) => status === 'ready')
      .reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  )
  return (
    <>
      <SectionHeader title={t('settings.sections.notes')} />
      <Card hasDividers>
        <SettingsRow
          icon={Cpu}
          title={t('settings.summaryAi')}
          value={t(`settings.summaryAiNames.${summaryAi}`)}
          onPress={() => navigate('SummaryAi')}
        />
        <SettingsRow
          icon={HardDriveDownload}
          title={t('settings.modelManager')}
          value={
            modelSizeBytes > 0
              ? formatBytes(modelSizeBytes)
              : t('settings.noModels')
          }
          onPress={() => navigate('ModelManager')}
        />
        <SettingsRow
          icon={FileText}
          title={t('settings.presets')}
          value={String(presetCount)}
          onPress={() => navigate('Presets')}
        />
        <SettingsRow
          icon={ScanLine}
          title={t('settings.scanner')}
          onPress={() => navigate('ScannerProfile')}
        />
      </Card>
    </>
  )
}
