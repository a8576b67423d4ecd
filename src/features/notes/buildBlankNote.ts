import type { Note } from '@/types/note'
import { EMPTY_SOAP } from '@/types/soap'

/** The fields that come from the clock and the settings when a note is created. */
type CreationFields = Pick<
  Note,
  | 'id'
  | 'createdAt'
  | 'expiresAt'
  | 'retentionHours'
  | 'noHistory'
  | 'language'
  | 'speechEngine'
  | 'summaryAi'
  | 'serverUrl'
  | 'preset'
>

export function buildBlankNote(fields: CreationFields): Note {
  return {
    ...fields,
    setBackExpiresAt: null,
    hasBeenOpened: false,
    label: '',
    durationSec: 0,
    gaps: [],
    status: 'ready',
    failedStep: null,
    errorCode: null,
    audioPath: null,
    transcript: [],
    partialTranscript: [],
    transcribedUntilMs: 0,
    labelIssue: null,
    maskMap: [],
    soap: EMPTY_SOAP,
    summaryOrigin: null,
    acceptedLines: [],
    hasEdits: false,
    capturedLines: [],
    previousSummary: null,
    disclosures: [],
    flagCount: 0,
    copyStatus: 'notCopied',
  }
}
