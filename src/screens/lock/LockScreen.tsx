import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import ScanFace from 'lucide-react-native/icons/scan-face'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, StyleSheet, View } from 'react-native'
import { AppLogo } from '@/components/AppLogo'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ThemedText } from '@/components/ThemedText'
import { useAndroidBack } from '@/components/useAndroidBack'
import { useAppState } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'

const METHOD_ICONS = {
  face: ScanFace,
  fingerprint: FingerprintPattern,
  passcode: LockKeyhole,
  none: undefined,
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation()
  const { method, hasFailed, isPromptDue, unlock } = useAppState(
    'lock',
    (state) => state
  )
  const promptMessage = t('lock.prompt')
  const isBlocked = method === 'none'

  useEffect(() => {
    if (isPromptDue) void unlock(promptMessage)
  }, [isPromptDue, unlock, promptMessage])

  // Without this, the back action would reach the hidden screens.
  useAndroidBack(() => BackHandler.exitApp())

  const footer = (
    <>
      {hasFailed && <Banner tone="caution" message={t('lock.failed')} />}
      <Button
        label={isBlocked ? t('lock.noPasscode.checkAgain') : t('lock.unlock')}
        icon={METHOD_ICONS[method ?? 'passcode']}
        onPress={() => void unlock(promptMessage)}
      />
    </>
  )

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('lock.locked')}
      style={StyleSheet.absoluteFill}
    >
      <Screen footerVariant="plain" footer={footer}>
        {isBlocked ? (
          <EmptyState
            icon={LockKeyhole}
            tone="caution"
            title={t('lock.noPasscode.title')}
            message={t('lock.noPasscode.message')}
          />
        ) : (
          <View style={styles.identity}>
            <AppLogo size={88} />
            <ThemedText role="heading" variant="title" style={styles.name}>
              {t('common.appName')}
            </ThemedText>
            <ThemedText color="textMuted" align="center">
              {t('lock.locked')}
              {method === 'passcode' && `\n${t('lock.passcodeHint')}`}
            </ThemedText>
          </View>
        )}
      </Screen>
    </View>
  )
}

const styles = StyleSheet.create({
  identity: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  name: { marginTop: spacing.lg },
})
