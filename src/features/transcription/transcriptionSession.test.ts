import fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'
import { splitSamples } from '@/features/speakers/audioClip'
import { convertMsToSamples } from '@/types/audio'
import { speechEngineSchema } from '@/types/settings'
import { createScriptedSpeech } from '../../../dev/standIns/scriptedSpeech'
import {
  buildSessionOptions,
  createNoise,
  createSilence,
  formatSegments,
  synthesizeScript,
  transcribeSamples,
} from '../../../test/builders/scriptedTranscription'
import { joinTexts } from './joinTexts'
import {
  startTranscriptionSession,
  type TranscriptionUpdate,
} from './transcriptionSession'

const VISIT = synthesizeScript([
  [0, 'What brings you here today?', 1000],
  [1, 'I have had a cough since Monday.', 1000],
  [0, 'Let me listen to your chest.', 1000],
])
const VISIT_LINES = [
  'clinician: What brings you here today?',
  'patient: I have had a cough since Monday.',
  'clinician: Let me listen to your chest.',
]
const MONOLOGUE = Array.from({ length: 90 }, (_, index) => `word${index}`).join(
  ' '
)

describe.each(speechEngineSchema.options)('the %s engine', (speechEngine) => {
  async function collectUpdates(samples: Float32Array) {
    const updates: TranscriptionUpdate[] = []
    const onUpdate = (update: TranscriptionUpdate) => updates.push(update)
    const result = await transcribeSamples(samples, { speechEngine, onUpdate })
    return { updates, result }
  }

  it('labels each turn', async () => {
    const result = await transcribeSamples(VISIT, { speechEngine })

    expect(formatSegments(result.segments)).toEqual(VISIT_LINES)
    expect(result).toMatchObject({ hasSpeech: true, labelIssue: null })
  })

  it('gives a quick reply inside a stretch of speech to the patient', async () => {
    const samples = synthesizeScript([
      [0, 'Do you have any allergies?'],
      [1, 'No.'],
      [0, 'Then I will prescribe amoxicillin.'],
    ])

    const { segments } = await transcribeSamples(samples, { speechEngine })

    expect(formatSegments(segments)).toEqual([
      'clinician: Do you have any allergies?',
      'patient: No.',
      'clinician: Then I will prescribe amoxicillin.',
    ])
  })

  it('labels a third person as patient', async () => {
    const samples = synthesizeScript([
      [1, 'I feel fine.'],
      [0, 'Does your daughter agree?'],
      [2, 'He fell twice last week.'],
      [1, 'Only once.'],
    ])

    const { segments } = await transcribeSamples(samples, { speechEngine })

    expect(formatSegments(segments)).toEqual([
      'patient: I feel fine.',
      'clinician: Does your daughter agree?',
      'patient: He fell twice last week.',
      'patient: Only once.',
    ])
  })

  it.each([
    [0, 'clinician'],
    [1, 'patient'],
  ])('labels voice %i alone as %s', async (voiceIndex, expectedSpeaker) => {
    const samples = synthesizeScript([
      [voiceIndex, 'The wound is clean.', 1000],
      [voiceIndex, 'It does not hurt.'],
    ])

    const { segments } = await transcribeSamples(samples, { speechEngine })

    expect(segments.map(({ speaker }) => speaker)).toEqual([
      expectedSpeaker,
      expectedSpeaker,
    ])
  })

  it('adds no spaces to Japanese', async () => {
    const samples = synthesizeScript([
      [0, '血圧は140の90です。頭痛はありますか？'],
      [1, 'いいえ。'],
    ])

    const { segments } = await transcribeSamples(samples, {
      speechEngine,
      language: 'ja',
    })

    expect(formatSegments(segments)).toEqual([
      'clinician: 血圧は140の90です。頭痛はありますか？',
      'patient: いいえ。',
    ])
  })

  it('keeps every word of unbroken speech that runs up to Stop', async () => {
    const samples = synthesizeScript([[0, MONOLOGUE]])

    const { segments } = await transcribeSamples(samples, { speechEngine })

    expect(joinTexts(segments.map(({ text }) => text))).toBe(MONOLOGUE)
    expect(segments).toHaveLength(2)
  })

  it.each([
    ['no audio', createSilence(0)],
    ['silence', createSilence(3000)],
    ['steady noise', createNoise(3000, 0.02)],
  ])('finds no speech in %s', async (_name, samples) => {
    const result = await transcribeSamples(samples, { speechEngine })

    expect(result).toMatchObject({ segments: [], hasSpeech: false })
  })

  it('shows labelled segments before Stop', async () => {
    const { updates } = await collectUpdates(VISIT)

    expect(formatSegments(updates.at(-1)?.segments ?? [])).toEqual(VISIT_LINES)
  })

  it('keeps the identity of an unchanged segment', async () => {
    const { updates, result } = await collectUpdates(VISIT)

    const firstUpdate = updates.find(({ segments }) => segments.length > 0)
    expect(result.segments[0]).toBe(firstUpdate?.segments[0])
  })

  it('resumes from any update with no word lost or repeated', async () => {
    const samples = synthesizeScript([
      [1, 'It began on Monday.', 800],
      [0, MONOLOGUE.slice(0, 300)],
    ])
    const { updates, result } = await collectUpdates(samples)
    const expectedText = joinTexts(result.segments.map(({ text }) => text))
    const checkpoints = new Map(
      updates.map((update) => [update.transcribedUntilMs, update.segments])
    )

    for (const [startMs, earlierSegments] of checkpoints) {
      const { segments } = await transcribeSamples(
        samples.subarray(convertMsToSamples(startMs)),
        { speechEngine, startMs }
      )

      const texts = [...earlierSegments, ...segments].map(({ text }) => text)
      expect(joinTexts(texts)).toBe(expectedText)
      expect(segments[0]?.startMs).toBeGreaterThanOrEqual(startMs)
    }
    expect(checkpoints.size).toBeGreaterThan(1)
  })

  it('gives the same result however the audio is divided', async () => {
    const options = await buildSessionOptions({ speechEngine })
    const expectedResult = await transcribeSamples(VISIT, options)

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 200, max: 70_000 }),
        async (length) => {
          const session = await startTranscriptionSession(options)
          for (const part of splitSamples(VISIT, length))
            await session.append(part)

          expect(await session.finish()).toEqual(expectedResult)
        }
      ),
      { seed: 1, numRuns: 5 }
    )
  })

  it('stops in the middle of an append when cancelled', async () => {
    const onUpdate = vi.fn()
    const session = await startTranscriptionSession(
      await buildSessionOptions({ speechEngine, onUpdate })
    )

    const append = session.append(VISIT)
    await Promise.resolve()
    await session.cancel()

    await expect(append).rejects.toMatchObject({ code: 'cancelled' })
    expect(onUpdate).not.toHaveBeenCalled()
  })
})

describe('the system engine', () => {
  it('reports speech in progress as partial text', async () => {
    const onUpdate = vi.fn()
    const session = await startTranscriptionSession(
      await buildSessionOptions({ speechEngine: 'system', onUpdate })
    )

    await session.append(synthesizeScript([[0, 'Take a deep breath', 100]]))

    expect(onUpdate).toHaveBeenLastCalledWith({
      segments: [],
      partialText: 'Take a deep breath',
      transcribedUntilMs: 0,
    })
  })
})

describe('a long visit', () => {
  it('leaves at most 10 seconds of audio to recognise at Stop', async () => {
    const services = createScriptedSpeech()
    const session = await startTranscriptionSession(
      await buildSessionOptions({ services })
    )
    for (let count = 0; count < 3; count++) {
      await session.append(synthesizeScript([[count % 2, MONOLOGUE]]))
    }
    const recognize = vi.spyOn(services.speechRecognizer, 'recognize')

    await session.finish()

    const sampleCounts = recognize.mock.calls.map(([samples]) => samples.length)
    expect(
      sampleCounts.reduce((sum, count) => sum + count)
    ).toBeLessThanOrEqual(convertMsToSamples(10_000))
  })
})
