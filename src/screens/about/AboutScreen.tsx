import { useNavigation } from '@react-navigation/native'
import { Fragment, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppLogo } from '@/components/AppLogo'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { Sheet } from '@/components/Sheet'
import { ThemedText } from '@/components/ThemedText'
import { useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { ATTRIBUTION_SECTIONS, type Attribution } from './attributions'

export function AboutScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deviceInfo } = useAppStores().services
  const [openAttribution, setOpenAttribution] = useState<Attribution | null>(
    null
  )
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <View style={styles.identity}>
        <AppLogo size={64} />
        <ThemedText variant="heading">{t('common.appName')}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {t('about.version', { version: deviceInfo.getAppVersion() })}
        </ThemedText>
      </View>
      <Banner tone="neutral" message={t('about.disclaimer')} />
      {ATTRIBUTION_SECTIONS.map(({ id, attributions }) => (
        <Fragment key={id}>
          <SectionHeader title={t(`about.sections.${id}`)} />
          <Card hasDividers>
            {attributions.map((attribution) => (
              <ListRow
                key={attribution.name}
                title={attribution.name}
                subtitle={attribution.credit}
                hasChevron
                onPress={() => setOpenAttribution(attribution)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      {openAttribution && (
        <Sheet
          title={openAttribution.name}
          onClose={() => setOpenAttribution(null)}
        >
          <ThemedText selectable variant="caption" color="textMuted">
            {openAttribution.notice}
          </ThemedText>
        </Sheet>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
})
