import CircleDot from 'lucide-react-native/icons/circle-dot'
import Mic from 'lucide-react-native/icons/mic'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { useAsyncAction } from '@/components/useAsyncAction'
import { DamagedRecordsBanner } from '@/screens/shared/DamagedRecordsBanner'
import { MicrophoneDeniedBanner } from '@/screens/shared/MicrophoneDeniedBanner'
import { useMicrophonePermission } from '@/screens/shared/useMicrophonePermission'
import { StepLayout } from './StepLayout'
import { useStepNavigation } from './useStepNavigation'

export function MicrophoneStep(): ReactElement {
  const { t } = useTranslation()
  const { goForward } = useStepNavigation('microphone')
  const { status, requestPermission } = useMicrophonePermission()
  // Apple's guidelines ask for a neutral label on the button before a permission prompt.
  const completeStep = useAsyncAction(async () => {
    if (status === 'denied' || (await requestPermission())) await goForward()
  })

  return (
    <StepLayout
      step="microphone"
      icon={Mic}
      title={t('onboarding.microphone.title')}
      intro={t('onboarding.microphone.intro')}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={completeStep.isPending}
          onPress={completeStep.run}
        />
      }
    >
      {/* Damaged settings restart onboarding, which would look like a new installation. */}
      <DamagedRecordsBanner />
      {status === 'denied' && <MicrophoneDeniedBanner />}
      <Card hasDividers>
        <ListRow
          hasIconTile
          icon={CircleDot}
          title={t('onboarding.microphone.points.record')}
        />
        <ListRow
          hasIconTile
          icon={ShieldCheck}
          title={t('onboarding.microphone.points.mask')}
        />
        <ListRow
          hasIconTile
          icon={Trash}
          title={t('onboarding.microphone.points.delete')}
        />
      </Card>
    </StepLayout>
  )
}
