import { EMPTY_SOAP, mapSoap, splitLines, type Soap } from '@/types/soap'

/**
 * Joins each section of consecutive parts. A line that a later part repeats is
 * kept there, so that of two conflicting lines the lower is the later. A second
 * model pass could lose or alter a statement, and would have to run after Stop.
 */
export function mergeSoaps(soaps: Soap[]): Soap {
  return mapSoap(EMPTY_SOAP, (_, key) => {
    let lines: string[] = []
    for (const soap of soaps) {
      const partLines = splitLines(soap[key])
      lines = [
        ...lines.filter((line) => !partLines.includes(line)),
        ...partLines,
      ]
    }
    return lines.join('\n')
  })
}
