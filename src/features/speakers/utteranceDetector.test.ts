import { expect, it } from 'vitest'
import type { VoiceActivityDetector } from '@/services/speech'
import { convertMsToSamples } from '@/types/audio'
import { createScriptedSpeechDetector } from '../../../dev/standIns/scriptedSpeechDetector'
import {
  createNoise,
  createSilence,
  SPEECH_MODELS,
  synthesizeScript,
} from '../../../test/builders/scriptedTranscription'
import { concatenateSamples, splitSamples } from './audioClip'
import {
  BUFFER_SAMPLE_COUNT,
  startUtteranceDetector,
  type Utterance,
} from './utteranceDetector'

async function runDetector(
  samples: Float32Array,
  engine: VoiceActivityDetector = createScriptedSpeechDetector()
) {
  const detector = await startUtteranceDetector(
    engine,
    SPEECH_MODELS.voiceActivity
  )
  const utterances: Utterance[] = []
  for (const buffer of splitSamples(samples, BUFFER_SAMPLE_COUNT)) {
    utterances.push(...(await detector.append(buffer)))
  }
  const heldSampleCount = samples.length - detector.getCompletedSample()
  utterances.push(...(await detector.finish()))
  return { utterances, heldSampleCount }
}

it('pads an utterance with the silence around it', async () => {
  const speech = synthesizeScript([[0, 'Hello', 2000]])

  const { utterances } = await runDetector(
    concatenateSamples([createSilence(2000), speech])
  )

  expect(utterances).toMatchObject([
    {
      startSample: convertMsToSamples(1500),
      endSample: convertMsToSamples(2820),
    },
  ])
})

it('finds quiet speech and returns it unamplified', async () => {
  const samples = synthesizeScript([[0, 'Hello']]).map((sample) => sample / 50)

  const { utterances } = await runDetector(samples)

  expect(utterances).toHaveLength(1)
  expect(Math.max(...(utterances[0]?.samples ?? []))).toBe(Math.max(...samples))
})

it('holds under a second of audio during silence', async () => {
  const { heldSampleCount } = await runDetector(createSilence(30_000))

  expect(heldSampleCount).toBeLessThan(convertMsToSamples(1000))
})

it('cuts a range that never ends, and loses none of it', async () => {
  const samples = createNoise(35_005, 0.1)

  const { utterances, heldSampleCount } = await runDetector(samples, {
    ...createScriptedSpeechDetector(),
    acceptSamples: async () => ({
      isSpeechInProgress: true,
      completedRanges: [],
    }),
  })

  const lengths = utterances.map((utterance) => utterance.samples.length)
  expect(Math.max(heldSampleCount, ...lengths)).toBeLessThanOrEqual(
    convertMsToSamples(10_000)
  )
  expect(lengths.reduce((sum, length) => sum + length)).toBe(samples.length)
})
