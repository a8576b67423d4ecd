/** All audio in the app is mono at this rate, as floats from -1 to 1. */
export const SAMPLE_RATE_HZ = 16_000

export function convertSamplesToMs(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE_HZ)
}

export function convertMsToSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000)
}
