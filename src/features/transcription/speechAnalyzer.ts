import { createSoundMeter } from '@/features/speakers/soundMeter'
import {
  startSpeakerLabeller,
  type LabellerOptions,
} from '@/features/speakers/speakerLabeller'
import {
  startUtteranceDetector,
  type Utterance,
} from '@/features/speakers/utteranceDetector'
import { AppError } from '@/types/appError'
import { convertSamplesToMs } from '@/types/audio'
import type { LabelIssue } from '@/types/segment'
import type { LabelledUtterance, SpeechAnalysis } from './transcriber'

/** Low, because a recording without speech is deleted. */
const MIN_SOUND_MS = 500
const NO_ANALYSIS: SpeechAnalysis = { utterances: [], completedMs: Infinity }

/** Finds where speech is and who speaks. */
export interface SpeechAnalyzer {
  append(samples: Float32Array): Promise<SpeechAnalysis>
  finish(): Promise<SpeechAnalysis>
  hasSpeech(): boolean
  getLabelIssue(): LabelIssue | null
}

export async function startSpeechAnalyzer(
  options: LabellerOptions
): Promise<SpeechAnalyzer> {
  const { services, readyModels } = options
  if (!readyModels.voiceActivity) {
    throw new AppError('speechModelMissing', 'No voice activity model is ready')
  }
  const detector = await startUtteranceDetector(
    services.voiceActivityDetector,
    readyModels.voiceActivity
  )
  const labeller = await startSpeakerLabeller(options)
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
    getLabelIssue: labeller.getLabelIssue,
  }
}

function explainMissingAnalyzer({
  readyModels,
  voiceProfile,
}: LabellerOptions): LabelIssue {
  if (!voiceProfile) return 'noVoiceprint'
  return readyModels.voiceActivity ? 'labellingFailed' : 'speakerModelMissing'
}

/**
 * For the system engine, which needs no model. When the detector is missing or fails,
 * the transcript loses its labels, and speech is estimated from the level.
 */
export async function startOptionalSpeechAnalyzer(
  options: LabellerOptions
): Promise<SpeechAnalyzer> {
  const soundMeter = createSoundMeter()
  let analyzer = await startSpeechAnalyzer(options).catch(() => null)

  function dropAnalyzer(): SpeechAnalysis {
    analyzer = null
    return NO_ANALYSIS
  }

  return {
    async append(samples) {
      soundMeter.append(samples)
      return analyzer?.append(samples).catch(dropAnalyzer) ?? NO_ANALYSIS
    },
    finish: async () => analyzer?.finish().catch(dropAnalyzer) ?? NO_ANALYSIS,
    hasSpeech: () =>
      analyzer?.hasSpeech() ?? soundMeter.getActiveMs() >= MIN_SOUND_MS,
    getLabelIssue: () =>
      analyzer ? analyzer.getLabelIssue() : explainMissingAnalyzer(options),
  }
}
