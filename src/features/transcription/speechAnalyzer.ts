import { createSoundMeter } from '@/features/speakers/soundMeter'
import type { SpeakerLabeller } from '@/features/speakers/speakerLabeller'
import type {
  Utterance,
  UtteranceDetector,
} from '@/features/speakers/utteranceDetector'
import { convertSamplesToMs } from '@/types/audio'
import type { LabelledUtterance, SpeechAnalysis } from './transcriber'

/** Low, because a recording without speech is deleted. */
const MIN_SOUND_MS = 500

/** Finds where speech is and who speaks, for either engine. */
export interface SpeechAnalyzer {
  append(samples: Float32Array): Promise<SpeechAnalysis>
  finish(): Promise<SpeechAnalysis>
  hasSpeech(): boolean
}

export function createSpeechAnalyzer(
  detector: UtteranceDetector,
  labeller: SpeakerLabeller
): SpeechAnalyzer {
  let hasSpeech = false

  async function labelUtterances(
    detectedUtterances: Utterance[]
  ): Promise<SpeechAnalysis> {
    const utterances: LabelledUtterance[] = []
    for (const utterance of detectedUtterances) {
      hasSpeech = true
      utterances.push({
        ...utterance,
        runs: await labeller.findRuns(utterance),
      })
    }
    const completedMs = convertSamplesToMs(detector.getCompletedSample())
    return { utterances, completedMs }
  }

  return {
    append: async (samples) => labelUtterances(await detector.append(samples)),
    finish: async () => labelUtterances(await detector.finish()),
    hasSpeech: () => hasSpeech,
  }
}

/** For the system engine with no downloaded model: it finds no utterances. */
export function createLevelAnalyzer(): SpeechAnalyzer {
  const soundMeter = createSoundMeter()
  const analysis: SpeechAnalysis = { utterances: [], completedMs: Infinity }
  return {
    append(samples) {
      soundMeter.append(samples)
      return Promise.resolve(analysis)
    },
    finish: () => Promise.resolve(analysis),
    hasSpeech: () => soundMeter.getActiveMs() >= MIN_SOUND_MS,
  }
}
