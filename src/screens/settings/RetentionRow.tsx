import Timer from 'lucide-react-native/icons/timer'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useAsyncAction } from '@/components/useAsyncAction'
import { OptionSheet } from '@/screens/shared/OptionSheet'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { RETENTION_HOURS_OPTIONS, type RetentionHours } from '@/types/settings'
import { SettingsRow } from './SettingsRow'

interface RetentionReduction {
  hours: RetentionHours
  deletedNoteCount: number
}

export function RetentionRow(): ReactElement {
  const { t } = useTranslation()
  const { retention } = useAppStores()
  const currentHours = useAppState(
    'settings',
    ({ settings }) => settings.retentionHours
  )
  const [isChoosing, setIsChoosing] = useState(false)
  const [reduction, setReduction] = useState<RetentionReduction | null>(null)

  const change = useAsyncAction(async (hours: RetentionHours) => {
    await retention.changeRetention(hours)
    setReduction(null)
  })
  const choose = useAsyncAction(async (hours: RetentionHours) => {
    if (hours > currentHours) await retention.changeRetention(hours)
    if (hours < currentHours) {
      setReduction({
        hours,
        deletedNoteCount: await retention.countNotesDeletedBy(hours),
      })
    }
  })

  return (
    <>
      <SettingsRow
        icon={Timer}
        title={t('settings.retention.title')}
        value={t(`settings.retention.options.${currentHours}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('settings.retention.title')}
          options={RETENTION_HOURS_OPTIONS.map((value) => ({
            value,
            title: t(`settings.retention.options.${value}`),
            subtitle:
              value === 0 ? t('settings.retention.zeroHint') : undefined,
          }))}
          selectedValue={currentHours}
          onSelect={choose.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {reduction !== null && (
        <ConfirmDialog
          icon={Timer}
          isDestructive={reduction.deletedNoteCount > 0}
          title={t('settings.retention.confirmTitle')}
          message={
            reduction.deletedNoteCount > 0
              ? t('settings.retention.confirmMessage', {
                  count: reduction.deletedNoteCount,
                })
              : t('settings.retention.confirmNone')
          }
          confirmLabel={t('settings.retention.confirm')}
          isPending={change.isPending}
          onConfirm={() => change.run(reduction.hours)}
          onCancel={() => setReduction(null)}
        />
      )}
    </>
  )
}
