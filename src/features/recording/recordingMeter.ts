import { SAMPLE_RATE_HZ } from '@/types/audio'
import {
  appendMeterLevel,
  countQuietSamples,
  measureLevelDbfs,
} from './audioLevel'

export const MAX_RECORDING_SEC = 90 * 60
const LIMIT_WARNING_SEC = 5 * 60

/** Derived from sample counts alone, because Android runs no timer in the background. */
export interface RecordingMeter {
  sampleCount: number
  quietSampleCount: number
  /** The latest levels from 0 to 1, oldest first. */
  levels: number[]
}

export const EMPTY_METER: RecordingMeter = {
  sampleCount: 0,
  quietSampleCount: 0,
  levels: [],
}

export function advanceMeter(
  meter: RecordingMeter,
  samples: Float32Array
): RecordingMeter {
  const levelDbfs = measureLevelDbfs(samples)
  return {
    sampleCount: meter.sampleCount + samples.length,
    quietSampleCount: countQuietSamples(
      meter.quietSampleCount,
      levelDbfs,
      samples.length
    ),
    levels: appendMeterLevel(meter.levels, levelDbfs),
  }
}

export function getElapsedSec({ sampleCount }: RecordingMeter): number {
  return Math.floor(sampleCount / SAMPLE_RATE_HZ)
}

export function countSamplesUntilLimit({
  sampleCount,
}: RecordingMeter): number {
  return MAX_RECORDING_SEC * SAMPLE_RATE_HZ - sampleCount
}

/** Returns the minutes left, rounded up, or null while the limit is not near. */
export function getLimitWarningMinutes(meter: RecordingMeter): number | null {
  const remainingSec = MAX_RECORDING_SEC - getElapsedSec(meter)
  return remainingSec <= LIMIT_WARNING_SEC ? Math.ceil(remainingSec / 60) : null
}
