import { z } from 'zod'

export const SOAP_KEYS = ['s', 'o', 'a', 'p'] as const
export type SoapKey = (typeof SOAP_KEYS)[number]

/** Each section holds one statement a line, or is empty when not discussed. */
export const soapSchema = z.object({
  s: z.string(),
  o: z.string(),
  a: z.string(),
  p: z.string(),
})
export type Soap = z.infer<typeof soapSchema>

export const EMPTY_SOAP: Soap = { s: '', o: '', a: '', p: '' }

/** A section's name in a preset and in a copied note. */
export const sectionNameSchema = z.enum(['S', 'O', 'A', 'P'])
export type SectionName = z.infer<typeof sectionNameSchema>

const SOAP_KEY_BY_SECTION_NAME = { S: 's', O: 'o', A: 'a', P: 'p' } as const

export function getSoapKey(sectionName: SectionName): SoapKey {
  return SOAP_KEY_BY_SECTION_NAME[sectionName]
}

export function mapSoap(
  soap: Soap,
  transform: (text: string, key: SoapKey) => string
): Soap {
  return {
    s: transform(soap.s, 's'),
    o: transform(soap.o, 'o'),
    a: transform(soap.a, 'a'),
    p: transform(soap.p, 'p'),
  }
}

/** Returns the trimmed, non-empty lines of a section. */
export function splitLines(sectionText: string): string[] {
  return sectionText
    .split(/\r?\n/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
}
