import type { Permission } from './permission'

export interface MicrophoneListener {
  /** Receives about 100 ms at `SAMPLE_RATE_HZ`. The listener may keep the array. */
  onSamples(samples: Float32Array): void
  /** A call or another app took the microphone. Recover with `stop`, then `start`. */
  onInterruption(): void
  /** A Bluetooth device is connected, and the built-in microphone is used instead. */
  onBluetoothDetected(): void
}

export interface Microphone extends Permission {
  /** Rejects with `microphoneBusy` when already started, or `microphoneFailed`. */
  start(listener: MicrophoneListener): Promise<void>
  /** Resolves after the last samples are delivered. Does nothing when not started. */
  stop(): Promise<void>
}
