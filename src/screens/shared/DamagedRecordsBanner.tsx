import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { joinDetails } from '@/i18n/formatters'
import { useAppState } from '@/stores/useAppStores'

const NAMED_RECORD_TYPES = [
  'settings',
  'dictionary',
  'presets',
  'voiceProfile',
] as const

export function DamagedRecordsBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { damagedTypes, dismissDamage } = useAppState(
    'recordDamage',
    (state) => state
  )
  if (damagedTypes.length === 0) return null

  const names = damagedTypes
    .map(
      (type) =>
        NAMED_RECORD_TYPES.find((namedType) => namedType === type) ?? 'other'
    )
    .map((type) => t(`record.notice.recordNames.${type}`))
  return (
    <Banner
      tone="caution"
      message={t('record.notice.damagedRecords', {
        names: joinDetails([...new Set(names)]),
      })}
      action={{ label: t('record.notice.dismiss'), onPress: dismissDamage }}
    />
  )
}
