import { expect, it, vi } from 'vitest'
import { webCodec } from '../../dev/standIns/cipher'
import { createSystemSpeechEngine } from './systemSpeechEngine'

function setUp() {
  const update = {
    finalTexts: [
      { startMs: 0, endMs: 300, text: ' cough,' },
      { startMs: 300, endMs: 400, text: ' ' },
    ],
    partialText: ' and a',
  }
  const speech = {
    getStatus: vi.fn(),
    installAssets: vi.fn(),
    startSession: vi.fn(),
    appendAudio: vi.fn().mockResolvedValue(update),
    finishSession: vi.fn().mockResolvedValue(update),
    cancelSession: vi.fn(),
  }
  return { speech, engine: createSystemSpeechEngine(speech, webCodec) }
}

it('sends clipped 16-bit little-endian PCM', async () => {
  const { speech, engine } = setUp()

  await engine.appendSamples(Float32Array.of(0, 0.5, 2))

  const pcm = Buffer.from(speech.appendAudio.mock.lastCall?.[0], 'base64')
  expect([0, 2, 4].map((offset) => pcm.readInt16LE(offset))).toEqual([
    0, 16384, 32767,
  ])
})

it('trims words and drops blank ones', async () => {
  expect(await setUp().engine.appendSamples(new Float32Array(1))).toEqual({
    finalTexts: [{ startMs: 0, endMs: 300, text: 'cough,' }],
    partialText: 'and a',
  })
})

it('reports a language that cannot be recognised on the device', async () => {
  const { speech, engine } = setUp()
  speech.startSession.mockRejectedValue({ code: 'unavailable' })

  await expect(engine.startSession('ja')).rejects.toMatchObject({
    code: 'systemSpeechUnavailable',
  })
  expect(speech.startSession).toHaveBeenCalledWith('ja-JP')
})

it('fails the transcription when the recogniser ended early', async () => {
  const { speech, engine } = setUp()
  speech.finishSession.mockRejectedValue({ code: 'sessionEnded' })

  await expect(engine.finishSession()).rejects.toMatchObject({
    code: 'transcriptionFailed',
  })
})
