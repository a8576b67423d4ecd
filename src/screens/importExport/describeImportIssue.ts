import type { TFunction } from 'i18next'
import prettyBytes from 'pretty-bytes'
import { MAX_TERM_COUNT } from '@/features/dictionary/termInput'
import { MAX_FILE_SIZE_BYTES } from '@/features/importExport/exportFile'
import type {
  EntryLocation,
  ImportIssue,
} from '@/features/importExport/importIssue'
import { MAX_CUSTOM_PRESET_COUNT } from '@/features/presets/presetInput'
import { MAX_TERM_LENGTH } from '@/types/dictionaryTerm'
import {
  MAX_PRESET_INSTRUCTIONS_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from '@/types/preset'

const LIMITS = {
  maxSize: prettyBytes(MAX_FILE_SIZE_BYTES),
  maxTermCount: MAX_TERM_COUNT,
  maxPresetCount: MAX_CUSTOM_PRESET_COUNT,
  maxTermLength: MAX_TERM_LENGTH,
  maxNameLength: MAX_PRESET_NAME_LENGTH,
  maxInstructionsLength: MAX_PRESET_INSTRUCTIONS_LENGTH,
}

function describeEntry(
  { list, entryNumber, label }: EntryLocation,
  t: TFunction
): string {
  const entry = t(`importExport.issues.entry.${list}`, { entryNumber })
  return label
    ? t('importExport.issues.labelledEntry', { entry, label })
    : entry
}

export function describeImportIssue(issue: ImportIssue, t: TFunction): string {
  switch (issue.kind) {
    case 'tooManyEntries':
      return t(`importExport.issues.tooManyEntries.${issue.list}`, {
        ...LIMITS,
        entryCount: issue.entryCount,
      })
    case 'invalidField':
      return t(`importExport.issues.invalidField.${issue.field}`, {
        ...LIMITS,
        entry: describeEntry(issue, t),
      })
    case 'conflict':
      return t('importExport.issues.conflict', {
        entry: describeEntry(issue, t),
        earlierEntryNumber: issue.earlierEntryNumber,
      })
    default:
      return t(`importExport.issues.${issue.kind}`, LIMITS)
  }
}
