import { SAMPLE_RATE_HZ } from '@/types/audio'

const LOW_LEVEL_DBFS = -45
const LOW_LEVEL_SAMPLE_COUNT = 5 * SAMPLE_RATE_HZ
const METER_FLOOR_DBFS = -55
const METER_CEILING_DBFS = -12

/** How many of the latest levels the meter draws. */
const METER_LEVEL_COUNT = 52

/** Returns the RMS level; digital silence is `-Infinity`. */
export function measureLevelDbfs(samples: Float32Array): number {
  let sumOfSquares = 0
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0
    sumOfSquares += sample * sample
  }
  return 10 * Math.log10(sumOfSquares / Math.max(samples.length, 1))
}

/** Returns how many consecutive samples have been quiet, after one more buffer. */
export function countQuietSamples(
  quietSampleCount: number,
  levelDbfs: number,
  bufferSampleCount: number
): number {
  return levelDbfs < LOW_LEVEL_DBFS ? quietSampleCount + bufferSampleCount : 0
}

export function isLevelTooLow(quietSampleCount: number): boolean {
  return quietSampleCount >= LOW_LEVEL_SAMPLE_COUNT
}

/** Returns the meter's levels, each from 0 to 1, with `levelDbfs` as the newest. */
export function appendMeterLevel(
  levels: number[],
  levelDbfs: number
): number[] {
  const level =
    (levelDbfs - METER_FLOOR_DBFS) / (METER_CEILING_DBFS - METER_FLOOR_DBFS)
  return [...levels, Math.min(Math.max(level, 0), 1)].slice(-METER_LEVEL_COUNT)
}
