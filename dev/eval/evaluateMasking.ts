// Prints, for each document of a JSON Lines file, the ranges that the app replaces.
import { readFileSync } from 'node:fs'
import { findMaskedRanges, parseMaskingCases } from './maskingCases'

try {
  const [casesPath, ...extraArguments] = process.argv.slice(2)
  if (!casesPath || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s eval:masking -- CASES.jsonl')
  }
  for (const maskingCase of parseMaskingCases(
    readFileSync(casesPath, 'utf8')
  )) {
    const spans = findMaskedRanges(maskingCase)
    console.log(JSON.stringify({ id: maskingCase.id, spans }))
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 2
}
