import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/Card'
import { OptionRow } from '@/components/OptionRow'
import { Tag } from '@/components/Tag'
import { useAsyncAction } from '@/components/useAsyncAction'
import { hasFullAccess } from '@/features/billing/freeTier'
import { getSavedAddress, type RemoteAi } from '@/features/summary/summaryRoute'
import { useAppState } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { summaryAiSchema, type SummaryAi } from '@/types/settings'

interface RouteOptionsProps {
  onEditServer(remoteAi: RemoteAi): void
}

/** A remote route becomes the choice only once its server is saved. */
export function RouteOptions({
  onEditServer,
}: RouteOptionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { settings, updateSettings } = useAppState('settings', (state) => state)
  const update = useAsyncAction(updateSettings)

  function isLocked(summaryAi: SummaryAi): boolean {
    return summaryAi !== 'local' && !hasFullAccess(settings)
  }

  function chooseRoute(summaryAi: SummaryAi): void {
    if (isLocked(summaryAi)) {
      navigation.navigate('Subscription', { reason: 'remoteAi' })
    } else if (summaryAi !== 'local' && !getSavedAddress(settings, summaryAi)) {
      onEditServer(summaryAi)
    } else {
      void update.run({ summaryAi })
    }
  }

  return (
    <Card
      hasDividers
      role="radiogroup"
      aria-label={t('summaryAi.routesHeading')}
    >
      {summaryAiSchema.options.map((summaryAi) => (
        <OptionRow
          key={summaryAi}
          title={t(`summaryAi.routes.${summaryAi}.title`)}
          subtitle={t(`summaryAi.routes.${summaryAi}.description`)}
          isSelected={settings.summaryAi === summaryAi}
          onPress={() => chooseRoute(summaryAi)}
        >
          {isLocked(summaryAi) && (
            <Tag
              label={t('summaryAi.locked')}
              icon={Lock}
              tone="accent"
              style={styles.lockTag}
            />
          )}
        </OptionRow>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({ lockTag: { marginTop: spacing.xs } })
