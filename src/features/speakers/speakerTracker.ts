import type { SampleRange, SpeakerEmbedder } from '@/services/speech'
import { embedSubsegments } from './embedSubsegments'
import { groupBySpeaker } from './speakerChanges'
import { createSpeakerClusters, type SpeakerTurn } from './speakerClusters'
import type { Utterance } from './utteranceDetector'

/** The part of an utterance that one turn covers. Runs cover it without gaps. */
export interface SpeakerRun extends SampleRange {
  turn: SpeakerTurn
}

/** Takes a visit's utterances in order, and finds who speaks when. */
export interface SpeakerTracker {
  findRuns(utterance: Utterance): Promise<SpeakerRun[]>
}

export function createSpeakerTracker(
  embedder: SpeakerEmbedder,
  voiceprint: Float32Array
): SpeakerTracker {
  const clusters = createSpeakerClusters(voiceprint)
  let lastTurn: SpeakerTurn | null = null

  return {
    async findRuns(utterance) {
      const subsegments = await embedSubsegments(embedder, utterance)
      const groups = groupBySpeaker(subsegments, clusters.getPools())
      const groupRuns = groups.map(({ startSample, pool }, index) => ({
        startSample,
        endSample: groups[index + 1]?.startSample ?? utterance.endSample,
        turn: clusters.addTurn(pool),
      }))
      clusters.refine()

      if (!utterance.isContinuation) lastTurn = null
      const runs: SpeakerRun[] = []
      for (const run of groupRuns) {
        if (!lastTurn || !clusters.joinTurns(lastTurn, run.turn)) {
          lastTurn = run.turn
        }
        const lastRun = runs.at(-1)
        if (lastRun?.turn === lastTurn) {
          lastRun.endSample = run.endSample
        } else {
          runs.push({ ...run, turn: lastTurn })
        }
      }
      return runs
    },
  }
}
