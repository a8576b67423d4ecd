import { z } from 'zod'

export const scannerProfileSchema = z.object({
  /** Whether each part starts with `n/m|`. */
  hasHeader: z.boolean(),
  lineSeparator: z.enum(['lf', 'crlf', 'cr', 'space', 'slash']),
  encoding: z.enum(['utf8', 'ascii', 'shiftJis']),
})
export type ScannerProfile = z.infer<typeof scannerProfileSchema>

export const STANDARD_SCANNER_PROFILE: ScannerProfile = {
  hasHeader: true,
  lineSeparator: 'lf',
  encoding: 'utf8',
}
