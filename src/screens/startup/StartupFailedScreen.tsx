import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTransition, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import type { ErrorCode } from '@/types/appError'

interface StartupFailedScreenProps {
  errorCode: ErrorCode
  onRetry(): Promise<void>
}

export function StartupFailedScreen({
  errorCode,
  onRetry,
}: StartupFailedScreenProps): ReactElement {
  const { t } = useTranslation()
  const [isRetrying, startRetry] = useTransition()
  return (
    <Screen
      footerVariant="plain"
      footer={
        <Button
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={() => startRetry(onRetry)}
        />
      }
    >
      <EmptyState
        icon={TriangleAlert}
        tone="caution"
        title={t(`errors.${errorCode}.title`)}
        message={t(`errors.${errorCode}.message`)}
      />
    </Screen>
  )
}
