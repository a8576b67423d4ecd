import type { BackgroundNotification } from '@/services/appLifecycle'
import type { RecordingGap } from '@/types/note'

export interface VisitOptions {
  label: string
  notification: BackgroundNotification
}

/** Where the recorder sends one visit. */
export interface Visit {
  noteId: string
  /** Rejects when audio could not be written; it then stays in memory. */
  append(samples: Float32Array): Promise<void>
  flush(): Promise<void>
  countUnwrittenSamples(): number
  addGap(gap: RecordingGap): Promise<void>
  /** Resolves once the note's processing has taken over. */
  finish(): Promise<void>
  discard(): Promise<void>
}

export type BeginVisit = (options: VisitOptions) => Promise<Visit>
