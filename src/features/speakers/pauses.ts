import type { AudioClip } from './audioClip'
import { FRAME_SAMPLE_COUNT, measureFrameLevels } from './frameLevels'

const PAUSE_FRAME_COUNT = 10

/** Returns the offset of the middle of the quietest stretch of `clip`. */
export function findLongestPause(clip: AudioClip): number {
  const levels = measureFrameLevels(clip.samples)
  const sums = levels
    .slice(PAUSE_FRAME_COUNT)
    .map((_, index) =>
      levels
        .slice(index, index + PAUSE_FRAME_COUNT)
        .reduce((sum, level) => sum + level)
    )
  const frameIndex = sums.indexOf(Math.min(...sums)) + PAUSE_FRAME_COUNT / 2
  return clip.startSample + frameIndex * FRAME_SAMPLE_COUNT
}
