import type { ApiInterface, VadModelConfig } from '@siteed/sherpa-onnx.rn'
import type { VoiceActivityDetector } from '@/services/speech'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import { splitPath, type PathResolver } from '../files/paths'
import { callSherpa, createModelLoader } from './sherpaCall'

/** The window that Silero VAD was trained on, at 16 kHz. */
const WINDOW_SAMPLE_COUNT = 512

export function createVoiceActivityDetector(
  sherpa: Pick<ApiInterface, 'initVad' | 'acceptVadWaveform' | 'resetVad'>,
  resolvePath: PathResolver
): VoiceActivityDetector {
  const loadModel = createModelLoader('initVad', (config: VadModelConfig) =>
    sherpa.initVad(config)
  )

  return {
    load(modelPath, options) {
      const { directory, fileName } = splitPath(resolvePath(modelPath))
      // iOS reads these with `as? Float`, which silently takes the library's default
      // for a value, such as 0.3, that a 32-bit float cannot hold exactly.
      return loadModel({
        modelDir: directory,
        modelFile: fileName,
        threshold: Math.fround(options.threshold),
        minSilenceDuration: Math.fround(options.minSilenceSec),
        minSpeechDuration: Math.fround(options.minSpeechSec),
        maxSpeechDuration: Math.fround(options.maxSpeechSec),
        windowSize: WINDOW_SAMPLE_COUNT,
      })
    },

    async acceptSamples(samples) {
      const result = await callSherpa('acceptVadWaveform', () =>
        sherpa.acceptVadWaveform({
          sampleRate: SAMPLE_RATE_HZ,
          samples: Array.from(samples),
        })
      )
      return {
        isSpeechInProgress: result.isSpeechDetected,
        // `duration` is a sample count.
        completedRanges: result.segments.map(({ start, duration }) => ({
          startSample: start,
          endSample: start + duration,
        })),
      }
    },

    async reset() {
      await callSherpa('resetVad', () => sherpa.resetVad())
    },
  }
}
