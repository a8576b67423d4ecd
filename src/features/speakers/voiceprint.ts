import type { SpeakerEmbedder } from '@/services/speech'
import type { ModelFile } from '@/types/readyModels'
import { createSoundMeter } from './soundMeter'
import { normalizeVector } from './vectors'

const MIN_SPEECH_MS = 5000

/**
 * Returns a unit vector, or null when `samples` hold too little speech. It avoids the
 * voice activity detector, whose state belongs to any transcription in progress.
 */
export async function computeVoiceprint(
  samples: Float32Array,
  embedder: SpeakerEmbedder,
  model: ModelFile
): Promise<Float32Array | null> {
  const soundMeter = createSoundMeter()
  soundMeter.append(samples)
  if (soundMeter.getActiveMs() < MIN_SPEECH_MS) return null
  await embedder.load(model.path)
  return normalizeVector(await embedder.computeEmbedding(samples))
}
