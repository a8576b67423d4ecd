import { concatenateSamples } from '@/features/speakers/audioClip'
import { computeVoiceprint } from '@/features/speakers/voiceprint'
import {
  startTranscriptionSession,
  type TranscriptionOptions,
  type TranscriptionResult,
} from '@/features/transcription/transcriptionSession'
import { convertMsToSamples } from '@/types/audio'
import type { Segment } from '@/types/segment'
import type { VoiceProfile } from '@/types/voiceProfile'
import { createScriptedSpeech } from '../../dev/standIns/scriptedSpeech'
import { encodeSpeech } from '../../dev/standIns/scriptedSpeechCodec'

export const SPEECH_MODELS = {
  voiceActivity: { id: 'vad', path: 'vad.onnx' },
  recognizer: { modelPath: 'model.onnx', tokensPath: 'tokens.txt' },
  speaker: { id: 'speaker', path: 'speaker.onnx' },
  language: null,
}

/** Voice 0 is the clinician's. */
type ScriptLine = [voiceIndex: number, text: string, pauseMs?: number]

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(convertMsToSamples(durationMs))
}

/** Returns seeded white noise with `amplitude` as its peak. */
export function createNoise(
  durationMs: number,
  amplitude: number
): Float32Array {
  let state = 1
  return createSilence(durationMs).map(() => {
    state = (state * 48271) % 0x7fffffff
    return amplitude * (state / 0x40000000 - 1)
  })
}

export function synthesizeScript(lines: ScriptLine[]): Float32Array {
  return concatenateSamples(
    lines.flatMap(([voiceIndex, text, pauseMs = 0]) => [
      encodeSpeech(text, voiceIndex),
      createSilence(pauseMs),
    ])
  )
}

export function synthesizeEnrollment(voiceIndex = 0): Float32Array {
  return encodeSpeech('This is my ordinary voice. '.repeat(5), voiceIndex)
}

async function buildVoiceProfile(
  services: TranscriptionOptions['services'],
  samples: Float32Array
): Promise<VoiceProfile> {
  const embedding = await computeVoiceprint(samples, services, SPEECH_MODELS)
  if (!embedding) throw new Error('samples hold too little speech')
  return {
    id: 'voice',
    embedding,
    modelId: SPEECH_MODELS.speaker.id,
    createdAt: '2027-03-01T09:00:00.000Z',
    sampleSec: 20,
  }
}

/** The default is the downloadable engine, every model and a voiceprint of voice 0. */
export async function buildSessionOptions(
  overrides: Partial<TranscriptionOptions> = {}
): Promise<TranscriptionOptions> {
  return {
    services: createScriptedSpeech(),
    speechEngine: 'downloadable',
    language: 'en',
    readyModels: SPEECH_MODELS,
    voiceProfile: await buildVoiceProfile(
      createScriptedSpeech(),
      synthesizeEnrollment()
    ),
    startMs: 0,
    onUpdate: () => {},
    ...overrides,
  }
}

export async function transcribeSamples(
  samples: Float32Array,
  overrides: Partial<TranscriptionOptions> = {}
): Promise<TranscriptionResult> {
  const session = await startTranscriptionSession(
    await buildSessionOptions(overrides)
  )
  await session.append(samples)
  return session.finish()
}

export function formatSegments(segments: Segment[]): string[] {
  return segments.map(({ speaker, text }) => `${speaker}: ${text}`)
}
