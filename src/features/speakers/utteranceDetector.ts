import type {
  SampleRange,
  VoiceActivityDetector,
  VoiceActivityOptions,
} from '@/services/speech'
import { convertMsToSamples } from '@/types/audio'
import type { ModelFile } from '@/types/readyModels'
import {
  concatenateSamples,
  getSampleCount,
  sliceClip,
  type AudioClip,
} from './audioClip'
import { findLongestPause } from './pauses'

export const VOICE_ACTIVITY_OPTIONS: VoiceActivityOptions = {
  threshold: 0.35,
  minSilenceSec: 0.5,
  minSpeechSec: 0.1,
  // Above this the detector only becomes stricter; `MAX_UTTERANCE` is the real limit.
  maxSpeechSec: 45,
}

// Durations in samples.
/** The detector's ranges clip soft onsets and endings, which the recogniser needs. */
const PADDING = convertMsToSamples(300)
/** Covers the padding and the detector's delay in reporting speech. */
const SILENCE_HISTORY = convertMsToSamples(700)
/** Bounds the audio in memory, the delay of live text and the work left at Stop. */
const MAX_UTTERANCE = convertMsToSamples(10_000)
const MIN_CUT_UTTERANCE = convertMsToSamples(4000)
const FLUSH_SILENCE = convertMsToSamples(100)
const MAX_FLUSH_COUNT = 20

/** A stretch of speech with its padding. It can hold several speakers. */
export interface Utterance extends AudioClip {
  /** The part without the padding. */
  speechRange: SampleRange
  /** Whether a cut, rather than silence, separates it from the previous utterance. */
  isContinuation: boolean
}

export interface UtteranceDetector {
  /** Takes at most about 100 ms, because the detector decides once for each call. */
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

  let parts: Float32Array[] = []
  const pending: SampleRange = { startSample: 0, endSample: 0 }
  let isSpeechInProgress = false
  let isContinuation = false

  function getPendingClip(): AudioClip {
    const samples = concatenateSamples(parts)
    parts = [samples]
    return { ...pending, samples }
  }

  function discardBefore(startSample: number): void {
    const clip = sliceClip(getPendingClip(), { ...pending, startSample })
    parts = [clip.samples]
    pending.startSample = clip.startSample
  }

  function takeUtterance(range: SampleRange, isCut: boolean): Utterance[] {
    const pendingClip = getPendingClip()
    const { samples, ...speechRange } = sliceClip(pendingClip, range)
    const clip = sliceClip(pendingClip, {
      startSample: speechRange.startSample - PADDING,
      endSample: speechRange.endSample + (isCut ? 0 : PADDING),
    })
    const utterance = { ...clip, speechRange, isContinuation }
    isContinuation = isCut
    if (samples.length === 0) return []
    discardBefore(clip.endSample)
    return [utterance]
  }

  function cutUtterance(): Utterance[] {
    const endSample = findLongestPause(
      sliceClip(getPendingClip(), {
        ...pending,
        startSample: pending.startSample + MIN_CUT_UTTERANCE,
      })
    )
    const startSample = pending.startSample + (isContinuation ? 0 : PADDING)
    return takeUtterance({ startSample, endSample }, true)
  }

  async function detectUtterances(samples: Float32Array): Promise<Utterance[]> {
    const activity = await detector.acceptSamples(samples)
    isSpeechInProgress = activity.isSpeechInProgress
    return activity.completedRanges.flatMap((range) =>
      takeUtterance(range, false)
    )
  }

  return {
    async append(samples) {
      parts.push(samples.slice())
      pending.endSample += samples.length
      const utterances = await detectUtterances(samples)
      if (!isSpeechInProgress) {
        discardBefore(pending.endSample - SILENCE_HISTORY)
      } else if (getSampleCount(pending) >= MAX_UTTERANCE) {
        utterances.push(...cutUtterance())
      }
      return utterances
    },
    async finish() {
      const utterances: Utterance[] = []
      const silence = new Float32Array(FLUSH_SILENCE)
      for (let count = 0; count < MAX_FLUSH_COUNT; count++) {
        utterances.push(...(await detectUtterances(silence)))
        if (!isSpeechInProgress) break
      }
      if (isSpeechInProgress) utterances.push(...takeUtterance(pending, false))
      discardBefore(pending.endSample)
      return utterances
    },
    getCompletedSample: () => pending.startSample,
  }
}
