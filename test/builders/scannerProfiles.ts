import {
  scannerProfileSchema,
  type ScannerProfile,
} from '@/types/scannerProfile'

const { encoding, lineSeparator } = scannerProfileSchema.shape

/** Every combination of scanner options. */
export const ALL_SCANNER_PROFILES: ScannerProfile[] = encoding.options.flatMap(
  (encoding) =>
    lineSeparator.options.flatMap((lineSeparator) =>
      [true, false].map((hasHeader) => ({ encoding, lineSeparator, hasHeader }))
    )
)
