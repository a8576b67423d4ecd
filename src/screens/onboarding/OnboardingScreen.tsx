import type { ReactElement } from 'react'
import { useAppState } from '@/stores/useAppStores'
import { MicrophoneStep } from './MicrophoneStep'
import { SpeechEngineStep } from './SpeechEngineStep'
import { SummaryAiStep } from './SummaryAiStep'
import { VoiceStep } from './VoiceStep'

const STEP_COMPONENTS = {
  microphone: MicrophoneStep,
  speechEngine: SpeechEngineStep,
  voice: VoiceStep,
  summaryAi: SummaryAiStep,
}

/** The step is a stored setting, so onboarding resumes where it was left. */
export function OnboardingScreen(): ReactElement | null {
  const step = useAppState(
    'settings',
    ({ settings }) => settings.onboardingStep
  )
  if (step === null) return null
  const Step = STEP_COMPONENTS[step]
  return <Step />
}
