import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { OptionRow } from '@/components/OptionRow'
import { RECOGNIZER_MODEL_ID } from '@/features/models/modelCatalogue'
import { useFormatters } from '@/i18n/useFormatters'
import type { SystemSpeechStatus } from '@/services/speech'
import { useAppState } from '@/stores/useAppStores'
import type { SpeechEngine } from '@/types/settings'
import { useSettings } from '../useSettings'

interface SpeechEngineOptionsProps {
  selectedEngine: SpeechEngine
  systemStatus: SystemSpeechStatus | null
  onSelect(speechEngine: SpeechEngine): void
}

export function SpeechEngineOptions({
  selectedEngine,
  systemStatus,
  onSelect,
}: SpeechEngineOptionsProps): ReactElement {
  const { t } = useTranslation()
  const { formatBytes } = useFormatters()
  const { visitLanguage } = useSettings()
  const sizeBytes = useAppState(
    'models',
    ({ models }) => models[RECOGNIZER_MODEL_ID].sizeBytes
  )
  return (
    <Card hasDividers role="radiogroup" aria-label={t('settings.speechEngine')}>
      <OptionRow
        title={t('speechEngine.names.system')}
        subtitle={t(`speechEngine.system.${systemStatus ?? 'checking'}`, {
          language: t(`common.languages.${visitLanguage}`),
        })}
        isSelected={selectedEngine === 'system'}
        isDisabled={systemStatus === null || systemStatus === 'unavailable'}
        onPress={() => onSelect('system')}
      />
      <OptionRow
        title={t('speechEngine.names.downloadable')}
        subtitle={t('speechEngine.downloadable', {
          size: formatBytes(sizeBytes),
        })}
        isSelected={selectedEngine === 'downloadable'}
        onPress={() => onSelect('downloadable')}
      />
    </Card>
  )
}
