import type { SampleRange } from '@/services/speech'
import { concatenateSamples, type AudioClip } from './audioClip'
import { FRAME_SAMPLE_COUNT } from './frameLevels'

export interface MeasuredClip extends AudioClip {
  /** The level of each frame, in dBFS. */
  levels: number[]
}

/** Recent audio, held in whole frames. */
interface AudioBacklog {
  /** Only the last call may pass a part of a frame. */
  append(samples: Float32Array, frameLevels: number[]): void
  getRange(): SampleRange
  getLevels(): number[]
  /** Removes and returns the frames before `endSample`, rounded up to a whole frame. */
  takeUntil(endSample: number): MeasuredClip
}

export function createAudioBacklog(): AudioBacklog {
  let parts: Float32Array[] = []
  const levels: number[] = []
  const range: SampleRange = { startSample: 0, endSample: 0 }

  return {
    append(samples, frameLevels) {
      parts.push(samples.slice())
      levels.push(...frameLevels)
      range.endSample += samples.length
    },
    getRange: () => ({ ...range }),
    getLevels: () => levels,
    takeUntil(endSample) {
      const { startSample } = range
      const frameCount = Math.ceil(
        Math.max(0, endSample - startSample) / FRAME_SAMPLE_COUNT
      )
      const allSamples = concatenateSamples(parts)
      const samples = allSamples.subarray(0, frameCount * FRAME_SAMPLE_COUNT)
      parts = [allSamples.subarray(samples.length)]
      range.startSample += samples.length
      return {
        startSample,
        endSample: range.startSample,
        samples,
        levels: levels.splice(0, frameCount),
      }
    },
  }
}
