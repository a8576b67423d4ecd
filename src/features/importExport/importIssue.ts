export type EntryList = 'terms' | 'presets'
export type EntryField =
  'heard' | 'corrected' | 'name' | 'instructions' | 'sections'

export interface EntryLocation {
  list: EntryList
  /** Counted from 1, as the clinician would. */
  entryNumber: number
  /** The start of the entry's own text, or empty when it has none. */
  label: string
}

/** Why an import failed. */
export type ImportIssue =
  | {
      kind:
        | 'tooLarge'
        | 'notUtf8'
        | 'notJson'
        | 'notExport'
        | 'newerVersion'
        | 'empty'
    }
  | { kind: 'exceedsLimit' }
  | { kind: 'tooManyEntries'; list: EntryList; entryCount: number }
  | (EntryLocation & { kind: 'invalidField'; field: EntryField })
  | (EntryLocation & { kind: 'conflict'; earlierEntryNumber: number })

export class ImportError extends Error {
  readonly issue: ImportIssue

  constructor(issue: ImportIssue) {
    super(`The import failed: ${issue.kind}`)
    this.name = 'ImportError'
    this.issue = issue
  }
}
