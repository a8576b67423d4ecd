import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { Sheet } from '@/components/Sheet'
import { ThemedText } from '@/components/ThemedText'
import { buildTestCodeParts } from '@/features/noteOutput/scannerTestCode'
import { getVisitLanguage } from '@/features/settings/languages'
import { QrCodeCard } from '@/screens/shared/qr/QrCodeCard'
import { useScanDisplay } from '@/screens/shared/qr/useScanDisplay'
import { useAppState, useAppStores } from '@/stores/useAppStores'

const TEST_CODE_SIZE = 240

export function TestCodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const { deviceInfo } = useAppStores().services
  const settings = useAppState('settings', (state) => state.settings)
  const language = getVisitLanguage(settings, deviceInfo.getLanguageTags())
  const [part] = useMemo(
    () => buildTestCodeParts(settings.scannerProfile, language),
    [settings.scannerProfile, language]
  )
  useScanDisplay()

  return (
    <Sheet title={t('qr.test.title')} onClose={onClose}>
      <ThemedText variant="secondary" color="textMuted">
        {t('qr.test.instructions')}
      </ThemedText>
      {part && (
        <QrCodeCard
          label={t('qr.test.title')}
          bytes={part.bytes}
          maxSize={TEST_CODE_SIZE}
        />
      )}
      <Card isPadded>
        <ThemedText variant="caption" weight="semibold" color="textMuted">
          {t('qr.test.expectedText')}
        </ThemedText>
        <ThemedText variant="note">
          {part?.text.replace(/\r\n?/g, '\n')}
        </ThemedText>
      </Card>
    </Sheet>
  )
}
