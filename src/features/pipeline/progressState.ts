import type { MaskSpan } from '@/types/maskSpan'
import type { Segment } from '@/types/segment'
import type { Soap } from '@/types/soap'

export const PROGRESS_STEPS = [
  'transcribing',
  'labelling',
  'masking',
  'summarising',
  'copying',
  'preparingQr',
] as const
export type ProgressStep = (typeof PROGRESS_STEPS)[number]

export interface NoteProgress {
  step: ProgressStep
  /** True while transcription waits for the speech model's download. */
  isWaiting: boolean
  /** How much of the audio the speech engines have taken in. */
  processedMs: number
  /** The summary so far, masked. */
  partialSoap: Soap | null
}

export interface LiveTranscript {
  noteId: string
  segments: Segment[]
  partialText: string
  maskMap: MaskSpan[]
  /** True once live transcription has stopped; the rest is transcribed after Stop. */
  hasFailed: boolean
}

export interface ProgressState {
  progressByNoteId: Record<string, NoteProgress>
  liveTranscript: LiveTranscript | null
  /** The note that the clinician is waiting for on Record. */
  awaitedNoteId: string | null
  /** True after a recording that held no speech, until dismissed or the next visit. */
  hasSilentVisitNotice: boolean
  /** What went wrong when the last awaited note was copied and encoded. */
  deliveryIssue: 'clipboardFailed' | 'qrUnsupported' | null
}

/** The part of the pipeline store that its steps write. */
export interface ProgressStore {
  getState(): ProgressState
  subscribe(listener: () => void): () => void
  setState(changes: Partial<ProgressState>): void
}

export const INITIAL_PROGRESS_STATE: ProgressState = {
  progressByNoteId: {},
  liveTranscript: null,
  awaitedNoteId: null,
  hasSilentVisitNotice: false,
  deliveryIssue: null,
}

const INITIAL_NOTE_PROGRESS: NoteProgress = {
  step: 'transcribing',
  isWaiting: false,
  processedMs: 0,
  partialSoap: null,
}

export function setNoteProgress(
  progress: ProgressStore,
  noteId: string,
  changes: Partial<NoteProgress>
): void {
  const { progressByNoteId } = progress.getState()
  const current = progressByNoteId[noteId] ?? INITIAL_NOTE_PROGRESS
  progress.setState({
    progressByNoteId: {
      ...progressByNoteId,
      [noteId]: { ...current, ...changes },
    },
  })
}

export function clearNoteProgress(
  progress: ProgressStore,
  noteId: string
): void {
  const progressByNoteId = { ...progress.getState().progressByNoteId }
  delete progressByNoteId[noteId]
  progress.setState({ progressByNoteId })
}
