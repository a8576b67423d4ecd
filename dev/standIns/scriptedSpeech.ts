import { joinTexts } from '@/features/transcription/joinTexts'
import type {
  SpeakerEmbedder,
  SpeechRecognizer,
  VoiceActivityDetector,
} from '@/services/speech'
import {
  decodeVoiceIndex,
  decodeWords,
  encodeSpeech,
  VOICE_COUNT,
} from './scriptedSpeechCodec'
import { createScriptedSpeechDetector } from './scriptedSpeechDetector'
import {
  createScriptedSystemEngine,
  type ScriptedSystemSpeechEngine,
} from './scriptedSpeechSystemEngine'

/** The dimension of the real speaker model, so that vector arithmetic costs the same. */
const EMBEDDING_DIMENSION = 192
const EMBEDDING_SAMPLE_STRIDE = 7

/** Speech engines that decode the words and the voice from `synthesize`'s audio. */
interface ScriptedSpeech {
  /** `voiceIndex` is from 0 to 15. No silence is added before the text. */
  synthesize(text: string, voiceIndex: number): Float32Array
  voiceActivityDetector: VoiceActivityDetector
  speechRecognizer: SpeechRecognizer
  speakerEmbedder: SpeakerEmbedder
  systemSpeechEngine: ScriptedSystemSpeechEngine
}

/** Counts the samples of each voice, so that two voices give a mixed vector. */
function computeVoiceHistogram(samples: Float32Array): Float32Array {
  const embedding = new Float32Array(EMBEDDING_DIMENSION)
  // Silence gets a direction of its own.
  embedding[VOICE_COUNT] = 1
  for (
    let index = 0;
    index < samples.length;
    index += EMBEDDING_SAMPLE_STRIDE
  ) {
    const sample = samples[index]
    if (!sample) continue
    const voiceIndex = decodeVoiceIndex(sample)
    embedding[voiceIndex] = (embedding[voiceIndex] ?? 0) + 1
  }
  return embedding
}

export function createScriptedSpeech(): ScriptedSpeech {
  return {
    synthesize: encodeSpeech,
    voiceActivityDetector: createScriptedSpeechDetector(),
    speechRecognizer: {
      load: async () => {},
      recognize: async (samples) =>
        joinTexts(decodeWords(samples).map(({ text }) => text)),
    },
    speakerEmbedder: {
      load: async () => {},
      computeEmbedding: async (samples) => computeVoiceHistogram(samples),
    },
    systemSpeechEngine: createScriptedSystemEngine(),
  }
}
