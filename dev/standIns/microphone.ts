import type { Microphone, MicrophoneListener } from '@/services/microphone'
import { AppError } from '@/types/appError'
import { createPermissionStandIn, type PermissionStandIn } from './permission'

export const MICROPHONE_BUFFER_SAMPLE_COUNT = 1600

export interface MicrophoneStandIn extends Microphone, PermissionStandIn {
  isBluetoothConnected: boolean
  isStarted(): boolean
  /** Delivers `samples` at once, in 100 ms buffers, while the microphone is started. */
  emitSamples(samples: Float32Array): void
  /** Acts as a phone call does: no samples arrive until the next `start`. */
  interrupt(): void
}

export function createMicrophoneStandIn(): MicrophoneStandIn {
  let listener: MicrophoneListener | null = null
  let isInterrupted = false

  const microphone: MicrophoneStandIn = {
    ...createPermissionStandIn(),
    isBluetoothConnected: false,
    isStarted: () => listener !== null,

    async start(nextListener) {
      if (listener !== null) {
        throw new AppError(
          'microphoneBusy',
          'The microphone is already started'
        )
      }
      listener = nextListener
      isInterrupted = false
      if (microphone.isBluetoothConnected) listener.onBluetoothDetected()
    },

    async stop() {
      listener = null
    },

    emitSamples(samples) {
      if (isInterrupted) return
      for (
        let offset = 0;
        offset < samples.length;
        offset += MICROPHONE_BUFFER_SAMPLE_COUNT
      ) {
        listener?.onSamples(
          samples.slice(offset, offset + MICROPHONE_BUFFER_SAMPLE_COUNT)
        )
      }
    },

    interrupt() {
      isInterrupted = true
      listener?.onInterruption()
    },
  }
  return microphone
}
