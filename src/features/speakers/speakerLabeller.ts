import type { ReadyModels } from '@/types/readyModels'
import type { LabelIssue } from '@/types/segment'
import type { VoiceProfile } from '@/types/voiceProfile'
import type { SpeakerTurn } from './speakerClusters'
import {
  createSpeakerTracker,
  type SpeakerRun,
  type SpeakerTracker,
} from './speakerTracker'
import type { Utterance } from './utteranceDetector'
import type { VoiceprintEngines } from './voiceprint'

const UNKNOWN_TURN: SpeakerTurn = { getSpeaker: () => 'unknown' }

export interface LabellerOptions {
  services: VoiceprintEngines
  readyModels: ReadyModels
  voiceProfile: VoiceProfile | null
}

/** Finds speaker runs when it can. It never rejects, so that transcription continues. */
interface SpeakerLabeller {
  findRuns(utterance: Utterance): Promise<SpeakerRun[]>
  /** While this is not null, every run is `unknown`, including earlier ones. */
  getLabelIssue(): LabelIssue | null
}

async function startTracker({
  services: { speakerEmbedder },
  readyModels: { speaker },
  voiceProfile,
}: LabellerOptions): Promise<SpeakerTracker | LabelIssue> {
  if (!voiceProfile) return 'noVoiceprint'
  if (!speaker) return 'speakerModelMissing'
  // Embeddings of two models are not comparable, so the voice must be registered again.
  if (voiceProfile.modelId !== speaker.id) return 'noVoiceprint'
  try {
    await speakerEmbedder.load(speaker.path)
    return createSpeakerTracker(speakerEmbedder, voiceProfile.embedding)
  } catch {
    return 'labellingFailed'
  }
}

export async function startSpeakerLabeller(
  options: LabellerOptions
): Promise<SpeakerLabeller> {
  let trackerOrIssue = await startTracker(options)

  return {
    async findRuns(utterance) {
      if (typeof trackerOrIssue !== 'string') {
        try {
          return await trackerOrIssue.findRuns(utterance)
        } catch {
          trackerOrIssue = 'labellingFailed'
        }
      }
      const { startSample, endSample } = utterance
      return [{ startSample, endSample, turn: UNKNOWN_TURN }]
    },
    getLabelIssue: () =>
      typeof trackerOrIssue === 'string' ? trackerOrIssue : null,
  }
}
