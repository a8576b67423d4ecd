import BluetoothOff from 'lucide-react-native/icons/bluetooth-off'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import Timer from 'lucide-react-native/icons/timer'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/shallow'
import { Banner } from '@/components/Banner'
import { useAsyncAction } from '@/components/useAsyncAction'
import { isLevelTooLow } from '@/features/recording/audioLevel'
import type { RecorderState } from '@/features/recording/recorderStore'
import { getLimitWarningMinutes } from '@/features/recording/recordingMeter'
import { useAppState, useAppStores } from '@/stores/useAppStores'

export function RecordingBanners(): ReactElement {
  const { t } = useTranslation()
  const resume = useAsyncAction(
    useAppStores().recorder.getState().resumeRecording
  )
  const { status, isBluetoothConnected, writeErrorCode, isQuiet, minutes } =
    useAppState(
      'recorder',
      useShallow((state: RecorderState) => ({
        status: state.status,
        isBluetoothConnected: state.isBluetoothConnected,
        writeErrorCode: state.writeErrorCode,
        isQuiet: isLevelTooLow(state.meter.quietSampleCount),
        minutes: getLimitWarningMinutes(state.meter),
      }))
    )

  return (
    <>
      {status === 'interrupted' && (
        <Banner
          tone="caution"
          icon={PhoneCall}
          message={t('record.banner.interrupted')}
          action={{ label: t('record.banner.resume'), onPress: resume.run }}
        />
      )}
      {status === 'stalled' && (
        <Banner
          tone="danger"
          message={t('record.banner.stalled')}
          action={{
            label: t('record.banner.restartMicrophone'),
            onPress: resume.run,
          }}
        />
      )}
      {writeErrorCode !== null && (
        <Banner
          tone="danger"
          title={t(`errors.${writeErrorCode}.title`)}
          message={t('record.banner.notSaving')}
        />
      )}
      {minutes !== null && (
        <Banner
          tone="caution"
          icon={Timer}
          message={t('record.banner.limit', { minutes })}
        />
      )}
      {status === 'recording' && isQuiet && (
        <Banner
          tone="caution"
          icon={VolumeX}
          message={t('record.banner.lowLevel')}
        />
      )}
      {isBluetoothConnected && (
        <Banner icon={BluetoothOff} message={t('record.banner.bluetooth')} />
      )}
    </>
  )
}
