import { FRAME_MS } from './frameLevels'

const TARGET_PEAK_DB = -18
const MAX_GAIN_DB = 26
const PEAK_DECAY_DB_PER_SEC = 4

/** Takes consecutive buffers with their frame levels, and returns amplified copies. */
type GainControl = (samples: Float32Array, levels: number[]) => Float32Array

/** Raises quiet audio for the voice activity detector, which misses distant speech. */
export function createGainControl(): GainControl {
  let peakDb = -Infinity
  return (samples, levels) => {
    const decayDb = (PEAK_DECAY_DB_PER_SEC * levels.length * FRAME_MS) / 1000
    peakDb = Math.max(peakDb - decayDb, ...levels)
    const gainDb = Math.min(Math.max(TARGET_PEAK_DB - peakDb, 0), MAX_GAIN_DB)
    const gain = 10 ** (gainDb / 20)
    // A loop, because a callback for each sample is slow with no JIT.
    const amplifiedSamples = new Float32Array(samples.length)
    for (let index = 0; index < samples.length; index++) {
      amplifiedSamples[index] = (samples[index] ?? 0) * gain
    }
    return amplifiedSamples
  }
}
