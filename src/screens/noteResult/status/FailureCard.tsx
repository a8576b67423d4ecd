import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Cpu from 'lucide-react-native/icons/cpu'
import ServerOff from 'lucide-react-native/icons/server-off'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { StatusCard } from '@/components/EmptyState'
import { isDownloadingLanguageModel } from '@/features/pipeline/readiness'
import { useAppState } from '@/stores/useAppStores'
import type { Note } from '@/types/note'
import { useRecoveryButtons, type Failure } from './useRecoveryButtons'

function getFailureIcon({ failedStep, summaryAi }: Note): LucideIcon {
  if (failedStep === 'transcribing') return AudioLines
  if (failedStep === 'masking') return ShieldAlert
  return summaryAi === 'local' ? Cpu : ServerOff
}

/** `children` follows the recovery buttons. */
export function FailureCard({
  children,
  ...failure
}: Failure & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const buttons = useRecoveryButtons(failure)
  const isModelFailure = failure.errorCode === 'languageModelMissing'
  const hasModelArrived = useAppState(
    'models',
    ({ readyModels }) => isModelFailure && readyModels.language !== null
  )
  const isModelDownloading = useAppState(
    'models',
    ({ models }) => isModelFailure && isDownloadingLanguageModel(models)
  )
  const mayHaveUnwrittenAudio =
    failure.errorCode === 'storageFull' &&
    failure.note.failedStep === 'transcribing'
  const textKey = hasModelArrived
    ? 'note.modelReady'
    : (`errors.${failure.errorCode}` as const)
  return (
    <StatusCard
      icon={getFailureIcon(failure.note)}
      tone={hasModelArrived ? 'accent' : 'caution'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      {isModelDownloading && !hasModelArrived && (
        <Banner message={t('note.modelDownloading')} />
      )}
      {mayHaveUnwrittenAudio && (
        <Banner tone="caution" message={t('note.unwrittenAudio')} />
      )}
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          variant={index === 0 ? 'primary' : 'tinted'}
          {...button}
        />
      ))}
      {children}
    </StatusCard>
  )
}
