import type { Speaker } from '@/types/segment'
import {
  addPools,
  computeCosine,
  createPool,
  findSpeakerIndex,
  subtractPool,
  type EmbeddingPool,
} from './embeddingPool'
import { classifySpeaker } from './similarity'

/** The voiceprint may come from another room, so it counts for less than its length. */
const VOICEPRINT_WEIGHT_SEC = 4
// These two limits keep the work for an utterance constant, however long the visit.
const MAX_CLUSTER_COUNT = 6
const OPEN_TURN_COUNT = 12

interface Cluster {
  pool: EmbeddingPool
  turnCount: number
  speaker: Speaker
  /** The cluster that absorbed this one. */
  successor: Cluster | null
}

/** Unbroken speech of one speaker. */
export interface SpeakerTurn {
  /** Returns the current label, which later speech can change. */
  getSpeaker(): Speaker
}

interface Membership {
  pool: EmbeddingPool
  cluster: Cluster
}

/** Online clustering of turns. Recent turns are open: `refine` can still move them. */
interface SpeakerClusters {
  getPools(): EmbeddingPool[]
  addTurn(pool: EmbeddingPool): SpeakerTurn
  /** Joins two open turns of one cluster into `first`, and returns whether it did. */
  joinTurns(first: SpeakerTurn, second: SpeakerTurn): boolean
  /** Reassigns the open turns, merges clusters of one voice and updates the labels. */
  refine(): void
}

function createCluster(pool: EmbeddingPool, turnCount: number): Cluster {
  return { pool, turnCount, speaker: 'patient', successor: null }
}

function resolveCluster(cluster: Cluster): Cluster {
  return cluster.successor ? resolveCluster(cluster.successor) : cluster
}

export function createSpeakerClusters(
  voiceprint: Float32Array
): SpeakerClusters {
  const voiceprintPool = createPool(voiceprint, VOICEPRINT_WEIGHT_SEC)
  // Starting a cluster from the voiceprint attracts the clinician's first, short turns.
  const seededCluster = createCluster(voiceprintPool, 1)
  let clusters = [seededCluster]
  const openTurns = new Map<SpeakerTurn, Membership>()

  const getPools = (): EmbeddingPool[] => clusters.map(({ pool }) => pool)

  /** Adds `addition` to the cluster of the same voice, or as a new one, and returns that. */
  function insertCluster(addition: Cluster): Cluster {
    const match = clusters[findSpeakerIndex(getPools(), addition.pool)]
    if (!match) {
      clusters.push(addition)
      return addition
    }
    match.pool = addPools(match.pool, addition.pool)
    match.turnCount += addition.turnCount
    addition.successor = match
    return match
  }

  function reassignTurn(membership: Membership): void {
    const cluster = resolveCluster(membership.cluster)
    cluster.pool = subtractPool(cluster.pool, membership.pool)
    cluster.turnCount--
    clusters = clusters.filter(({ turnCount }) => turnCount > 0)
    membership.cluster = insertCluster(createCluster(membership.pool, 1))
  }

  function mergeClusters(): void {
    clusters.splice(1).forEach(insertCluster)
  }

  function labelCluster(cluster: Cluster): void {
    const isSeeded = cluster === seededCluster
    if (isSeeded && cluster.turnCount === 1) return
    // The label depends on the visit's speech alone, so the seed is taken out.
    const speechPool = isSeeded
      ? subtractPool(cluster.pool, voiceprintPool)
      : cluster.pool
    cluster.speaker = classifySpeaker(computeCosine(speechPool, voiceprintPool))
  }

  /** A dropped cluster keeps its label, and its turns close. */
  function dropSmallestClusters(): void {
    const otherClusters = clusters
      .slice(1)
      .sort((first, second) => second.pool.durationSec - first.pool.durationSec)
    clusters = [seededCluster, ...otherClusters].slice(0, MAX_CLUSTER_COUNT)
  }

  function closeTurns(): void {
    for (const [turn, { cluster }] of openTurns) {
      const isDropped = !clusters.includes(resolveCluster(cluster))
      if (isDropped || openTurns.size > OPEN_TURN_COUNT) openTurns.delete(turn)
    }
  }

  return {
    getPools,
    addTurn(pool) {
      const membership = {
        pool,
        cluster: insertCluster(createCluster(pool, 1)),
      }
      const turn = {
        getSpeaker: () => resolveCluster(membership.cluster).speaker,
      }
      openTurns.set(turn, membership)
      return turn
    },
    joinTurns(first, second) {
      const target = openTurns.get(first)
      const source = openTurns.get(second)
      if (!target || !source) return false
      const cluster = resolveCluster(target.cluster)
      if (cluster !== resolveCluster(source.cluster)) return false
      target.pool = addPools(target.pool, source.pool)
      cluster.turnCount--
      return openTurns.delete(second)
    },
    refine() {
      openTurns.forEach(reassignTurn)
      mergeClusters()
      clusters.forEach(labelCluster)
      dropSmallestClusters()
      closeTurns()
    },
  }
}
