import type { EvidenceFlag } from '../evidenceTypes'
import type { SpokenMention } from '../transcript/transcriptIndex'

export interface Fault {
  flag: EvidenceFlag
  /** What was said instead, when the transcript contradicts the line. */
  spoken?: SpokenMention
}
