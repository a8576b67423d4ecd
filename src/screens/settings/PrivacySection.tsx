import { useNavigation } from '@react-navigation/native'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import Lock from 'lucide-react-native/icons/lock'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/Card'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { SectionHeader } from '@/components/SectionHeader'
import { SwitchRow } from '@/components/SwitchRow'
import { ThemedText } from '@/components/ThemedText'
import { useSettings } from '@/screens/shared/useSettings'
import { spacing } from '@/theme/metrics'
import { RetentionRow } from './RetentionRow'
import { SettingsRow } from './SettingsRow'

export function PrivacySection(): ReactElement {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { settings, saveSettings } = useSettings()
  const [isWarningVisible, setIsWarningVisible] = useState(false)
  return (
    <>
      <SectionHeader title={t('settings.sections.privacy')} />
      <Card hasDividers>
        <RetentionRow />
        <SwitchRow
          hasIconTile
          icon={Lock}
          title={t('settings.appOnlyStorage.title')}
          subtitle={
            settings.appOnlyStorage
              ? undefined
              : t('settings.appOnlyStorage.off')
          }
          isOn={settings.appOnlyStorage}
          onChange={(isOn) =>
            isOn
              ? saveSettings({ appOnlyStorage: true })
              : setIsWarningVisible(true)
          }
        />
        <SettingsRow
          icon={ArrowDownUp}
          title={t('settings.importExport')}
          onPress={() => navigate('ImportExport')}
        />
      </Card>
      <ThemedText variant="caption" color="textMuted" style={styles.footnote}>
        {t('settings.maskingNote')}
      </ThemedText>
      <ConfirmDialog
        isVisible={isWarningVisible}
        icon={ShieldAlert}
        title={t('settings.appOnlyStorage.warningTitle')}
        message={t('settings.appOnlyStorage.warningMessage')}
        confirmLabel={t('settings.appOnlyStorage.confirm')}
        onConfirm={() => {
          setIsWarningVisible(false)
          void saveSettings({ appOnlyStorage: false })
        }}
        onCancel={() => setIsWarningVisible(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
})
