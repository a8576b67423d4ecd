import type { ApiInterface, SpeakerIdModelConfig } from '@siteed/sherpa-onnx.rn'
import type { SpeakerEmbedder } from '@/services/speech'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import { splitPath, type PathResolver } from '../files/paths'
import { callSherpa, createModelLoader } from './sherpaCall'

type SpeakerLibrary = Pick<
  ApiInterface,
  | 'initSpeakerId'
  | 'resetSpeakerIdStream'
  | 'processSpeakerIdSamples'
  | 'computeSpeakerEmbedding'
>

export function createSpeakerEmbedder(
  sherpa: SpeakerLibrary,
  resolvePath: PathResolver
): SpeakerEmbedder {
  const loadModel = createModelLoader(
    'initSpeakerId',
    (config: SpeakerIdModelConfig) => sherpa.initSpeakerId(config)
  )

  return {
    load(modelPath) {
      const { directory, fileName } = splitPath(resolvePath(modelPath))
      return loadModel({ modelDir: directory, modelFile: fileName })
    },

    async computeEmbedding(samples) {
      // After "not enough audio" the stream keeps its samples for the next speaker.
      await callSherpa('resetSpeakerIdStream', () =>
        sherpa.resetSpeakerIdStream()
      )
      await callSherpa('processSpeakerIdSamples', () =>
        sherpa.processSpeakerIdSamples({
          sampleRate: SAMPLE_RATE_HZ,
          samples: Array.from(samples),
        })
      )
      const { embedding } = await callSherpa('computeSpeakerEmbedding', () =>
        sherpa.computeSpeakerEmbedding()
      )
      return Float32Array.from(embedding)
    },
  }
}
