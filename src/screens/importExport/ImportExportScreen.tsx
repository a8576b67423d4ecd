import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Screen } from '@/components/Screen'
import { ThemedText } from '@/components/ThemedText'
import { spacing } from '@/theme/metrics'
import { ExportCard } from './ExportCard'
import { ImportCard } from './ImportCard'

export function ImportExportScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen title={t('importExport.title')} onBack={navigation.goBack}>
      <ThemedText variant="secondary" color="textMuted" style={styles.intro}>
        {t('importExport.intro')}
      </ThemedText>
      <ExportCard />
      <ImportCard />
    </Screen>
  )
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: spacing.xs } })
