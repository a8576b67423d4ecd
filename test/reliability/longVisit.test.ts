import v8 from 'node:v8'
import vm from 'node:vm'
import { expect, it } from 'vitest'
import { getElapsedSec } from '@/features/recording/recordingMeter'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import { startTestApp, waitUntilIdle } from '../startTestApp'

/** The test processes 86 million samples. */
const TIMEOUT_MS = 180_000

v8.setFlagsFromString('--expose-gc')
const collectGarbage = vm.runInNewContext('gc')

/** The heap and all buffers, less the audio that the in-memory file system holds as its files. */
function measureMemoryBytes({ services, storage }) {
  storage.writtenBytes.length = 0
  collectGarbage()
  collectGarbage()
  const files = [...services.fileSystem.entries.values()].filter(
    (entry) => entry instanceof Uint8Array
  )
  const { heapUsed, arrayBuffers } = process.memoryUsage()
  return (
    heapUsed +
    arrayBuffers -
    files.reduce((sum, bytes) => sum + bytes.length, 0)
  )
}

it(
  'keeps memory flat through a 90-minute visit, which stops by itself',
  async () => {
    const app = await startTestApp()
    const noteId = await app.startVisit()
    const { microphone, synthesize } = app.services
    const audioBlocks = [
      synthesize('How is the pain in your knee today?', 0),
      new Float32Array(SAMPLE_RATE_HZ),
      synthesize('It is worse on the stairs, and it wakes me at night.', 1),
      new Float32Array(21 * SAMPLE_RATE_HZ),
    ]
    const recordUntil = async (minutes) => {
      while (
        getElapsedSec(app.recorder.getState().meter) < minutes * 60 &&
        microphone.isStarted()
      ) {
        audioBlocks.forEach((samples) => microphone.emitSamples(samples))
        await waitUntilIdle()
      }
    }

    await recordUntil(10)
    const earlyBytes = measureMemoryBytes(app)
    await recordUntil(89)
    const lateBytes = measureMemoryBytes(app)
    await recordUntil(91)

    // The audio of those 79 minutes is 152 MB.
    expect(lateBytes - earlyBytes).toBeLessThan(15e6)
    expect(app.recorder.getState().autoStopReason).toBe('timeLimit')
    expect(app.getNote(noteId)).toMatchObject({
      status: 'ready',
      durationSec: 5400,
    })
  },
  TIMEOUT_MS
)
