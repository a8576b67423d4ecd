import { concatenateSamples } from '@/features/speakers/audioClip'
import {
  FRAME_SAMPLE_COUNT,
  measureFrameLevels,
} from '@/features/speakers/frameLevels'
import type {
  SampleRange,
  VoiceActivityDetector,
  VoiceActivityOptions,
} from '@/services/speech'
import { convertMsToSamples } from '@/types/audio'

const MIN_SPEECH_LEVEL_DB = -45

/** Takes any loud audio for speech. Like the phone library, it has no flush. */
export function createScriptedSpeechDetector(): VoiceActivityDetector {
  let loadedOptions: VoiceActivityOptions | null = null
  let remainder: Float32Array = new Float32Array()
  let position = 0
  let openRange: SampleRange | null = null

  function acceptFrame(levelDb: number, minSilenceSec: number): SampleRange[] {
    position += FRAME_SAMPLE_COUNT
    if (levelDb > MIN_SPEECH_LEVEL_DB) {
      const startSample =
        openRange?.startSample ?? position - FRAME_SAMPLE_COUNT
      openRange = { startSample, endSample: position }
    }
    const range = openRange
    const minSilenceSampleCount = convertMsToSamples(minSilenceSec * 1000)
    if (!range || position - range.endSample < minSilenceSampleCount) return []
    openRange = null
    return [range]
  }

  return {
    async load(_modelPath, options) {
      loadedOptions = options
    },
    async acceptSamples(samples) {
      if (!loadedOptions) throw new Error('The detector is not loaded')
      const { minSilenceSec } = loadedOptions
      const pending = concatenateSamples([remainder, samples])
      const frameEnd = pending.length - (pending.length % FRAME_SAMPLE_COUNT)
      remainder = pending.slice(frameEnd)
      const completedRanges = measureFrameLevels(
        pending.subarray(0, frameEnd)
      ).flatMap((levelDb) => acceptFrame(levelDb, minSilenceSec))
      return { isSpeechInProgress: openRange !== null, completedRanges }
    },
    async reset() {
      remainder = new Float32Array()
      position = 0
      openRange = null
    },
  }
}
