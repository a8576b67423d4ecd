import { AppError } from '@/types/appError'
import {
  EMPTY_SOAP,
  mapSoap,
  splitLines,
  type SectionName,
  type Soap,
} from '@/types/soap'
import { parseJson } from '@/utils/parseJson'
import { buildOutputSchema } from './outputFormat'

/** A phrase, four times in a row. */
const REPEATED_PHRASE_PATTERN = /(.{10,60})(?: ?\1){3}/
const MAX_LINE_OCCURRENCE_COUNT = 2

// `Said \"no\"`
const STRING_CONTENT = String.raw`(?:[^"\\]|\\.)*`
// `"s":`
const SECTION_KEY = '"([soap])":'
// `"Cough"`, or `"Cou` at the end of the output so far
const STATEMENT = `"(${STRING_CONTENT})"?`
const OUTPUT_TOKEN_PATTERN = new RegExp(`${SECTION_KEY}|${STATEMENT}`, 'g')
// `], "o`, which is the start of a key and not of a statement
const INCOMPLETE_KEY_PATTERN = /(^\{|\], ?)"[soap]?"?$/

function isSectionLooping(sectionText: string): boolean {
  const occurrenceCounts = new Map<string, number>()
  return splitLines(sectionText).some((line) => {
    const occurrenceCount = (occurrenceCounts.get(line) ?? 0) + 1
    occurrenceCounts.set(line, occurrenceCount)
    return (
      occurrenceCount > MAX_LINE_OCCURRENCE_COUNT ||
      REPEATED_PHRASE_PATTERN.test(line)
    )
  })
}

function isLooping(soap: Soap): boolean {
  return Object.values(soap).some(isSectionLooping)
}

/** As `isLooping`, but ignores each last line, which may still grow into a different one. */
export function isPartialOutputLooping(partialSoap: Soap): boolean {
  return Object.values(partialSoap).some((sectionText) => {
    const lastLineIndex = sectionText.lastIndexOf('\n') + 1
    return (
      isSectionLooping(sectionText.slice(0, lastLineIndex)) ||
      REPEATED_PHRASE_PATTERN.test(sectionText.slice(lastLineIndex))
    )
  })
}

/** Reads the sections from any prefix of an output that follows the grammar. */
export function parsePartialOutput(text: string): Soap {
  const statementsByKey: Record<string, string[]> = {}
  let statements: string[] = []
  const matches = text
    .replace(INCOMPLETE_KEY_PATTERN, '')
    .matchAll(OUTPUT_TOKEN_PATTERN)
  for (const [, key, statement = ''] of matches) {
    if (key) {
      statements = []
      statementsByKey[key] = statements
    } else {
      statements.push(statement.replace(/\\(.)/g, '$1'))
    }
  }
  return joinStatements(statementsByKey)
}

function joinStatements(statementsByKey: Record<string, string[]>): Soap {
  return mapSoap(
    EMPTY_SOAP,
    (emptyText, key) => statementsByKey[key]?.join('\n') ?? emptyText
  )
}

/** Throws `outputIncomplete` for an output that is truncated, malformed or looping. */
export function parseOutput(text: string, sections: SectionName[]): Soap {
  const output = parseJson(text, buildOutputSchema(sections))
  if (output === null) {
    throw new AppError(
      'outputIncomplete',
      'The model output does not match the output schema'
    )
  }
  const soap = joinStatements(output)
  if (isLooping(soap)) {
    throw new AppError('outputIncomplete', 'The model output repeats itself')
  }
  return soap
}
