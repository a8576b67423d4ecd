import type { TFunction } from 'i18next'
import type { ExportContents } from '@/features/importExport/exportFile'
import type { EntryList } from '@/features/importExport/importIssue'
import type { ChangeCounts } from '@/features/importExport/importPlan'
import { joinDetails } from '@/i18n/formatters'

const CHANGE_KINDS = ['addedCount', 'updatedCount', 'removedCount'] as const

/** `3 terms · 1 preset` */
export function describeContents(
  { terms, presets }: ExportContents,
  t: TFunction
): string {
  return joinDetails([
    t('dictionary.termCount', { count: terms.length }),
    t('presets.presetCount', { count: presets.length }),
  ])
}

/** `Terms: 3 added · 1 deleted` */
export function describeChanges(
  list: EntryList,
  counts: ChangeCounts,
  t: TFunction
): string {
  const changes = joinDetails(
    CHANGE_KINDS.map(
      (kind) =>
        counts[kind] > 0 &&
        t(`importExport.import.changes.${kind}`, { count: counts[kind] })
    )
  )
  return t('importExport.import.changeLine', {
    list: t(`importExport.import.lists.${list}`),
    changes: changes || t('importExport.import.noChange'),
  })
}
