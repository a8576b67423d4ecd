import { convertMsToSamples } from '@/types/audio'
import { splitSamples } from './audioClip'

export const FRAME_MS = 20
export const FRAME_SAMPLE_COUNT = convertMsToSamples(FRAME_MS)

/** The power of digital silence, -100 dBFS, which keeps the logarithm finite. */
const MIN_POWER = 1e-10

function measureLevel(frame: Float32Array): number {
  let sumOfSquares = 0
  for (let index = 0; index < frame.length; index++) {
    const sample = frame[index] ?? 0
    sumOfSquares += sample * sample
  }
  return 10 * Math.log10(sumOfSquares / frame.length + MIN_POWER)
}

/** Returns the RMS level of each frame of `samples`, in dBFS. */
export function measureFrameLevels(samples: Float32Array): number[] {
  return splitSamples(samples, FRAME_SAMPLE_COUNT).map(measureLevel)
}
