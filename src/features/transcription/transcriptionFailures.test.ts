import { describe, expect, it, vi } from 'vitest'
import { AppError } from '@/types/appError'
import { speechEngineSchema } from '@/types/settings'
import { createScriptedSpeech } from '../../../dev/standIns/scriptedSpeech'
import {
  buildSessionOptions,
  createNoise,
  createSilence,
  formatSegments,
  SPEECH_MODELS,
  synthesizeScript,
  transcribeSamples,
} from '../../../test/builders/scriptedTranscription'
import {
  startTranscriptionSession,
  type TranscriptionResult,
} from './transcriptionSession'

const QUESTION = synthesizeScript([[0, 'Where does it hurt?', 1000]])
const ANSWER = synthesizeScript([[1, 'In my left knee.', 1000]])
const VISIT = Float32Array.from([...QUESTION, ...ANSWER])
const NO_MODELS = {
  ...SPEECH_MODELS,
  voiceActivity: null,
  recognizer: null,
  speaker: null,
}
const LIBRARY_ERROR = new Error('Cannot decode "my left knee"')

function expectUnlabelled(result: TranscriptionResult, expectedIssue: string) {
  expect(result.labelIssue).toBe(expectedIssue)
  expect(formatSegments(result.segments)).toEqual([
    'unknown: Where does it hurt?',
    'unknown: In my left knee.',
  ])
}

describe.each(speechEngineSchema.options)(
  'the %s engine gives no labels',
  (speechEngine) => {
    it.each([
      ['with no voiceprint', { voiceProfile: null }, 'noVoiceprint'],
      [
        'with a voiceprint of another model',
        {
          readyModels: { ...SPEECH_MODELS, speaker: { id: 'other', path: '' } },
        },
        'noVoiceprint',
      ],
      [
        'with no speaker model',
        { readyModels: { ...SPEECH_MODELS, speaker: null } },
        'speakerModelMissing',
      ],
    ])('%s', async (_name, overrides, expectedIssue) => {
      const result = await transcribeSamples(VISIT, {
        speechEngine,
        ...overrides,
      })

      expectUnlabelled(result, expectedIssue)
    })

    it('when the speaker model does not load', async () => {
      const services = createScriptedSpeech()
      vi.spyOn(services.speakerEmbedder, 'load').mockRejectedValue(
        LIBRARY_ERROR
      )

      expectUnlabelled(
        await transcribeSamples(VISIT, { speechEngine, services }),
        'labellingFailed'
      )
    })

    it.each([
      ['not finite', new Float32Array(192).fill(NaN)],
      ['of another dimension', new Float32Array(8).fill(1)],
    ])('when an embedding is %s', async (_name, embedding) => {
      const services = createScriptedSpeech()
      vi.spyOn(services.speakerEmbedder, 'computeEmbedding').mockResolvedValue(
        embedding
      )

      expectUnlabelled(
        await transcribeSamples(VISIT, { speechEngine, services }),
        'labellingFailed'
      )
    })

    it('to earlier segments either, when labelling fails partway', async () => {
      const services = createScriptedSpeech()
      const session = await startTranscriptionSession(
        await buildSessionOptions({ speechEngine, services })
      )
      await session.append(QUESTION)
      vi.spyOn(services.speakerEmbedder, 'computeEmbedding').mockRejectedValue(
        LIBRARY_ERROR
      )

      await session.append(ANSWER)

      expectUnlabelled(await session.finish(), 'labellingFailed')
    })
  }
)

describe('the system engine', () => {
  const speechEngine = 'system'

  it('transcribes with no downloaded model', async () => {
    const result = await transcribeSamples(VISIT, {
      speechEngine,
      readyModels: NO_MODELS,
    })

    expectUnlabelled(result, 'speakerModelMissing')
  })

  it.each(['load', 'acceptSamples'] as const)(
    'transcribes when the detector fails in %s',
    async (method) => {
      const services = createScriptedSpeech()
      vi.spyOn(services.voiceActivityDetector, method).mockRejectedValue(
        LIBRARY_ERROR
      )

      expectUnlabelled(
        await transcribeSamples(VISIT, { speechEngine, services }),
        'labellingFailed'
      )
    }
  )

  it.each([
    ['speech that gave no text', VISIT.map((sample) => sample * 0.1), true],
    ['silence', createSilence(3000), false],
    ['steady noise', createNoise(3000, 0.1), false],
  ])(
    'judges %s by its level with no model',
    async (_name, samples, hasSpeech) => {
      const result = await transcribeSamples(samples, {
        speechEngine,
        readyModels: NO_MODELS,
      })

      expect(result).toMatchObject({ segments: [], hasSpeech })
    }
  )

  it('rejects when it is unavailable', async () => {
    const services = createScriptedSpeech()
    services.systemSpeechEngine.setStatus('unavailable')

    await expect(
      transcribeSamples(VISIT, { speechEngine, services })
    ).rejects.toMatchObject({
      code: 'systemSpeechUnavailable',
    })
  })
})

describe('the downloadable engine', () => {
  it('rejects with no recognition model', async () => {
    const readyModels = { ...SPEECH_MODELS, recognizer: null }

    await expect(
      transcribeSamples(VISIT, { readyModels })
    ).rejects.toMatchObject({
      code: 'speechModelMissing',
    })
  })

  it('reports speech for which it got only punctuation', async () => {
    const services = createScriptedSpeech()
    vi.spyOn(services.speechRecognizer, 'recognize').mockResolvedValue('。')

    const result = await transcribeSamples(VISIT, { services })

    expect(result).toMatchObject({ segments: [], hasSpeech: true })
  })

  it('recognises a run again, without its silence, when it got no text', async () => {
    const services = createScriptedSpeech()
    const recognize = vi
      .spyOn(services.speechRecognizer, 'recognize')
      .mockResolvedValueOnce('')

    const { segments } = await transcribeSamples(QUESTION, { services })

    const [firstLength = 0, secondLength] = recognize.mock.calls.map(
      ([samples]) => samples.length
    )
    expect(formatSegments(segments)).toEqual(['clinician: Where does it hurt?'])
    expect(secondLength).toBeLessThan(firstLength)
  })

  it("replaces a library's error, which can quote the visit", async () => {
    const services = createScriptedSpeech()
    vi.spyOn(services.speechRecognizer, 'recognize').mockRejectedValue(
      LIBRARY_ERROR
    )

    await expect(transcribeSamples(VISIT, { services })).rejects.toEqual(
      new AppError('transcriptionFailed', 'A speech engine call failed')
    )
  })

  it('never finishes with a partial transcript after a failure', async () => {
    const services = createScriptedSpeech()
    vi.spyOn(services.speechRecognizer, 'recognize').mockRejectedValueOnce(
      LIBRARY_ERROR
    )
    const session = await startTranscriptionSession(
      await buildSessionOptions({ services })
    )

    await Promise.allSettled([session.append(QUESTION), session.append(ANSWER)])

    await expect(session.finish()).rejects.toMatchObject({
      code: 'transcriptionFailed',
    })
  })
})
