import { z } from 'zod'
import { getSoapKey, type SectionName } from '@/types/soap'

/** The model writes a list of statements for each section: `{"s": ["Cough"], "p": []}`. */
export function buildOutputSchema(
  sections: SectionName[]
): z.ZodType<Record<string, string[]>> {
  const entries = sections.map(
    (section) => [getSoapKey(section), z.array(z.string())] as const
  )
  return z.object(Object.fromEntries(entries))
}

/**
 * Returns the output schema as GBNF, with the sections in the preset's order.
 * It bounds no length, because a forced end would pass for a whole statement.
 */
export function buildOutputGrammar(sections: SectionName[]): string {
  const members = sections
    .map((section) => String.raw`"\"${getSoapKey(section)}\":" space list`)
    .join(' "," space ')
  return [
    `root ::= "{" ${members} "}"`,
    'list ::= "[" (statement ("," space statement)*)? "]"',
    String.raw`statement ::= "\"" ([^"\\\x00-\x1F\x7F] | "\\" ["\\])+ "\""`,
    'space ::= " "?',
  ].join('\n')
}
