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
const UNBROKEN_SWITCH_COST = 3
const PAUSE_SWITCH_COST = 0.5
const FULL_PAUSE_MS = 300
const NEW_SPEAKER_SCORE = 0

/** Consecutive subsegments of one speaker. */
export interface SubsegmentGroup {
  startSample: number
  subsegments: Subsegment[]
  pool: EmbeddingPool
}

/** A change of speaker is likelier the longer the pause. */
function getSwitchCost({ pauseBeforeMs }: Subsegment): number {
  const pauseFraction = Math.min(1, pauseBeforeMs / FULL_PAUSE_MS)
  return (
    UNBROKEN_SWITCH_COST +
    pauseFraction * (PAUSE_SWITCH_COST - UNBROKEN_SWITCH_COST)
  )
}

function groupByBestPath(
  subsegments: Subsegment[],
  scoreSpeakers: (subsegment: Subsegment) => number[]
): SubsegmentGroup[] {
  const path = findBestPath(
    subsegments.map((subsegment) => ({
      scores: [...scoreSpeakers(subsegment), NEW_SPEAKER_SCORE],
      switchCost: getSwitchCost(subsegment),
    }))
  )
  const groups: SubsegmentGroup[] = []
  subsegments.forEach((subsegment, index) => {
    const { startSample, pool } = subsegment
    const group = groups.at(-1)
    if (group && path[index] === path[index - 1]) {
      group.subsegments.push(subsegment)
      group.pool = addPools(group.pool, pool)
    } else {
      groups.push({ startSample, subsegments: [subsegment], pool })
    }
  })
  return groups
}

/** Scores a subsegment against the rest of a pool that contains it. */
function scoreHeldOut(speakerPool: EmbeddingPool, pool: EmbeddingPool): number {
  return speakerPool === pool
    ? NEW_SPEAKER_SCORE
    : scoreSameSpeaker(subtractPool(speakerPool, pool), pool)
}

/**
 * Splits an utterance where the speaker changes. The first pass knows only
 * `knownPools`. The second also knows the voices that the first found in this
 * utterance, which is what finds a short reply from someone not heard before.
 */
export function groupBySpeaker(
  subsegments: Subsegment[],
  knownPools: EmbeddingPool[]
): SubsegmentGroup[] {
  const firstGroups = groupByBestPath(subsegments, ({ pool }) =>
    knownPools.map((knownPool) => scoreSameSpeaker(knownPool, pool))
  )

  const speakerPools = [...knownPools]
  const speakerIndexes = new Map<Subsegment, number>()
  for (const group of firstGroups) {
    const index = findSpeakerIndex(speakerPools, group.pool)
    const speakerPool = speakerPools[index]
    speakerPools[index] = speakerPool
      ? addPools(speakerPool, group.pool)
      : group.pool
    group.subsegments.forEach((member) => speakerIndexes.set(member, index))
  }

  return groupByBestPath(subsegments, (subsegment) =>
    speakerPools.map((speakerPool, index) =>
      index === speakerIndexes.get(subsegment)
        ? scoreHeldOut(speakerPool, subsegment.pool)
        : scoreSameSpeaker(speakerPool, subsegment.pool)
    )
  )
}
