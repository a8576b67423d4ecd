import type { SpeakerEmbedder } from '@/services/speech'
import type { Speaker } from '@/types/segment'
import type { SampleRange } from '@/services/speech'
import type { Utterance } from './utteranceDetector'
import { computeDotProduct, normalizeVector } from './vectors'

/** Speech of one speaker. The runs of an utterance cover it without gaps. */
export interface SpeakerRun extends SampleRange {
  /** Returns the current label, which later speech can change. */
  getSpeaker(): Speaker
}

export interface SpeakerTracker {
  findRuns(utterance: Utterance): Promise<SpeakerRun[]>
}

export function createSpeakerTracker(
  embedder: SpeakerEmbedder,
  voiceprint: Float32Array
): SpeakerTracker {
  return {
    async findRuns({ samples, startSample, endSample }) {
      const embedding = normalizeVector(
        await embedder.computeEmbedding(samples)
      )
      const speaker =
        computeDotProduct(embedding, voiceprint) >= 0.5
          ? 'clinician'
          : 'patient'
      return [{ startSample, endSample, getSpeaker: () => speaker }]
    },
  }
}
