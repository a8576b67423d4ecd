import type { TFunction } from 'i18next'
import type { EvidenceFlag } from '@/features/evidence/evidenceTypes'

/** Returns the reason for `flag` in the clinician's words. */
export function describeFlag(flag: EvidenceFlag, t: TFunction): string {
  switch (flag.kind) {
    case 'sideConflict':
      return t(`note.flags.sideConflict.${flag.side}`)
    case 'negationConflict':
      return t(
        `note.flags.negationConflict.${flag.isNegatedInNote ? 'reported' : 'denied'}`,
        { finding: flag.finding }
      )
    default:
      return t(`note.flags.${flag.kind}`, { replace: flag })
  }
}
