import {
  addPools,
  findSpeakerIndex,
  scoreSameSpeaker,
  subtractPool,
  type EmbeddingPool,
} from './embeddingPool'
import type { Subsegment } from './embedSubsegments'
import { findBestPath } from './viterbi'

// Scores and costs are log-likelihoods.
const UNBROKEN_SWITCH_COST = 2.5
const PAUSE_SWITCH_COST = 0.5
const FULL_PAUSE_MS = 300
/** The score of a subsegment as the only speech of its speaker. */
const SOLE_SPEECH_SCORE = 0

/** Consecutive subsegments of one speaker. */
type SubsegmentGroup = Pick<Subsegment, 'startSample' | 'pool'>

/** A change of speaker is likelier the longer the pause. */
function getSwitchCost(pauseMs: number): number {
  const pauseFraction = Math.min(1, pauseMs / FULL_PAUSE_MS)
  return (
    UNBROKEN_SWITCH_COST +
    pauseFraction * (PAUSE_SWITCH_COST - UNBROKEN_SWITCH_COST)
  )
}

/** Scores `pool` against the rest of a pool that contains it. */
function scoreHeldOut(speakerPool: EmbeddingPool, pool: EmbeddingPool): number {
  return speakerPool === pool
    ? SOLE_SPEECH_SCORE
    : scoreSameSpeaker(subtractPool(speakerPool, pool), pool)
}

/**
 * Returns the score of each subsegment for each speaker. The subsegments are first
 * added to provisional pools, so that a voice not heard before has one too.
 */
function scoreSubsegments(
  subsegments: Subsegment[],
  knownPools: EmbeddingPool[]
): number[][] {
  const speakerPools = [...knownPools]
  const ownIndexes = subsegments.map(({ pool }) => {
    const index = findSpeakerIndex(speakerPools, pool)
    const speakerPool = speakerPools[index]
    speakerPools[index] = speakerPool ? addPools(speakerPool, pool) : pool
    return index
  })
  return subsegments.map(({ pool }, subsegmentIndex) =>
    speakerPools.map((speakerPool, index) =>
      index === ownIndexes[subsegmentIndex]
        ? scoreHeldOut(speakerPool, pool)
        : scoreSameSpeaker(speakerPool, pool)
    )
  )
}

/** Splits an utterance where the speaker changes, weighing voices against pauses. */
export function groupBySpeaker(
  subsegments: Subsegment[],
  knownPools: EmbeddingPool[]
): SubsegmentGroup[] {
  const scoreRows = scoreSubsegments(subsegments, knownPools)
  const path = findBestPath(
    subsegments.map(({ pauseBeforeMs }, index) => ({
      scores: scoreRows[index] ?? [],
      switchCost: getSwitchCost(pauseBeforeMs),
    }))
  )

  const groups: SubsegmentGroup[] = []
  subsegments.forEach(({ startSample, pool }, index) => {
    const group = groups.at(-1)
    if (group && path[index] === path[index - 1]) {
      group.pool = addPools(group.pool, pool)
    } else {
      groups.push({ startSample, pool })
    }
  })
  return groups
}
