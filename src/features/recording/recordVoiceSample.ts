import type { Microphone } from '@/services/microphone'
import { AppError } from '@/types/appError'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import {
  advanceMeter,
  EMPTY_METER,
  type RecordingMeter,
} from './recordingMeter'
import { requireMicrophonePermission } from './requireMicrophonePermission'

export const VOICE_SAMPLE_SEC = 20

interface VoiceSampleOptions {
  signal: AbortSignal
  onMeter(meter: RecordingMeter): void
}

/** Records `VOICE_SAMPLE_SEC` into memory; nothing is written to storage. */
export async function recordVoiceSample(
  microphone: Microphone,
  { signal, onMeter }: VoiceSampleOptions
): Promise<Float32Array> {
  await requireMicrophonePermission(microphone)

  const samples = new Float32Array(VOICE_SAMPLE_SEC * SAMPLE_RATE_HZ)
  let meter = EMPTY_METER
  let settle: (
    outcome: 'complete' | 'interrupted' | 'cancelled'
  ) => void = () => {}
  const outcome = new Promise<Parameters<typeof settle>[0]>((resolve) => {
    settle = resolve
  })

  await microphone.start({
    onSamples(buffer) {
      const acceptedSamples = buffer.subarray(
        0,
        samples.length - meter.sampleCount
      )
      samples.set(acceptedSamples, meter.sampleCount)
      meter = advanceMeter(meter, acceptedSamples)
      onMeter(meter)
      if (meter.sampleCount === samples.length) settle('complete')
    },
    onInterruption: () => settle('interrupted'),
    // The built-in microphone is used either way.
    onBluetoothDetected: () => {},
  })
  signal.addEventListener('abort', () => settle('cancelled'))
  const result = signal.aborted ? 'cancelled' : await outcome
  await microphone.stop()

  if (result === 'complete') return samples
  throw new AppError(
    result === 'cancelled' ? 'cancelled' : 'microphoneFailed',
    `The voice sample was ${result} after ${meter.sampleCount} samples`
  )
}
