import { concatenateSamples, splitSamples } from '@/features/speakers/audioClip'
import { BUFFER_SAMPLE_COUNT } from '@/features/speakers/utteranceDetector'

/** Regroups audio into buffers of one size, so that results do not depend on its source. */
interface BufferSplitter {
  /** Returns the whole buffers, and keeps the rest for the next call. */
  append(samples: Float32Array): Float32Array[]
  /** Returns the rest as one short buffer, or none. */
  finish(): Float32Array[]
}

export function createBufferSplitter(): BufferSplitter {
  let remainder: Float32Array = new Float32Array()
  return {
    append(samples) {
      const pending = concatenateSamples([remainder, samples])
      const endIndex = pending.length - (pending.length % BUFFER_SAMPLE_COUNT)
      remainder = pending.slice(endIndex)
      return splitSamples(pending.subarray(0, endIndex), BUFFER_SAMPLE_COUNT)
    },
    finish: () => splitSamples(remainder, BUFFER_SAMPLE_COUNT),
  }
}
