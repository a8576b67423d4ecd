import Camera from 'lucide-react-native/icons/camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { StatusCard } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import type { ScreenHeaderProps } from '@/components/ScreenHeader'
import { ThemedText } from '@/components/ThemedText'
import { captureDocumentText } from '@/features/documentCapture/captureDocumentText'
import { useIsScreenVisible } from '@/screens/shared/useIsScreenVisible'
import { useOpenSettingsAction } from '@/screens/shared/useOpenSettingsAction'
import type { CameraHandle } from '@/services/camera'
import { useAppStores } from '@/stores/useAppStores'
import { FIXED_COLORS } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import type { Language } from '@/types/language'
import { useCameraPermission } from './useCameraPermission'

interface CameraStepProps {
  header: ScreenHeaderProps
  language: Language
  onText(text: string): void
}

type CaptureStatus = 'idle' | 'reading' | 'noText' | 'failed' | 'unavailable'

export function CameraStep({
  header,
  language,
  onText,
}: CameraStepProps): ReactElement {
  const { t } = useTranslation()
  const { camera, textRecognizer } = useAppStores().services
  const permission = useCameraPermission()
  const isVisible = useIsScreenVisible()
  const cameraRef = useRef<CameraHandle>(null)
  const openSettingsAction = useOpenSettingsAction()
  const [status, setStatus] = useState<CaptureStatus>('idle')

  function captureText(): void {
    if (!cameraRef.current) return
    setStatus('reading')
    captureDocumentText(cameraRef.current, textRecognizer, language).then(
      (text) => (text === '' ? setStatus('noText') : onText(text)),
      () => setStatus('failed')
    )
  }

  if (permission === 'denied' || status === 'unavailable') {
    const reason = permission === 'denied' ? 'denied' : 'unavailable'
    return (
      <Screen {...header}>
        <StatusCard
          icon={CameraOff}
          title={t(`capture.${reason}.title`)}
          message={t(`capture.${reason}.message`)}
        >
          {reason === 'denied' ? (
            <Button {...openSettingsAction} />
          ) : (
            <Button
              label={t('common.retry')}
              onPress={() => setStatus('idle')}
            />
          )}
        </StatusCard>
      </Screen>
    )
  }

  return (
    <Screen
      {...header}
      isScrollable={false}
      footer={
        <Button
          label={t(
            status === 'reading' ? 'capture.reading' : 'capture.capture'
          )}
          icon={Camera}
          isLoading={status === 'reading'}
          isDisabled={permission !== 'granted'}
          onPress={captureText}
        />
      }
    >
      {(status === 'noText' || status === 'failed') && (
        <Banner
          tone="caution"
          title={t(`capture.${status}.title`)}
          message={t(`capture.${status}.message`)}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('capture.previewLabel')}
        style={styles.preview}
      >
        {permission === 'granted' && (
          <camera.Preview
            ref={cameraRef}
            isActive={isVisible}
            onError={() => setStatus('unavailable')}
          />
        )}
        <View style={styles.guide} />
      </View>
      <ThemedText
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.hint}
      >
        {t('capture.hint')}
      </ThemedText>
    </Screen>
  )
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: FIXED_COLORS.black,
  },
  guide: {
    position: 'absolute',
    inset: spacing.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.button,
    borderColor: FIXED_COLORS.white,
  },
  hint: { paddingBottom: spacing.md },
})
