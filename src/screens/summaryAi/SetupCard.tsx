import { useNavigation } from '@react-navigation/native'
import Cloud from 'lucide-react-native/icons/cloud'
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download'
import Server from 'lucide-react-native/icons/server'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { getSavedAddress, type RemoteAi } from '@/features/summary/summaryRoute'
import { useAppState } from '@/stores/useAppStores'

const SERVER_ROWS = [
  { remoteAi: 'cloud', icon: Cloud },
  { remoteAi: 'custom', icon: Server },
] as const

interface SetupCardProps {
  onEditServer(remoteAi: RemoteAi): void
}

/** Links to Model Manager and to each saved server. */
export function SetupCard({ onEditServer }: SetupCardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const settings = useAppState('settings', (state) => state.settings)
  const model = useAppState('models', (state) => state.readyModels.language)
  return (
    <Card hasDividers>
      <ListRow
        title={t('summaryAi.modelManager')}
        value={t(model ? 'summaryAi.modelReady' : 'summaryAi.noModel')}
        icon={HardDriveDownload}
        hasIconTile
        hasChevron
        onPress={() => navigation.navigate('ModelManager')}
      />
      {SERVER_ROWS.map(({ remoteAi, icon }) => {
        const host = getSavedAddress(settings, remoteAi)?.host
        if (host === undefined) return null
        const route = t(`summaryAi.routes.${remoteAi}.title`)
        return (
          <ListRow
            key={remoteAi}
            title={route}
            value={host}
            aria-label={t('summaryAi.editServer', { route, host })}
            icon={icon}
            hasIconTile
            hasChevron
            onPress={() => onEditServer(remoteAi)}
          />
        )
      })}
    </Card>
  )
}
