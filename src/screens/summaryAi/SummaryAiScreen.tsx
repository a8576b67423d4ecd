import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { ThemedText } from '@/components/ThemedText'
import type { RemoteAi } from '@/features/summary/summaryRoute'
import { RouteOptions } from './RouteOptions'
import { RouteStatusBanner } from './RouteStatusBanner'
import { ServerSheet } from './ServerSheet'
import { SetupCard } from './SetupCard'

export function SummaryAiScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [editedRemoteAi, setEditedRemoteAi] = useState<RemoteAi | null>(null)
  return (
    <Screen title={t('summaryAi.title')} onBack={navigation.goBack}>
      <RouteStatusBanner onEditServer={setEditedRemoteAi} />
      <SectionHeader title={t('summaryAi.routesHeading')} />
      <RouteOptions onEditServer={setEditedRemoteAi} />
      <SectionHeader title={t('summaryAi.setupHeading')} />
      <SetupCard onEditServer={setEditedRemoteAi} />
      <ThemedText variant="caption" color="textMuted">
        {t('summaryAi.laterVisits')}
      </ThemedText>
      {editedRemoteAi && (
        <ServerSheet
          remoteAi={editedRemoteAi}
          onClose={() => setEditedRemoteAi(null)}
        />
      )}
    </Screen>
  )
}
