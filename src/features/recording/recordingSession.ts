import type { Services } from '@/services'
import { getErrorCode } from '@/types/appError'
import { convertSamplesToMs, SAMPLE_RATE_HZ } from '@/types/audio'
import { createAudioFlowMonitor } from './audioFlowMonitor'
import type { RecorderSnapshot } from './recorderState'
import {
  advanceMeter,
  countSamplesUntilLimit,
  getLimitWarningMinutes,
} from './recordingMeter'
import type { Visit } from './visit'

/** Recording stops rather than hold more unwritten audio than this. */
const MAX_UNWRITTEN_SAMPLE_COUNT = 120 * SAMPLE_RATE_HZ

interface RecordingSessionOptions {
  services: Pick<Services, 'clock' | 'haptics' | 'microphone'>
  visit: Visit
  getState(): RecorderSnapshot
  setState(changes: Partial<RecorderSnapshot>): void
  onInterruption(): void
  onAutoStop(reason: 'timeLimit' | 'storage'): void
}

/** Moves one visit's audio from the microphone to the visit. Calls must not overlap. */
export interface RecordingSession {
  /** Starts the microphone, or restarts it after a pause, a call or a stall. */
  capture(): Promise<void>
  pause(reason: 'paused' | 'interrupted'): Promise<void>
  finish(): Promise<void>
  discard(): Promise<void>
}

export function createRecordingSession({
  services: { clock, haptics, microphone },
  visit,
  getState,
  setState,
  onInterruption,
  onAutoStop,
}: RecordingSessionOptions): RecordingSession {
  let isCapturing = false
  const flowMonitor = createAudioFlowMonitor(clock, {
    onGap: (gap) => void visit.addGap(gap),
    onStall() {
      haptics.trigger('warning')
      setState({ status: 'stalled' })
      void showWriteResult(visit.flush())
    },
  })

  function getRecordedMs(): number {
    return convertSamplesToMs(getState().meter.sampleCount)
  }

  function showWriteResult(write: Promise<void>): Promise<void> {
    return write.then(
      () => {
        if (getState().writeErrorCode && visit.countUnwrittenSamples() === 0) {
          setState({ writeErrorCode: null })
        }
      },
      (error: unknown) => {
        setState({ writeErrorCode: getErrorCode(error, 'storageFailed') })
        if (visit.countUnwrittenSamples() >= MAX_UNWRITTEN_SAMPLE_COUNT)
          onAutoStop('storage')
      }
    )
  }

  function onSamples(buffer: Float32Array): void {
    // A native event can still be queued when `microphone.stop` resolves.
    if (!isCapturing) return
    const { meter, status } = getState()
    const samples = buffer.subarray(0, countSamplesUntilLimit(meter))
    if (samples.length === 0) return

    flowMonitor.registerBuffer(
      getRecordedMs(),
      convertSamplesToMs(samples.length)
    )
    const nextMeter = advanceMeter(meter, samples)
    setState({
      meter: nextMeter,
      status: status === 'stalled' ? 'recording' : status,
    })
    void showWriteResult(visit.append(samples))

    if (
      getLimitWarningMinutes(meter) === null &&
      getLimitWarningMinutes(nextMeter) !== null
    ) {
      haptics.trigger('warning')
    }
    if (countSamplesUntilLimit(nextMeter) === 0) onAutoStop('timeLimit')
  }

  /** The visit must be saved even when the audio system reports an error on stopping. */
  async function stopMicrophone(): Promise<void> {
    await Promise.allSettled([microphone.stop()])
    isCapturing = false
  }

  return {
    async capture() {
      if (getState().status === 'stalled') await stopMicrophone()
      isCapturing = true
      await microphone.start({
        onSamples,
        onInterruption,
        onBluetoothDetected: () => setState({ isBluetoothConnected: true }),
      })
      flowMonitor.expectSamples()
      setState({
        status: 'recording',
        meter: { ...getState().meter, quietSampleCount: 0 },
      })
    },

    async pause(reason) {
      await stopMicrophone()
      flowMonitor.suspend(reason)
      setState({ status: reason })
      await showWriteResult(visit.flush())
    },

    async finish() {
      await stopMicrophone()
      flowMonitor.finish(getRecordedMs())
      await visit.finish()
    },

    async discard() {
      await stopMicrophone()
      flowMonitor.finish(getRecordedMs())
      await visit.discard()
    },
  }
}
