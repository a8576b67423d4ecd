import { describe, expect, it } from 'vitest'
import { AppError } from '@/types/appError'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import {
  startTestApp,
  VISIT_TURNS,
  waitUntilIdle,
} from '../../../test/startTestApp'
import { isLevelTooLow } from './audioLevel'
import { getElapsedSec, getLimitWarningMinutes } from './recordingMeter'

async function startRecording() {
  const app = await startTestApp()
  const noteId = await app.startVisit()
  return { app, noteId, getRecorder: app.recorder.getState }
}

function emitLevel(app, levelDbfs, durationSec) {
  app.services.microphone.emitSamples(
    new Float32Array(durationSec * SAMPLE_RATE_HZ).fill(10 ** (levelDbfs / 20))
  )
}

describe('the low-level rule', () => {
  it.each([
    { levelDbfs: -46, durationSec: 5, expected: true },
    { levelDbfs: -46, durationSec: 4.9, expected: false },
    { levelDbfs: -44, durationSec: 6, expected: false },
  ])(
    'is $expected after $durationSec s at $levelDbfs dBFS',
    async ({ levelDbfs, durationSec, expected }) => {
      const { app, getRecorder } = await startRecording()

      emitLevel(app, levelDbfs, durationSec)

      expect(isLevelTooLow(getRecorder().meter.quietSampleCount)).toBe(expected)
    }
  )
})

describe('the limit warning', () => {
  it.each([
    [84.9, null],
    [85, 5],
    [89.5, 1],
  ])('at %d minutes is %s', (minutes, expected) => {
    expect(
      getLimitWarningMinutes({ sampleCount: minutes * 60 * SAMPLE_RATE_HZ })
    ).toBe(expected)
  })
})

describe('starting', () => {
  it('makes one note from two quick taps', async () => {
    const app = await startTestApp()

    await Promise.all([app.startVisit(), app.startVisit()])

    expect(app.listNotes()).toHaveLength(1)
  })

  it('leaves nothing behind when the microphone fails', async () => {
    const app = await startTestApp()
    app.services.microphone.start = () =>
      Promise.reject(new AppError('microphoneFailed', 'No input'))

    await expect(app.startVisit()).rejects.toMatchObject({
      code: 'microphoneFailed',
    })

    expect(app.recorder.getState().status).toBe('idle')
    expect(app.listNoteData()).toEqual([])
  })
})

describe('a pause', () => {
  it('records nothing, and leaves a gap on the note', async () => {
    const { app, noteId, getRecorder } = await startRecording()
    await app.staySilent(2)

    await getRecorder().pauseRecording()
    await app.speak()
    app.services.clock.advance(40_000)
    await getRecorder().resumeRecording()
    await app.staySilent(1)

    expect(getElapsedSec(getRecorder().meter)).toBe(3)
    expect(app.getNote(noteId).gaps).toEqual([
      { reason: 'paused', atMs: 2000, durationSec: 40 },
    ])
  })
})

describe('a phone call', () => {
  it('pauses the recording and vibrates', async () => {
    const { app, getRecorder } = await startRecording()

    app.services.microphone.interrupt()
    await waitUntilIdle()

    expect(getRecorder().status).toBe('interrupted')
    expect(app.services.haptics.patterns.at(-1)).toBe('warning')
  })

  it('loses none of the speech on either side', async () => {
    const { app, noteId, getRecorder } = await startRecording()
    await app.speak(VISIT_TURNS.slice(0, 1))
    app.services.microphone.interrupt()

    await getRecorder().resumeRecording()
    await app.speak(VISIT_TURNS.slice(2))
    await app.stopVisit()

    expect(app.getNote(noteId).transcript.map(({ text }) => text)).toEqual([
      VISIT_TURNS[0][1],
      VISIT_TURNS[2][1],
    ])
  })

  it('shows as a gap when the visit is stopped without resuming', async () => {
    const { app, noteId } = await startRecording()
    await app.speak()
    app.services.microphone.interrupt()
    await waitUntilIdle()
    app.services.clock.advance(90_000)

    await app.stopVisit()

    expect(app.getNote(noteId).gaps).toMatchObject([
      { reason: 'interrupted', durationSec: 90 },
    ])
  })
})

describe('audio that stops arriving', () => {
  it('is reported after three seconds', async () => {
    const { app, getRecorder } = await startRecording()

    app.services.clock.advance(3000)

    expect(getRecorder().status).toBe('stalled')
  })

  it('leaves a gap when it returns', async () => {
    const { app, noteId, getRecorder } = await startRecording()
    app.services.clock.advance(8000)

    await app.staySilent(0.1)
    app.services.clock.advance(100)
    await app.staySilent(0.1)

    expect(getRecorder().status).toBe('recording')
    expect(app.getNote(noteId).gaps).toEqual([
      { reason: 'stalled', atMs: 0, durationSec: 8 },
    ])
  })

  it('leaves a gap when it has not returned by Stop', async () => {
    const { app, noteId } = await startRecording()
    await app.speak()
    app.services.clock.advance(20_000)

    await app.stopVisit()

    expect(app.getNote(noteId).gaps).toMatchObject([
      { reason: 'stalled', durationSec: 20 },
    ])
  })

  it('leaves no gap when its buffers were only delayed', async () => {
    const { app, noteId } = await startRecording()
    app.services.clock.advance(8000)

    await app.staySilent(8)
    app.services.clock.advance(100)
    await app.staySilent(0.1)

    expect(app.getNote(noteId).gaps).toEqual([])
  })
})

describe('discarding', () => {
  it('removes the visit and does not count it', async () => {
    const { app, getRecorder } = await startRecording()
    await app.speak()

    await getRecorder().discardRecording()
    await waitUntilIdle()

    expect(app.listNoteData()).toEqual([])
    expect(app.billing.getState().getRemainingNoteCount()).toBe(5)
    expect(app.services.appLifecycle.backgroundTaskCount).toBe(0)
  })
})

describe('full storage', () => {
  it('is reported while the recording goes on', async () => {
    const { app, getRecorder } = await startRecording()
    app.services.fileSystem.freeBytes = 0

    await app.speak()

    expect(getRecorder()).toMatchObject({
      status: 'recording',
      writeErrorCode: 'storageFull',
    })
  })

  it('stops being reported once the audio is written', async () => {
    const { app, getRecorder } = await startRecording()
    app.services.fileSystem.freeBytes = 0
    await app.speak()

    app.services.fileSystem.freeBytes = 1e9
    await app.staySilent(5)

    expect(getRecorder().writeErrorCode).toBeNull()
  })

  it('stops the recording after two minutes, and Retry then gives the whole note', async () => {
    const { app, noteId, getRecorder } = await startRecording()
    app.services.fileSystem.freeBytes = 0
    await app.speak()
    await app.staySilent(120)
    expect(getRecorder().autoStopReason).toBe('storage')
    expect(app.getNote(noteId).errorCode).toBe('storageFull')

    app.services.fileSystem.freeBytes = 1e9
    await app.pipeline.getState().retryNote(noteId)

    expect(app.getNote(noteId).soap.s).toContain('cough')
  })
})
