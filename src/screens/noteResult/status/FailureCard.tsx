import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Cpu from 'lucide-react-native/icons/cpu'
import ServerOff from 'lucide-react-native/icons/server-off'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { StatusCard } from '@/components/EmptyState'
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
  return (
    <StatusCard
      icon={getFailureIcon(failure.note)}
      title={t(`errors.${failure.errorCode}.title`)}
      message={t(`errors.${failure.errorCode}.message`)}
    >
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
