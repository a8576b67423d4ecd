import { FRAME_MS } from './frameLevels'
import { findQuietestFrame, smoothLevels, type FrameRange } from './pauses'

/** Below this an embedding says almost nothing about the speaker. */
export const MIN_FRAME_COUNT = 300 / FRAME_MS
const MAX_FRAME_COUNT = 1000 / FRAME_MS
/** A pause this long ends a subsegment of any length. */
const PAUSE_FRAME_COUNT = 160 / FRAME_MS
const MIN_SOUND_FRAME_COUNT = 100 / FRAME_MS
/** The silence threshold, as a fraction of the way from the noise floor to the peak. */
const SILENCE_FRACTION = 0.25
/** Limits the range for clean audio, in which breaths stand far above the floor. */
const MAX_DYNAMIC_RANGE_DB = 30

function getSilenceThreshold(levels: number[]): number {
  const sortedLevels = Float32Array.from(levels).sort()
  const getPercentile = (fraction: number): number =>
    sortedLevels[Math.floor(fraction * levels.length)] ?? 0
  const peakDb = getPercentile(0.95)
  const floorDb = Math.max(getPercentile(0.05), peakDb - MAX_DYNAMIC_RANGE_DB)
  return floorDb + SILENCE_FRACTION * (peakDb - floorDb)
}

export function getFrameCount({ startFrame, endFrame }: FrameRange): number {
  return endFrame - startFrame
}

/** Returns the stretches between pauses, without clicks. */
export function findSounds(levels: number[]): FrameRange[] {
  const thresholdDb = getSilenceThreshold(levels)
  const sounds: FrameRange[] = []
  levels.forEach((levelDb, frame) => {
    if (levelDb <= thresholdDb) return
    const sound = sounds.at(-1)
    if (sound && frame - sound.endFrame < PAUSE_FRAME_COUNT) {
      sound.endFrame = frame + 1
    } else {
      sounds.push({ startFrame: frame, endFrame: frame + 1 })
    }
  })
  return sounds.filter((sound) => getFrameCount(sound) >= MIN_SOUND_FRAME_COUNT)
}

function splitAtQuietFrames(
  range: FrameRange,
  smoothedLevels: number[]
): FrameRange[] {
  if (getFrameCount(range) <= MAX_FRAME_COUNT) return [range]
  const frame = findQuietestFrame(smoothedLevels, {
    startFrame: range.startFrame + MIN_FRAME_COUNT,
    endFrame: range.endFrame - MIN_FRAME_COUNT,
  })
  return [
    ...splitAtQuietFrames({ ...range, endFrame: frame }, smoothedLevels),
    ...splitAtQuietFrames({ ...range, startFrame: frame }, smoothedLevels),
  ]
}

/**
 * Splits an utterance wherever the speaker could change: at each pause, and at the
 * quietest points of unbroken speech. Returns at least one range.
 */
export function findSubsegments(levels: number[]): FrameRange[] {
  const sounds = findSounds(levels)
  const smoothedLevels = smoothLevels(levels)
  return (
    sounds.length > 0 ? sounds : [{ startFrame: 0, endFrame: levels.length }]
  ).flatMap((sound) => splitAtQuietFrames(sound, smoothedLevels))
}
