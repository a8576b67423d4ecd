import { convertSamplesToMs } from '@/types/audio'
import { FRAME_MS, measureFrameLevels } from './frameLevels'

const MIN_LEVEL_DB = -60
const MIN_LEVEL_ABOVE_FLOOR_DB = 10
/** Speech falls to the noise floor between syllables at least once in this time. */
const FLOOR_FRAME_COUNT = 2000 / FRAME_MS

/** Estimates the amount of speech from its level alone, with no model. */
interface SoundMeter {
  append(samples: Float32Array): void
  /** Returns the time spent well above the noise floor; steady noise counts for nothing. */
  getActiveMs(): number
}

export function createSoundMeter(): SoundMeter {
  const recentLevels: number[] = []
  let activeSampleCount = 0
  return {
    append(samples) {
      const levels = measureFrameLevels(samples)
      for (const levelDb of levels) {
        recentLevels.push(levelDb)
        if (recentLevels.length > FLOOR_FRAME_COUNT) recentLevels.shift()
        const floorDb = Math.min(...recentLevels)
        if (
          levelDb > Math.max(MIN_LEVEL_DB, floorDb + MIN_LEVEL_ABOVE_FLOOR_DB)
        ) {
          activeSampleCount += samples.length / levels.length
        }
      }
    },
    getActiveMs: () => convertSamplesToMs(activeSampleCount),
  }
}
