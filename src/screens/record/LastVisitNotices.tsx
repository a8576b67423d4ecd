import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useAppState, useAppStores } from '@/stores/useAppStores'

/** Explains a recording that stopped by itself or made no note. */
export function LastVisitNotices(): ReactElement {
  const { t } = useTranslation()
  const { pipeline, recorder } = useAppStores()
  const autoStopReason = useAppState(
    'recorder',
    (state) => state.autoStopReason
  )
  const wasSilent = useAppState(
    'pipeline',
    (state) => state.hasSilentVisitNotice
  )
  const label = t('record.notice.dismiss')
  return (
    <>
      {autoStopReason !== null && (
        <Banner
          tone="caution"
          message={t(`record.notice.${autoStopReason}`)}
          action={{ label, onPress: recorder.getState().dismissAutoStop }}
        />
      )}
      {wasSilent && (
        <Banner
          tone="caution"
          icon={MicOff}
          message={t('record.notice.silent')}
          action={{
            label,
            onPress: pipeline.getState().dismissSilentVisitNotice,
          }}
        />
      )}
    </>
  )
}
