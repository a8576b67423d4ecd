import { useSettings } from '@/screens/shared/useSettings'
import {
  ONBOARDING_STEPS,
  type OnboardingStep,
  type Settings,
} from '@/types/settings'

interface StepNavigation {
  stepIndex: number
  goBack(): void
  /** Saves `changes` with the step. After the last step, the app opens Record. */
  goForward(changes?: Partial<Settings>): Promise<boolean>
}

export function useStepNavigation(step: OnboardingStep): StepNavigation {
  const { saveSettings } = useSettings()
  const stepIndex = ONBOARDING_STEPS.indexOf(step)
  return {
    stepIndex,
    goBack: () =>
      saveSettings({ onboardingStep: ONBOARDING_STEPS[stepIndex - 1] ?? step }),
    goForward: (changes) =>
      saveSettings({
        ...changes,
        onboardingStep: ONBOARDING_STEPS[stepIndex + 1] ?? null,
      }),
  }
}
