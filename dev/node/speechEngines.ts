import { existsSync } from 'node:fs'
import sherpaOnnx, {
  type OfflineRecognizer,
  type SpeakerEmbeddingExtractor,
  type Vad,
} from 'sherpa-onnx-node'
import type { Services } from '@/services'
import type {
  SampleRange,
  SpeakerEmbedder,
  SpeechRecognizer,
  VoiceActivityDetector,
} from '@/services/speech'
import { AppError } from '@/types/appError'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import { ensureRecognizerModel, ensureVoiceActivityModel } from './speechModels'

const VAD_WINDOW_SAMPLE_COUNT = 512
const VAD_BUFFER_SIZE_SEC = 60

export type NodeSpeechEngines = Pick<
  Services,
  'voiceActivityDetector' | 'speechRecognizer' | 'speakerEmbedder'
>

function requireLoaded<Engine>(engine: Engine | null, name: string): Engine {
  if (!engine) throw new Error(`The ${name} is not loaded`)
  return engine
}

function createVoiceActivityDetector(): VoiceActivityDetector {
  let loadedVad: Vad | null = null
  let loadedOptionsJson = ''
  return {
    async load(_modelPath, options) {
      if (JSON.stringify(options) === loadedOptionsJson) return
      const sileroVad = {
        model: await ensureVoiceActivityModel(),
        threshold: options.threshold,
        minSilenceDuration: options.minSilenceSec,
        minSpeechDuration: options.minSpeechSec,
        maxSpeechDuration: options.maxSpeechSec,
        windowSize: VAD_WINDOW_SAMPLE_COUNT,
      }
      loadedVad = new sherpaOnnx.Vad(
        { sileroVad, sampleRate: SAMPLE_RATE_HZ, numThreads: 1 },
        VAD_BUFFER_SIZE_SEC
      )
      loadedOptionsJson = JSON.stringify(options)
    },
    async acceptSamples(samples) {
      const vad = requireLoaded(loadedVad, 'voice activity detector')
      vad.acceptWaveform(samples)
      const completedRanges: SampleRange[] = []
      for (; !vad.isEmpty(); vad.pop()) {
        const segment = vad.front()
        completedRanges.push({
          startSample: segment.start,
          endSample: segment.start + segment.samples.length,
        })
      }
      return { isSpeechInProgress: vad.isDetected(), completedRanges }
    },
    async reset() {
      loadedVad?.reset()
    },
  }
}

function createSpeechRecognizer(): SpeechRecognizer {
  let loadedRecognizer: OfflineRecognizer | null = null
  return {
    async load(_files, language) {
      if (language !== 'en') {
        throw new AppError(
          'transcriptionFailed',
          `Moonshine recognises only language=en, got ${language}`
        )
      }
      if (loadedRecognizer) return
      const { tokens, ...moonshine } = await ensureRecognizerModel()
      loadedRecognizer = new sherpaOnnx.OfflineRecognizer({
        modelConfig: { moonshine, tokens, numThreads: 1 },
      })
    },
    async recognize(samples) {
      const recognizer = requireLoaded(loadedRecognizer, 'speech recogniser')
      const stream = recognizer.createStream()
      stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE_HZ })
      return (await recognizer.decodeAsync(stream)).text
    },
  }
}

function createSpeakerEmbedder(modelPath?: string): SpeakerEmbedder {
  let loadedExtractor: SpeakerEmbeddingExtractor | null = null
  return {
    async load() {
      if (!modelPath || !existsSync(modelPath)) {
        throw new Error(
          `SPEAKER_MODEL_PATH must name a CAM++ ONNX file, got ${modelPath}`
        )
      }
      loadedExtractor ??= new sherpaOnnx.SpeakerEmbeddingExtractor({
        model: modelPath,
        numThreads: 1,
      })
    },
    async computeEmbedding(samples) {
      const extractor = requireLoaded(loadedExtractor, 'speaker embedder')
      const stream = extractor.createStream()
      stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE_HZ })
      stream.inputFinished()
      return extractor.compute(stream)
    },
  }
}

/**
 * Real engines on the core that the phone uses. They ignore the app's model paths:
 * Silero VAD and Moonshine come from the model cache, CAM++ from `speakerModelPath`.
 */
export function createNodeSpeechEngines(
  speakerModelPath = process.env.SPEAKER_MODEL_PATH
): NodeSpeechEngines {
  return {
    voiceActivityDetector: createVoiceActivityDetector(),
    speechRecognizer: createSpeechRecognizer(),
    speakerEmbedder: createSpeakerEmbedder(speakerModelPath),
  }
}
