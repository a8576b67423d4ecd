import { describe, expect, it, vi } from 'vitest'
import { createPathResolver } from '../files/paths'
import { createArchiveExtractor } from './archiveExtractor'
import { createSpeakerEmbedder } from './speakerEmbedder'
import { createSpeechRecognizer } from './speechRecognizer'
import { createVoiceActivityDetector } from './voiceActivityDetector'

const resolvePath = createPathResolver('/data')
const createSuccess = (fields = {}) =>
  vi.fn().mockResolvedValue({ success: true, ...fields })

describe('voice activity detector', () => {
  const options = {
    threshold: 0.3,
    minSilenceSec: 0.4,
    minSpeechSec: 0.1,
    maxSpeechSec: 20,
  }

  function setUp() {
    const sherpa = {
      initVad: createSuccess(),
      resetVad: createSuccess(),
      acceptVadWaveform: createSuccess({
        isSpeechDetected: true,
        segments: [{ start: 8000, duration: 16000, endTime: 1.5 }],
      }),
    }
    return { sherpa, vad: createVoiceActivityDetector(sherpa, resolvePath) }
  }

  it('sends only options that Swift can cast to Float', async () => {
    const { sherpa, vad } = setUp()

    await vad.load('models/vad.onnx', options)

    expect(sherpa.initVad).toHaveBeenCalledWith({
      modelDir: '/data/models',
      modelFile: 'vad.onnx',
      threshold: Math.fround(0.3),
      minSilenceDuration: Math.fround(0.4),
      minSpeechDuration: Math.fround(0.1),
      maxSpeechDuration: 20,
      windowSize: 512,
    })
  })

  it('creates one detector for repeated loads', async () => {
    const { sherpa, vad } = setUp()

    await vad.load('vad.onnx', options)
    await vad.load('vad.onnx', { ...options })

    expect(sherpa.initVad).toHaveBeenCalledOnce()
  })

  it('reloads the earlier model after a failed load released it', async () => {
    const { sherpa, vad } = setUp()
    await vad.load('vad.onnx', options)
    sherpa.initVad.mockResolvedValueOnce({ success: false })
    await expect(vad.load('damaged.onnx', options)).rejects.toThrow()

    await vad.load('vad.onnx', options)

    expect(sherpa.initVad).toHaveBeenCalledTimes(3)
  })

  it('converts segments to sample ranges', async () => {
    const { vad } = setUp()

    expect(await vad.acceptSamples(new Float32Array(4))).toEqual({
      isSpeechInProgress: true,
      completedRanges: [{ startSample: 8000, endSample: 24000 }],
    })
  })
})

describe('speech recogniser', () => {
  const files = { modelPath: 'asr/model.onnx', tokensPath: 'asr/tokens.txt' }

  function setUp() {
    const sherpa = {
      initAsr: createSuccess(),
      recognizeFromSamples: createSuccess({ text: ' 咳が出ます ' }),
    }
    return { sherpa, recognizer: createSpeechRecognizer(sherpa, resolvePath) }
  }

  it('loads again when the language changes', async () => {
    const { sherpa, recognizer } = setUp()

    await recognizer.load(files, 'en')
    await recognizer.load(files, 'ja')

    expect(sherpa.initAsr.mock.calls).toMatchObject([
      [{ language: 'en' }],
      [{ language: 'ja' }],
    ])
  })

  it('sends samples as a plain array', async () => {
    const { sherpa, recognizer } = setUp()

    expect(await recognizer.recognize(Float32Array.of(0.5))).toBe('咳が出ます')
    expect(sherpa.recognizeFromSamples).toHaveBeenCalledWith({
      sampleRate: 16000,
      samples: [0.5],
    })
  })

  it('rejects a resolved failure, which is not an empty transcript', async () => {
    const { sherpa, recognizer } = setUp()
    sherpa.recognizeFromSamples.mockResolvedValue({ success: false })

    await expect(recognizer.recognize(new Float32Array())).rejects.toThrow(
      expect.objectContaining({ code: 'transcriptionFailed' })
    )
  })

  it("keeps the library's message out of its own error", async () => {
    const { sherpa, recognizer } = setUp()
    sherpa.recognizeFromSamples.mockRejectedValue(
      Object.assign(new Error('Mrs Tanaka'), { code: 'ERR_ASR_RECOGNIZE' })
    )

    await expect(recognizer.recognize(new Float32Array())).rejects.toThrow(
      /^recognizeFromSamples failed \(native code: ERR_ASR_RECOGNIZE\)$/
    )
  })
})

it('does not mix a turn that was too short into the next embedding', async () => {
  let stream: number[] = []
  const embedder = createSpeakerEmbedder(
    {
      initSpeakerId: createSuccess(),
      async resetSpeakerIdStream() {
        stream = []
        return { success: true }
      },
      async processSpeakerIdSamples({ samples }) {
        stream.push(...samples)
        return { success: true, samplesProcessed: samples.length }
      },
      async computeSpeakerEmbedding() {
        const success = stream.length > 1
        const embedding = success ? stream.splice(0) : []
        return { success, embedding, embeddingDim: 2, durationMs: 1 }
      },
    },
    resolvePath
  )
  await expect(embedder.computeEmbedding(Float32Array.of(9))).rejects.toThrow()

  const embedding = await embedder.computeEmbedding(Float32Array.of(1, 2))

  expect(embedding).toEqual(Float32Array.of(1, 2))
})

it.each([
  { success: false, message: 'Error extracting' },
  { success: true, message: 'Using existing files (extraction failed)' },
])('rejects an extraction that resolves "$message"', async (result) => {
  const sherpa = { extractTarBz2: createSuccess(result) }

  await expect(
    createArchiveExtractor(sherpa, resolvePath).extractTarBz2('a.tar.bz2', 'a')
  ).rejects.toMatchObject({ code: 'storageFailed' })
})
