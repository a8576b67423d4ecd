import type { Language } from '@/types/language'
import type { RecognizerFiles } from '@/types/readyModels'

// Each engine is one stateful, global instance; callers make one call at a time.
// `load` does nothing when the same model is already loaded with the same options.

export interface VoiceActivityOptions {
  threshold: number
  minSilenceSec: number
  minSpeechSec: number
  maxSpeechSec: number
}

/** Offsets count the samples accepted since the last reset; the end is exclusive. */
export interface SampleRange {
  startSample: number
  endSample: number
}

export interface VoiceActivity {
  isSpeechInProgress: boolean
  completedRanges: SampleRange[]
}

/** It has no flush: silence completes a range that is in progress. */
export interface VoiceActivityDetector {
  load(modelPath: string, options: VoiceActivityOptions): Promise<void>
  acceptSamples(samples: Float32Array): Promise<VoiceActivity>
  reset(): Promise<void>
}

export interface SpeechRecognizer {
  load(files: RecognizerFiles, language: Language): Promise<void>
  recognize(samples: Float32Array): Promise<string>
}

export interface SpeakerEmbedder {
  load(modelPath: string): Promise<void>
  computeEmbedding(samples: Float32Array): Promise<Float32Array>
}

export type SystemSpeechStatus = 'available' | 'assetsMissing' | 'unavailable'

/** A word or phrase, timed from the first sample of the session. */
export interface TimedText {
  startMs: number
  endMs: number
  text: string
}

export interface SystemSpeechUpdate {
  /** Text that became final since the previous update. */
  finalTexts: TimedText[]
  /** The current guess at the speech after all final text. */
  partialText: string
}

/** The operating system's recogniser, strictly on the device. One session at a time. */
export interface SystemSpeechEngine {
  getStatus(language: Language): Promise<SystemSpeechStatus>
  /** Downloads the system's language assets. */
  installAssets(language: Language): Promise<void>
  /** Rejects with `systemSpeechUnavailable`. */
  startSession(language: Language): Promise<void>
  appendSamples(samples: Float32Array): Promise<SystemSpeechUpdate>
  /** Returns the text that no update has returned yet. */
  finishSession(): Promise<TimedText[]>
  cancelSession(): Promise<void>
}
