import { lightFormat } from 'date-fns/lightFormat'
import { assertFullAccess } from '@/features/billing/freeTier'
import type { DictionaryStore } from '@/features/dictionary/dictionaryStore'
import type { PresetsStore } from '@/features/presets/presetsStore'
import type { SettingsStore } from '@/features/settings/settingsStore'
import type { Services } from '@/services'
import {
  MAX_FILE_SIZE_BYTES,
  formatExportFile,
  getExportContents,
  type ExportContents,
} from './exportFile'
import { ImportError } from './importIssue'
import {
  planImport,
  type ImportMode,
  type ImportPreview,
  type StoredEntries,
} from './importPlan'
import { parseImportFile } from './parseImportFile'

export interface ImportFile {
  fileName: string
  contents: ExportContents
  previewByMode: Record<ImportMode, ImportPreview>
}

export interface ImportExport {
  /** Opens the share sheet. Rejects with `fullAccessRequired` on the free tier. */
  exportFile(): Promise<'shared' | 'cancelled'>
  /** Resolves null when the picker is cancelled. Rejects with `ImportError` for a bad file. */
  pickImportFile(): Promise<ImportFile | null>
  /** When it rejects, nothing has changed, unless the `ImportError` is `rollbackFailed`. */
  applyImport(contents: ExportContents, mode: ImportMode): Promise<void>
}

interface ImportExportDependencies {
  services: Pick<Services, 'clock' | 'codec' | 'documentPicker' | 'shareSheet'>
  settings: SettingsStore
  dictionary: DictionaryStore
  presets: PresetsStore
}

export function createImportExport({
  services,
  settings,
  dictionary,
  presets,
}: ImportExportDependencies): ImportExport {
  const { clock, codec, documentPicker, shareSheet } = services

  function getStoredEntries(): StoredEntries {
    return {
      terms: dictionary.getState().terms,
      presets: presets.getState().presets,
    }
  }

  function getPreview(
    contents: ExportContents,
    mode: ImportMode
  ): ImportPreview {
    return planImport(getStoredEntries(), contents, mode, clock.getNow())
      .preview
  }

  return {
    async exportFile() {
      assertFullAccess(settings.getState().settings)
      const stored = getStoredEntries()
      return shareSheet.shareJsonFile(
        `shinroku-${lightFormat(clock.getNow(), 'yyyy-MM-dd')}.json`,
        formatExportFile(getExportContents(stored.terms, stored.presets))
      )
    },

    async pickImportFile() {
      const document = await documentPicker.pickJsonFile(MAX_FILE_SIZE_BYTES)
      if (document.status === 'cancelled') return null
      if (document.status === 'tooLarge')
        throw new ImportError({ kind: 'tooLarge' })
      const contents = parseImportFile(codec.decodeUtf8(document.bytes))
      const previewByMode = {
        merge: getPreview(contents, 'merge'),
        replace: getPreview(contents, 'replace'),
      }
      return { fileName: document.fileName, contents, previewByMode }
    },

    async applyImport(contents, mode) {
      const stored = getStoredEntries()
      const { result, preview } = planImport(
        stored,
        contents,
        mode,
        clock.getNow()
      )
      if (preview.exceedsLimit) throw new ImportError({ kind: 'exceedsLimit' })
      // The smaller record goes first, so that a nearly full disk can still take it back.
      await presets.getState().replacePresets(result.presets)
      try {
        await dictionary.getState().replaceTerms(result.terms)
      } catch (error) {
        await presets
          .getState()
          .replacePresets(stored.presets)
          .catch(() => {
            throw new ImportError({ kind: 'rollbackFailed' })
          })
        throw error
      }
    },
  }
}
