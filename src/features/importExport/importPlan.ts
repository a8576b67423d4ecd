import type { DictionaryTerm } from '@/types/dictionaryTerm'
import { DEFAULT_PRESET, type Preset } from '@/types/preset'
import { createId } from '@/utils/createId'
import { PRESET_RULES, TERM_RULES, type EntryRules } from './entryLists'
import { getExportContents, type ExportContents } from './exportFile'

export type ImportMode = 'merge' | 'replace'

export interface ChangeCounts {
  addedCount: number
  /** Entries on the device whose value the file overwrites. */
  updatedCount: number
  removedCount: number
}

export interface ImportPreview {
  terms: ChangeCounts
  presets: ChangeCounts
  /** True when the result would hold more terms or presets than a file may. */
  exceedsLimit: boolean
}

export interface StoredEntries {
  terms: DictionaryTerm[]
  presets: Preset[]
}

interface Comparison<Stored, Entry> {
  added: Entry[]
  /** Every stored entry, with the file's entry of the same key when there is one. */
  pairs: { stored: Stored; imported: Entry | undefined; isUpdated: boolean }[]
}

function compareEntries<Entry, Stored extends Entry>(
  rules: EntryRules<Entry>,
  storedEntries: Stored[],
  importedEntries: Entry[]
): Comparison<Stored, Entry> {
  const unmatchedByKey = new Map(
    importedEntries.map((entry) => [rules.getKey(entry), entry])
  )
  const pairs = storedEntries.map((stored) => {
    const key = rules.getKey(stored)
    const imported = unmatchedByKey.get(key)
    unmatchedByKey.delete(key)
    const isUpdated =
      imported !== undefined && !rules.hasSameValue(stored, imported)
    return { stored, imported, isUpdated }
  })
  return { added: [...unmatchedByKey.values()], pairs }
}

function countChanges<Entry>(
  { added, pairs }: Comparison<Entry, Entry>,
  mode: ImportMode
): ChangeCounts {
  return {
    addedCount: added.length,
    updatedCount: pairs.filter(({ isUpdated }) => isUpdated).length,
    removedCount:
      mode === 'merge' ? 0 : pairs.filter(({ imported }) => !imported).length,
  }
}

/** Replacing resets the default preset when the file does not hold it. It is never removed. */
function getImportedPresets(
  contents: ExportContents,
  mode: ImportMode
): ExportContents['presets'] {
  // Of two entries with one key, `compareEntries` takes the later.
  return mode === 'replace'
    ? [DEFAULT_PRESET, ...contents.presets]
    : contents.presets
}

/** Returns what the device holds after the import, and how that differs from `stored`. */
export function planImport(
  stored: StoredEntries,
  contents: ExportContents,
  mode: ImportMode,
  now: Date
): { result: StoredEntries; preview: ImportPreview } {
  const terms = compareEntries(TERM_RULES, stored.terms, contents.terms)
  const presets = compareEntries(
    PRESET_RULES,
    stored.presets,
    getImportedPresets(contents, mode)
  )
  const isKept = ({ imported }: { imported: unknown }): boolean =>
    mode === 'merge' || imported !== undefined
  const updatedAt = now.toISOString()

  const result: StoredEntries = {
    terms: [
      ...terms.added.map((term) => ({ id: createId(), ...term, updatedAt })),
      ...terms.pairs
        .filter(isKept)
        .map(({ stored, imported, isUpdated }) =>
          isUpdated ? { ...stored, ...imported, updatedAt } : stored
        ),
    ],
    presets: [
      ...presets.pairs.filter(isKept).map(({ stored, imported }) => ({
        ...stored,
        ...imported,
        name: stored.name,
      })),
      ...presets.added.map((preset) => ({
        id: createId(),
        ...preset,
        isDefault: false,
      })),
    ],
  }
  const exportable = getExportContents(result.terms, result.presets)
  return {
    result,
    preview: {
      terms: countChanges(terms, mode),
      presets: countChanges(presets, mode),
      exceedsLimit:
        exportable.terms.length > TERM_RULES.maxCount ||
        exportable.presets.length > PRESET_RULES.maxCount,
    },
  }
}
