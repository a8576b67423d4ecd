import { useIsFocused } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { ProgressSegments } from '@/components/ProgressSegments'
import { Screen } from '@/components/Screen'
import { ThemedText } from '@/components/ThemedText'
import { useAndroidBack } from '@/components/useAndroidBack'
import { PageTitle } from '@/screens/shared/PageTitle'
import { spacing } from '@/theme/metrics'
import { useWindowClass } from '@/theme/useWindowClass'
import { ONBOARDING_STEPS, type OnboardingStep } from '@/types/settings'
import { useStepNavigation } from './useStepNavigation'

interface StepLayoutProps {
  step: OnboardingStep
  icon?: LucideIcon
  title: string
  intro?: string
  canSkip?: boolean
  footer: ReactNode
  children: ReactNode
}

export function StepLayout({
  step,
  icon,
  title,
  intro,
  canSkip = false,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const { isShort } = useWindowClass()
  const { stepIndex, goBack, goForward } = useStepNavigation(step)
  const stepCount = ONBOARDING_STEPS.length
  return (
    <Screen
      onBack={stepIndex > 0 ? goBack : undefined}
      headerCenter={
        <ProgressSegments
          label={t('onboarding.progress', {
            step: stepIndex + 1,
            total: stepCount,
          })}
          segmentCount={stepCount}
          filledCount={stepIndex + 1}
        />
      }
      headerRight={
        canSkip && (
          <Button
            isCompact
            variant="plain"
            label={t('common.skip')}
            onPress={() => goForward()}
          />
        )
      }
      footerVariant="plain"
      footer={footer}
    >
      {isFocused && stepIndex > 0 && <AndroidBackHandler onBack={goBack} />}
      {icon && !isShort && (
        <View style={styles.icon}>
          <IconTile icon={icon} size="large" />
        </View>
      )}
      <PageTitle title={title}>
        {intro ? <ThemedText color="textMuted">{intro}</ThemedText> : null}
      </PageTitle>
      {children}
    </Screen>
  )
}

function AndroidBackHandler({ onBack }: { onBack(): void }): null {
  useAndroidBack(onBack)
  return null
}

const styles = StyleSheet.create({
  icon: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
})
