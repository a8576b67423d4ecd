import { useNavigation } from '@react-navigation/native'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import {
  findRouteIssue,
  getSummaryRoute,
  type RemoteAi,
} from '@/features/summary/summaryRoute'
import { useAppState } from '@/stores/useAppStores'
import { DestinationBanner } from './DestinationBanner'

interface RouteStatusBannerProps {
  onEditServer(remoteAi: RemoteAi): void
}

/** Says where the chosen route sends text, or what it still needs. */
export function RouteStatusBanner({
  onEditServer,
}: RouteStatusBannerProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const settings = useAppState('settings', (state) => state.settings)
  const readyModels = useAppState('models', (state) => state.readyModels)
  const { summaryAi, serverUrl } = getSummaryRoute(settings)
  const issue = findRouteIssue(settings, readyModels)
  const route = t(`summaryAi.routes.${summaryAi}.title`)

  if (summaryAi === 'local') {
    return issue ? (
      <Banner
        tone="caution"
        title={t('errors.languageModelMissing.title')}
        message={t('errors.languageModelMissing.message')}
        action={{
          label: t('summaryAi.issues.chooseModel'),
          onPress: () => navigation.navigate('ModelManager'),
        }}
      />
    ) : (
      <Banner
        tone="success"
        icon={Smartphone}
        message={t('summaryAi.destination.local')}
      />
    )
  }
  if (issue === 'fullAccessRequired') {
    return (
      <Banner
        tone="caution"
        message={t('summaryAi.issues.fullAccessRequired', { route })}
        action={{
          label: t('summaryAi.issues.seePlans'),
          onPress: () =>
            navigation.navigate('Subscription', { reason: 'remoteAi' }),
        }}
      />
    )
  }
  if (issue !== null || serverUrl === null) {
    return (
      <Banner
        tone="caution"
        message={t('summaryAi.issues.serverNotConfigured', { route })}
        action={{
          label: t('summaryAi.issues.setUp'),
          onPress: () => onEditServer(summaryAi),
        }}
      />
    )
  }
  return <DestinationBanner remoteAi={summaryAi} url={serverUrl} />
}
