import { lightFormat } from 'date-fns/lightFormat'
import { assertFullAccess } from '@/features/billing/freeTier'
import type { DictionaryStore } from '@/features/dictionary/dictionaryStore'
import type { PresetsStore } from '@/features/presets/presetsStore'
import type { SettingsStore } from '@/features/settings/settingsStore'
import type { Services } from '@/services'
import { createId } from '@/utils/createId'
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
  /** Changes both terms and presets, or neither, even if a write fails or the app is terminated. */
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
  // An import's presets stay staged in storage until the presets are next written.
  presets.getState().adoptImport(dictionary.getState().importId)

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
      // Two records change together: the staged presets count only once the terms carry their id.
      const importId = createId()
      await presets
        .getState()
        .stageImport({ importId, presets: result.presets })
      await dictionary.getState().replaceTerms(result.terms, importId)
      presets.getState().adoptImport(importId)
    },
  }
}
