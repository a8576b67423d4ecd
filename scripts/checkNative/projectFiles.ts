import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

/** The files that the checks read. Paths use `/` and are relative to the project. */
export interface ProjectFiles {
  hasFile(filePath: string): boolean
  /** Returns `''` for a missing file, so that a check reports what it lacks. */
  readText(filePath: string): string
  /** Returns the path of every entry under `directory`, at any depth. */
  listEntries(directory: string): string[]
}

export const projectFiles: ProjectFiles = {
  hasFile: existsSync,
  readText: (filePath) =>
    existsSync(filePath) ? readFileSync(filePath, 'utf8') : '',
  listEntries: (directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((entry) =>
      path.posix.join(directory, ...entry.split(path.sep))
    ),
}

const COMMENT_PATTERN = new RegExp(
  [
    // <!-- XML -->
    '<!--[^]*?-->',
    // /* a block that starts a line */
    '^\\s*/\\*[^]*?\\*/',
    // A whole line after `//`, or after `#` and a space
    '^\\s*(?://|# ).*$',
  ].join('|'),
  'gm'
)

/** Reads a file without its comments, so that disabled code does not satisfy a check. */
export function readCode(files: ProjectFiles, filePath: string): string {
  return files.readText(filePath).replace(COMMENT_PATTERN, '')
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '')
}
