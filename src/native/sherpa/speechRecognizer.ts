import type { ApiInterface, AsrModelConfig } from '@siteed/sherpa-onnx.rn'
import type { SpeechRecognizer } from '@/services/speech'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import type { PathResolver } from '../files/paths'
import { callSherpa, createModelLoader } from './sherpaCall'

const THREAD_COUNT = 2

export function createSpeechRecognizer(
  sherpa: Pick<ApiInterface, 'initAsr' | 'recognizeFromSamples'>,
  resolvePath: PathResolver
): SpeechRecognizer {
  const loadModel = createModelLoader('initAsr', (config: AsrModelConfig) =>
    sherpa.initAsr(config)
  )

  return {
    load: (files, language) =>
      loadModel({
        modelDir: resolvePath(''),
        modelFiles: { model: files.modelPath, tokens: files.tokensPath },
        modelType: 'sense_voice',
        language,
        // Inverse text normalisation writes digits and punctuation.
        useItn: true,
        streaming: false,
        numThreads: THREAD_COUNT,
        debug: false,
      }),

    async recognize(samples) {
      const { text = '' } = await callSherpa('recognizeFromSamples', () =>
        sherpa.recognizeFromSamples({
          sampleRate: SAMPLE_RATE_HZ,
          samples: Array.from(samples),
        })
      )
      return text.trim()
    },
  }
}
