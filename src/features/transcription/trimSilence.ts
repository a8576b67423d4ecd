import type { MeasuredClip } from '@/features/speakers/audioBacklog'
import { sliceClip, type AudioClip } from '@/features/speakers/audioClip'
import { FRAME_MS, FRAME_SAMPLE_COUNT } from '@/features/speakers/frameLevels'
import { findSounds } from '@/features/speakers/subsegments'
import type { SampleRange } from '@/services/speech'

const LEADING_FRAME_COUNT = 40 / FRAME_MS
const TRAILING_FRAME_COUNT = 100 / FRAME_MS

/** Returns `range` of `clip` from its first sound to its last; empty when it has none. */
export function trimSilence(clip: MeasuredClip, range: SampleRange): AudioClip {
  const convertToFrame = (offset: number): number =>
    Math.round((offset - clip.startSample) / FRAME_SAMPLE_COUNT)
  const convertToOffset = (frame: number): number =>
    range.startSample + frame * FRAME_SAMPLE_COUNT

  const sounds = findSounds(
    clip.levels.slice(
      convertToFrame(range.startSample),
      convertToFrame(range.endSample)
    )
  )
  const startFrame = sounds[0]?.startFrame ?? Infinity
  const endFrame = sounds.at(-1)?.endFrame ?? 0
  return sliceClip(sliceClip(clip, range), {
    startSample: convertToOffset(startFrame - LEADING_FRAME_COUNT),
    endSample: convertToOffset(endFrame + TRAILING_FRAME_COUNT),
  })
}
