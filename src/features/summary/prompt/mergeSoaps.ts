import { EMPTY_SOAP, mapSoap, splitLines, type Soap } from '@/types/soap'

/**
 * Joins each section of consecutive parts and drops exact repeats. A second
 * model pass could lose or alter a statement, and would have to run after Stop.
 */
export function mergeSoaps(soaps: Soap[]): Soap {
  return mapSoap(EMPTY_SOAP, (_, key) => {
    const lines = soaps.flatMap((soap) => splitLines(soap[key]))
    return [...new Set(lines)].join('\n')
  })
}
