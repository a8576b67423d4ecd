import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildTerms } from '../../../test/builders/buildTerms'
import { formatExportFile, type ExportContents } from './exportFile'
import { ImportError } from './importIssue'
import { parseImportFile } from './parseImportFile'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 }
const TERM = { heard: '新房再動', corrected: '心房細動' }
const PRESET = {
  name: 'Review',
  instructions: 'Be brief.\nList doses.',
  sections: ['P' as const, 'A' as const],
}
const CONTENTS: ExportContents = { terms: [TERM], presets: [PRESET] }
const CLEAN_TEXT = formatExportFile(CONTENTS)

function findIssue(file: unknown) {
  try {
    parseImportFile(typeof file === 'string' ? file : JSON.stringify(file))
    return null
  } catch (error) {
    if (error instanceof ImportError) return error.issue
    throw error
  }
}

describe('accepted files', () => {
  it.each([
    ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
    [
      'CRLF line ends',
      CLEAN_TEXT.replaceAll('\n', '\r\n').replaceAll('\\n', '\\r\\n'),
    ],
    [
      'unknown keys',
      JSON.stringify({
        app: 1,
        terms: [{ ...TERM, id: 7 }],
        presets: [{ ...PRESET, isDefault: true }],
      }),
    ],
    [
      'stray spaces',
      JSON.stringify({
        terms: [{ heard: ' 新房再動\u3000', corrected: '\t心房細動 ' }],
        presets: [
          {
            name: ' Review ',
            instructions: ` ${PRESET.instructions}\n`,
            sections: [' P', 'a '],
          },
        ],
      }),
    ],
    [
      'a repeated entry',
      JSON.stringify({ terms: [TERM, TERM], presets: [PRESET, PRESET] }),
    ],
  ])('reads a file with %s like a clean one', (_name, text) => {
    expect(parseImportFile(text)).toEqual(CONTENTS)
  })

  it('gives a preset with only a name all four sections', () => {
    expect(parseImportFile('{"presets": [{"name": "Short"}]}')).toEqual({
      terms: [],
      presets: [
        { name: 'Short', instructions: '', sections: ['S', 'O', 'A', 'P'] },
      ],
    })
  })

  it('reads back any terms that it exported', () => {
    const termText = fc.string({
      unit: fc.constantFrom(...'a"\\/{薬𠮷<'),
      minLength: 1,
      maxLength: 20,
    })
    const terms = fc.uniqueArray(
      fc.record({ heard: termText, corrected: termText }),
      {
        minLength: 1,
        selector: ({ heard }) => heard,
      }
    )
    fc.assert(
      fc.property(terms, (terms) => {
        expect(
          parseImportFile(formatExportFile({ terms, presets: [] })).terms
        ).toEqual(terms)
      }),
      PROPERTY_OPTIONS
    )
  })
})

describe('refused files', () => {
  it.each([
    ['notJson', CLEAN_TEXT.slice(0, 40)],
    ['empty', ''],
    ['notUtf8', CLEAN_TEXT.replace('新', '\ufffd')],
    ['notExport', { name: 'a package' }],
    ['notExport', [TERM]],
    ['notExport', { terms: 'none' }],
    ['newerVersion', { version: 2, terms: { byId: {} } }],
    ['empty', { terms: [], presets: [] }],
  ])('reports %s for case %#', (kind, file) => {
    expect(findIssue(file)).toEqual({ kind })
  })

  it('names the term and the field at fault', () => {
    expect(
      findIssue({
        terms: [TERM, { heard: 'a fib', corrected: 'x'.repeat(41) }],
      })
    ).toEqual({
      kind: 'invalidField',
      list: 'terms',
      entryNumber: 2,
      label: 'a fib',
      field: 'corrected',
    })
  })

  it('names the preset with an unknown section', () => {
    expect(
      findIssue({ presets: [{ ...PRESET, sections: ['S', 'X'] }] })
    ).toMatchObject({
      list: 'presets',
      entryNumber: 1,
      label: 'Review',
      field: 'sections',
    })
  })

  it('names both entries that correct one text differently', () => {
    const terms = [
      { heard: 'af', corrected: 'AF' },
      TERM,
      { heard: 'ＡＦ', corrected: 'flutter' },
    ]

    expect(findIssue({ terms })).toMatchObject({
      kind: 'conflict',
      entryNumber: 3,
      earlierEntryNumber: 1,
    })
  })

  it.each([
    ['terms', 20_001],
    ['presets', 501],
  ])('counts the %s before it validates any', (list, entryCount) => {
    expect(findIssue({ [list]: Array(entryCount).fill(null) })).toEqual({
      kind: 'tooManyEntries',
      list,
      entryCount,
    })
  })

  it('accepts exactly 20,000 terms', () => {
    expect(findIssue({ terms: buildTerms(20_000) })).toBeNull()
  })

  it('throws only ImportError, whatever the entries hold', () => {
    const entries = fc.array(
      fc.oneof(
        fc.jsonValue(),
        fc.record({ heard: fc.jsonValue(), name: fc.jsonValue() })
      )
    )
    fc.assert(
      fc.property(
        fc.record({
          version: fc.jsonValue(),
          terms: entries,
          presets: entries,
        }),
        (file) => {
          expect(() => findIssue(file)).not.toThrow()
        }
      ),
      PROPERTY_OPTIONS
    )
  })
})
