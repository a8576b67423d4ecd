import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/history'
import ScanText from 'lucide-react-native/icons/scan-text'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppLogo } from '@/components/AppLogo'
import { IconButton } from '@/components/IconButton'
import { ThemedText } from '@/components/ThemedText'
import { useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'

export function RecordHeaderBrand(): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.brand}>
      <AppLogo size={28} />
      <ThemedText
        weight="semibold"

        style={styles.name}
      >
        {t('common.appName')}
      </ThemedText>
    </View>
  )
}

export function RecordHeaderActions(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deviceInfo } = useAppStores().services
  return (
    <>
      {deviceInfo.isTablet() && (
        <IconButton
          icon={ScanText}
          label={t('record.captureDocument')}
          onPress={() => navigation.navigate('DocumentCapture', {})}
        />
      )}
      <IconButton
        icon={History}
        label={t('record.history')}
        onPress={() => navigation.navigate('History')}
      />
      <IconButton
        icon={Settings}
        label={t('record.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  )
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: spacing.md,
  },
  name: { fontSize: 19, letterSpacing: -0.3 },
})
