import { addScaledVector, computeDotProduct } from './vectors'
import { findMaxIndex } from './viterbi'

/** The duration at which half of an embedding's variance is the speaker's voice. */
const HALF_RELIABILITY_SEC = 1.3
/**
 * Between the cosines of long samples of one speaker (0.9) and of two (up to 0.5). It is
 * set high: a voice split in two still gets the right label, but two merged voices do not.
 */
const SAME_SPEAKER_COSINE = 0.7
/** The gap between those two cosines, over the variance of an observed cosine. */
const LOG_LIKELIHOOD_SCALE = 50
// The log odds against a new speaker, so that doubtful speech joins a known one. A
// visit nearly always has a second speaker, and seldom a third.
const SECOND_SPEAKER_COST = 1
const FURTHER_SPEAKER_COST = 4
/** A smaller pool can be a cough or a laugh, so it does not count as a speaker. */
const MIN_SPEAKER_SEC = 2

/** The duration-weighted sum of unit embeddings. */
export interface EmbeddingPool {
  sum: Float32Array
  sumLength: number
  durationSec: number
}

function buildPool(sum: Float32Array, durationSec: number): EmbeddingPool {
  return { sum, sumLength: Math.sqrt(computeDotProduct(sum, sum)), durationSec }
}

/** Throws when `embedding` is zero or not finite. */
export function createPool(
  embedding: Float32Array,
  durationSec: number
): EmbeddingPool {
  const { sumLength } = buildPool(embedding, durationSec)
  if (sumLength === 0 || !Number.isFinite(sumLength)) {
    throw new Error(`The embedding has length ${sumLength}`)
  }
  const zeros = new Float32Array(embedding.length)
  const sum = addScaledVector(zeros, embedding, durationSec / sumLength)
  return { sum, sumLength: durationSec, durationSec }
}

export function addPools(
  first: EmbeddingPool,
  second: EmbeddingPool
): EmbeddingPool {
  const sum = addScaledVector(first.sum, second.sum, 1)
  return buildPool(sum, first.durationSec + second.durationSec)
}

export function subtractPool(
  whole: EmbeddingPool,
  part: EmbeddingPool
): EmbeddingPool {
  const sum = addScaledVector(whole.sum, part.sum, -1)
  return buildPool(sum, whole.durationSec - part.durationSec)
}

export function computeCosine(
  first: EmbeddingPool,
  second: EmbeddingPool
): number {
  const lengthProduct = first.sumLength * second.sumLength
  return computeDotProduct(first.sum, second.sum) / lengthProduct
}

/** Returns the expected cosine between a pool and its speaker's true direction. */
function getReliability({ durationSec }: EmbeddingPool): number {
  return Math.sqrt(durationSec / (durationSec + HALF_RELIABILITY_SEC))
}

/**
 * Returns the log-likelihood ratio of one speaker against two. Short speech has a low
 * cosine with everyone, so it gets both a lower threshold and a smaller magnitude.
 */
export function scoreSameSpeaker(
  first: EmbeddingPool,
  second: EmbeddingPool
): number {
  const reliability = getReliability(first) * getReliability(second)
  const margin =
    computeCosine(first, second) - SAME_SPEAKER_COSINE * reliability
  return LOG_LIKELIHOOD_SCALE * reliability * margin
}

/** Returns the index of the speaker of `pool`, or `speakerPools.length` for a new one. */
export function findSpeakerIndex(
  speakerPools: EmbeddingPool[],
  pool: EmbeddingPool
): number {
  const scores = speakerPools.map((speakerPool) =>
    scoreSameSpeaker(speakerPool, pool)
  )
  const speakerCount = speakerPools.filter(
    ({ durationSec }) => durationSec >= MIN_SPEAKER_SEC
  ).length
  const newSpeakerCost =
    speakerCount < 2 ? SECOND_SPEAKER_COST : FURTHER_SPEAKER_COST
  return findMaxIndex([...scores, -newSpeakerCost])
}
