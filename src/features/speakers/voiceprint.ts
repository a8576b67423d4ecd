import type { Services } from '@/services'
import type { ModelFile } from '@/types/readyModels'
import { concatenateSamples, splitSamples } from './audioClip'
import { addPools, createPool, type EmbeddingPool } from './embeddingPool'
import { embedSubsegments } from './embedSubsegments'
import {
  BUFFER_SAMPLE_COUNT,
  startUtteranceDetector,
  type Utterance,
  type UtteranceDetector,
} from './utteranceDetector'

const MIN_SPEECH_SEC = 4

export type VoiceprintEngines = Pick<
  Services,
  'speakerEmbedder' | 'voiceActivityDetector'
>

async function findUtterances(
  detector: UtteranceDetector,
  samples: Float32Array
): Promise<Utterance[]> {
  const utterances: Utterance[] = []
  for (const buffer of splitSamples(samples, BUFFER_SAMPLE_COUNT)) {
    utterances.push(...(await detector.append(buffer)))
  }
  return [...utterances, ...(await detector.finish())]
}

/** Returns the embedding of the voice in `samples`, or null for too little speech. */
export async function computeVoiceprint(
  samples: Float32Array,
  { speakerEmbedder, voiceActivityDetector }: VoiceprintEngines,
  models: { speaker: ModelFile; voiceActivity: ModelFile }
): Promise<Float32Array | null> {
  const utterances = await findUtterances(
    await startUtteranceDetector(voiceActivityDetector, models.voiceActivity),
    samples
  )
  await speakerEmbedder.load(models.speaker.path)
  const pools: EmbeddingPool[] = []
  for (const utterance of utterances) {
    const subsegments = await embedSubsegments(speakerEmbedder, utterance)
    pools.push(...subsegments.map(({ pool }) => pool))
  }
  const speechSec = pools.reduce((sum, pool) => sum + pool.durationSec, 0)
  if (speechSec < MIN_SPEECH_SEC) return null

  // One long embedding rejects other voices best, while pooled subsegments resemble
  // what a visit is scored by. The voiceprint is half of each.
  const wholeEmbedding = await speakerEmbedder.computeEmbedding(
    concatenateSamples(utterances.map((utterance) => utterance.samples))
  )
  return pools.reduce(addPools, createPool(wholeEmbedding, speechSec)).sum
}
