import { concatenateSamples, splitSamples } from '@/features/speakers/audioClip'
import { FRAME_SAMPLE_COUNT } from '@/features/speakers/frameLevels'
import type {
  SampleRange,
  VoiceActivityDetector,
  VoiceActivityOptions,
} from '@/services/speech'
import { convertMsToSamples } from '@/types/audio'

/** -45 dBFS. */
const MIN_SPEECH_POWER = 10 ** -4.5

/** A tone changes little between samples; noise of the same level changes a lot. */
function isLoudTone(frame: Float32Array): boolean {
  let energy = 0
  let differenceEnergy = 0
  let previousSample = frame[0] ?? 0
  for (let index = 0; index < frame.length; index++) {
    const sample = frame[index] ?? 0
    energy += sample * sample
    differenceEnergy += (sample - previousSample) * (sample - previousSample)
    previousSample = sample
  }
  return energy / frame.length > MIN_SPEECH_POWER && differenceEnergy < energy
}

/** Takes any loud tone for speech. Like the phone library, it has no flush. */
export function createScriptedSpeechDetector(): VoiceActivityDetector {
  let loadedOptions: VoiceActivityOptions | null = null
  let remainder: Float32Array = new Float32Array()
  let position = 0
  let openRange: SampleRange | null = null

  function acceptFrame(
    isSpeech: boolean,
    minSilenceSec: number
  ): SampleRange[] {
    position += FRAME_SAMPLE_COUNT
    if (isSpeech) {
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
      const completedRanges = splitSamples(
        pending.subarray(0, frameEnd),
        FRAME_SAMPLE_COUNT
      ).flatMap((frame) => acceptFrame(isLoudTone(frame), minSilenceSec))
      return { isSpeechInProgress: openRange !== null, completedRanges }
    },
    async reset() {
      remainder = new Float32Array()
      position = 0
      openRange = null
    },
  }
}
