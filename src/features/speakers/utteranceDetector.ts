import type {
  SampleRange,
  VoiceActivityDetector,
  VoiceActivityOptions,
} from '@/services/speech'
import { convertMsToSamples } from '@/types/audio'
import type { ModelFile } from '@/types/readyModels'
import { createAudioBacklog, type MeasuredClip } from './audioBacklog'
import { getSampleCount } from './audioClip'
import { FRAME_MS, FRAME_SAMPLE_COUNT, measureFrameLevels } from './frameLevels'
import { createGainControl } from './gainControl'
import { findQuietestFrame, smoothLevels } from './pauses'

const VOICE_ACTIVITY_OPTIONS: VoiceActivityOptions = {
  // Below the usual 0.5, because missed speech is lost and a false alarm is not costly.
  threshold: 0.35,
  minSilenceSec: 0.5,
  minSpeechSec: 0.1,
  // Beyond this the detector only becomes stricter; it does not have to end the range.
  maxSpeechSec: 45,
}

/** The detector decides once for each call, so every call gets this many samples. */
export const BUFFER_SAMPLE_COUNT = convertMsToSamples(100)
/** The detector's ranges clip soft onsets and endings, which the recogniser needs. */
const PADDING_SAMPLE_COUNT = convertMsToSamples(500)
/** Kept during silence: the padding, and the detector's delay in reporting speech. */
const HISTORY_SAMPLE_COUNT = convertMsToSamples(800)
/** Bounds the audio in memory, the delay of live text and the work left at Stop. */
const MAX_UTTERANCE_SAMPLE_COUNT = convertMsToSamples(10_000)
const MIN_CUT_FRAME = 4000 / FRAME_MS
/** A cut leaves at least this much, so that it never falls inside an unfinished pause. */
const MIN_REMAINDER_FRAME_COUNT = 200 / FRAME_MS
const FLUSH_BUFFER_COUNT = 10

/** A stretch of speech with its padding. It can hold several speakers. */
export interface Utterance extends MeasuredClip {
  /** Whether a cut, rather than silence, separates it from the previous utterance. */
  isContinuation: boolean
}

export interface UtteranceDetector {
  /** Takes `BUFFER_SAMPLE_COUNT` samples, or fewer on the last call. */
  append(samples: Float32Array): Promise<Utterance[]>
  /** Returns the speech that is still in progress. */
  finish(): Promise<Utterance[]>
  /** Returns the offset before which no further utterance will start. */
  getCompletedSample(): number
}

export async function startUtteranceDetector(
  detector: VoiceActivityDetector,
  model: ModelFile
): Promise<UtteranceDetector> {
  await detector.load(model.path, VOICE_ACTIVITY_OPTIONS)
  await detector.reset()
  const backlog = createAudioBacklog()
  const applyGain = createGainControl()
  let isSpeechInProgress = false
  let isContinuation = false

  function completeUtterance(range: SampleRange): Utterance[] {
    const wasCut = isContinuation
    isContinuation = false
    // After a cut inside the closing silence, none of the range is left.
    if (range.endSample <= backlog.getRange().startSample) return []
    backlog.takeUntil(range.startSample - PADDING_SAMPLE_COUNT)
    const clip = backlog.takeUntil(range.endSample + PADDING_SAMPLE_COUNT)
    // Less than a buffer holds no word, and is too short for the models.
    return clip.samples.length >= BUFFER_SAMPLE_COUNT
      ? [{ ...clip, isContinuation: wasCut }]
      : []
  }

  function cutUtterance(): Utterance {
    const levels = smoothLevels(backlog.getLevels())
    const frame = findQuietestFrame(levels, {
      startFrame: MIN_CUT_FRAME,
      endFrame: levels.length - MIN_REMAINDER_FRAME_COUNT,
    })
    const clip = backlog.takeUntil(
      backlog.getRange().startSample + frame * FRAME_SAMPLE_COUNT
    )
    const utterance = { ...clip, isContinuation }
    isContinuation = true
    return utterance
  }

  async function detectUtterances(samples: Float32Array): Promise<Utterance[]> {
    const activity = await detector.acceptSamples(samples)
    isSpeechInProgress = activity.isSpeechInProgress
    return activity.completedRanges.flatMap(completeUtterance)
  }

  return {
    async append(samples) {
      const levels = measureFrameLevels(samples)
      backlog.append(samples, levels)
      const utterances = await detectUtterances(applyGain(samples, levels))
      const range = backlog.getRange()
      if (!isSpeechInProgress) {
        backlog.takeUntil(range.endSample - HISTORY_SAMPLE_COUNT)
      } else if (getSampleCount(range) >= MAX_UTTERANCE_SAMPLE_COUNT) {
        utterances.push(cutUtterance())
      }
      return utterances
    },
    async finish() {
      // The detector has no flush; silence ends the range that is in progress.
      const utterances: Utterance[] = []
      const silence = new Float32Array(BUFFER_SAMPLE_COUNT)
      for (let count = 0; count < FLUSH_BUFFER_COUNT; count++) {
        utterances.push(...(await detectUtterances(silence)))
        if (!isSpeechInProgress) return utterances
      }
      return [...utterances, ...completeUtterance(backlog.getRange())]
    },
    getCompletedSample: () => backlog.getRange().startSample,
  }
}
