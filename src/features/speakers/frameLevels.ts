import { convertMsToSamples } from '@/types/audio'
import { splitSamples } from './audioClip'

export const FRAME_MS = 20
export const FRAME_SAMPLE_COUNT = convertMsToSamples(FRAME_MS)

/** The power of digital silence, -100 dBFS, which keeps the logarithm finite. */
const MIN_POWER = 1e-10
/** A one-pole high-pass filter near 570 Hz, so that rumble does not hide pauses. */
const RUMBLE_COEFFICIENT = 0.2

function measureLevel(frame: Float32Array): number {
  const { length } = frame
  let rumble = frame[0] ?? 0
  let sumOfSquares = 0
  for (let index = 0; index < length; index++) {
    const filteredSample = (frame[index] ?? 0) - rumble
    rumble += RUMBLE_COEFFICIENT * filteredSample
    sumOfSquares += filteredSample * filteredSample
  }
  return 10 * Math.log10(sumOfSquares / length + MIN_POWER)
}

/** Returns the RMS level of each frame of `samples`, in dBFS. */
export function measureFrameLevels(samples: Float32Array): number[] {
  return splitSamples(samples, FRAME_SAMPLE_COUNT).map(measureLevel)
}
