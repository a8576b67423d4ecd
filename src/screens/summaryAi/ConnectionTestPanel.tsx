import PlugZap from 'lucide-react-native/icons/plug-zap'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ThemedText } from '@/components/ThemedText'
import type { ConnectionStatus } from './useConnectionTest'

/** The general messages of these codes speak of a note, or point to this very screen. */
const TEST_ERROR_CODES = [
  'offline',
  'timeout',
  'unreachable',
  'untrustedCertificate',
  'keyRefused',
  'requestRefused',
  'redirectRefused',
  'replyMalformed',
  'replyTooLarge',
] as const

interface ConnectionTestPanelProps {
  status: ConnectionStatus
  onTest(): void
}

function TestResult({ status }: { status: ConnectionStatus }): ReactElement {
  const { t } = useTranslation()
  if (status === 'untested' || status === 'testing') {
    return (
      <ThemedText variant="caption" color="textMuted">
        {t('summaryAi.form.testHint')}
      </ThemedText>
    )
  }
  if (status === 'passed') {
    return <Banner tone="success" message={t('summaryAi.form.testPassed')} />
  }
  const testCode = TEST_ERROR_CODES.find((code) => code === status)
  return (
    <Banner
      tone="danger"
      title={t(`errors.${status}.title`)}
      message={
        testCode
          ? t(`summaryAi.form.testAdvice.${testCode}`)
          : t(`errors.${status}.message`)
      }
    />
  )
}

export function ConnectionTestPanel({
  status,
  onTest,
}: ConnectionTestPanelProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {/* Above the button, where a short screen shows it without scrolling. */}
      <TestResult status={status} />
      <Button
        label={t('summaryAi.form.test')}
        icon={PlugZap}
        variant="tinted"
        isLoading={status === 'testing'}
        onPress={onTest}
      />
    </>
  )
}
