import type { SpeakerTurn } from '@/features/speakers/speakerClusters'
import type { SpeakerRun } from '@/features/speakers/speakerTracker'
import type { Utterance } from '@/features/speakers/utteranceDetector'
import type { TimedText } from '@/services/speech'

/** Final text of one speaker, timed from the first sample of the session. */
export interface Phrase extends TimedText {
  /** Null when no speech was detected near the text. */
  turn: SpeakerTurn | null
  /** Whether no silence separates it from the previous phrase. */
  isContinuation: boolean
}

export interface LabelledUtterance extends Utterance {
  runs: SpeakerRun[]
}

/** What speech detection and labelling made of the latest audio. */
export interface SpeechAnalysis {
  utterances: LabelledUtterance[]
  /** No later utterance starts before this offset. */
  completedMs: number
}

export interface TranscriberUpdate {
  /** The phrases since the previous update. */
  phrases: Phrase[]
  partialText: string
  /** All text before this offset has been returned, and none after it. */
  transcribedUntilMs: number
}

/** The part of a session that differs between the two speech engines. */
export interface Transcriber {
  append(
    samples: Float32Array,
    analysis: SpeechAnalysis
  ): Promise<TranscriberUpdate>
  finish(analysis: SpeechAnalysis): Promise<Phrase[]>
  cancel(): Promise<void>
}
