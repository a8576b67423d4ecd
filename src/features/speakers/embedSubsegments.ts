import type { SpeakerEmbedder } from '@/services/speech'
import { createPool, type EmbeddingPool } from './embeddingPool'
import { FRAME_MS, FRAME_SAMPLE_COUNT } from './frameLevels'
import type { FrameRange } from './pauses'
import { findSubsegments, getFrameCount, MIN_FRAME_COUNT } from './subsegments'
import type { Utterance } from './utteranceDetector'

/** Keeps the soft consonants that fall below the silence threshold. */
const MARGIN_FRAME_COUNT = 3

/** Up to a second of speech, taken to be from one speaker. */
export interface Subsegment {
  /** The middle of the pause before it, or the start of the utterance. */
  startSample: number
  pauseBeforeMs: number
  pool: EmbeddingPool
}

function sliceWithMargin(
  samples: Float32Array,
  range: FrameRange
): Float32Array {
  const marginFrameCount = Math.max(
    MARGIN_FRAME_COUNT,
    Math.ceil((MIN_FRAME_COUNT - getFrameCount(range)) / 2)
  )
  return samples.subarray(
    Math.max(0, range.startFrame - marginFrameCount) * FRAME_SAMPLE_COUNT,
    (range.endFrame + marginFrameCount) * FRAME_SAMPLE_COUNT
  )
}

/** Embeds the speech of `utterance` once, in parts that can be pooled in any grouping. */
export async function embedSubsegments(
  embedder: SpeakerEmbedder,
  utterance: Utterance
): Promise<Subsegment[]> {
  const subsegments: Subsegment[] = []
  let previousEndFrame = 0
  for (const range of findSubsegments(utterance.levels)) {
    const embedding = await embedder.computeEmbedding(
      sliceWithMargin(utterance.samples, range)
    )
    const boundaryFrame =
      subsegments.length === 0
        ? 0
        : Math.round((previousEndFrame + range.startFrame) / 2)
    subsegments.push({
      startSample: utterance.startSample + boundaryFrame * FRAME_SAMPLE_COUNT,
      pauseBeforeMs: (range.startFrame - previousEndFrame) * FRAME_MS,
      pool: createPool(embedding, (getFrameCount(range) * FRAME_MS) / 1000),
    })
    previousEndFrame = range.endFrame
  }
  return subsegments
}
