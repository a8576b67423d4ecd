import { z } from 'zod'
import { MAX_TERM_LENGTH } from '@/types/dictionaryTerm'
import { PRESET_RULES, TERM_RULES, type EntryRules } from './entryLists'
import { EXPORT_VERSION, type ExportContents } from './exportFile'
import { ImportError, type EntryLocation } from './importIssue'

/** What a UTF-8 decoder yields for text in another encoding: U+FFFD, or NUL for UTF-16. */
const UNDECODED_CHARACTERS = ['\ufffd', '\0']

const newerFileSchema = z.object({
  version: z.coerce.number().gt(EXPORT_VERSION),
})

const envelopeSchema = z.object({
  terms: z.array(z.unknown()).nullish(),
  presets: z.array(z.unknown()).nullish(),
})

function parseFileText(text: string): unknown {
  if (UNDECODED_CHARACTERS.some((character) => text.includes(character))) {
    throw new ImportError({ kind: 'notUtf8' })
  }
  // `trim` removes a byte-order mark too.
  const json = text.trim()
  if (json === '') throw new ImportError({ kind: 'empty' })
  try {
    return JSON.parse(json)
  } catch {
    throw new ImportError({ kind: 'notJson' })
  }
}

function locateEntry<Entry>(
  rules: EntryRules<Entry>,
  rawEntry: unknown,
  entryNumber: number
): EntryLocation {
  const [labelField] = rules.fields
  const labelled = z.object({ [labelField]: z.string() }).safeParse(rawEntry)
  const text = labelled.data?.[labelField] ?? ''
  const label = text.trim().slice(0, MAX_TERM_LENGTH)
  return { list: rules.list, entryNumber, label }
}

function parseEntry<Entry>(
  rules: EntryRules<Entry>,
  rawEntry: unknown,
  entryNumber: number
): Entry {
  const result = rules.schema.safeParse(rawEntry)
  if (result.success) return result.data
  const failedKey = result.error.issues[0]?.path[0]
  throw new ImportError({
    kind: 'invalidField',
    field: rules.fields.find((field) => field === failedKey) ?? rules.fields[0],
    ...locateEntry(rules, rawEntry, entryNumber),
  })
}

/** Drops an exact repetition, and refuses two entries that give one key different values. */
function parseEntries<Entry>(
  rules: EntryRules<Entry>,
  rawEntries: unknown[]
): Entry[] {
  const firstByKey = new Map<string, { entry: Entry; entryNumber: number }>()
  rawEntries.forEach((rawEntry, index) => {
    const entryNumber = index + 1
    const entry = parseEntry(rules, rawEntry, entryNumber)
    const key = rules.getKey(entry)
    const first = firstByKey.get(key)
    if (first === undefined) {
      firstByKey.set(key, { entry, entryNumber })
    } else if (!rules.hasSameValue(first.entry, entry)) {
      throw new ImportError({
        kind: 'conflict',
        earlierEntryNumber: first.entryNumber,
        ...locateEntry(rules, rawEntry, entryNumber),
      })
    }
  })
  return [...firstByKey.values()].map(({ entry }) => entry)
}

function assertEntryCount<Entry>(
  { list, maxCount }: EntryRules<Entry>,
  entryCount: number
): void {
  if (entryCount > maxCount) {
    throw new ImportError({ kind: 'tooManyEntries', list, entryCount })
  }
}

/** Validates the text of an exported file, or throws `ImportError`. Unknown keys are ignored. */
export function parseImportFile(text: string): ExportContents {
  const json = parseFileText(text)
  if (newerFileSchema.safeParse(json).success) {
    throw new ImportError({ kind: 'newerVersion' })
  }
  const envelope = envelopeSchema.safeParse(json).data
  if (!envelope?.terms && !envelope?.presets) {
    throw new ImportError({ kind: 'notExport' })
  }
  const rawTerms = envelope.terms ?? []
  const rawPresets = envelope.presets ?? []
  if (rawTerms.length + rawPresets.length === 0) {
    throw new ImportError({ kind: 'empty' })
  }
  assertEntryCount(TERM_RULES, rawTerms.length)
  assertEntryCount(PRESET_RULES, rawPresets.length)
  return {
    terms: parseEntries(TERM_RULES, rawTerms),
    presets: parseEntries(PRESET_RULES, rawPresets),
  }
}
