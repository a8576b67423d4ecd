import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Screen } from '@/components/Screen'
import { ReadinessBanner } from '@/screens/shared/ReadinessBanner'
import { useReadinessIssues } from '@/screens/shared/useReadinessIssues'
import { useAppState } from '@/stores/useAppStores'
import { AppSection } from './AppSection'
import { NotesSection } from './NotesSection'
import { PrivacySection } from './PrivacySection'
import { RecordingSection } from './RecordingSection'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const issues = useReadinessIssues()
  const isLocal = useAppState(
    'settings',
    ({ settings }) => settings.summaryAi === 'local'
  )
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      {issues.length > 0 ? (
        <ReadinessBanner issues={issues} />
      ) : (
        <Banner
          tone="success"
          message={t(isLocal ? 'settings.readyOffline' : 'settings.ready')}
        />
      )}
      <RecordingSection />
      <NotesSection />
      <PrivacySection />
      <AppSection />
    </Screen>
  )
}
