import type { ErrorCode } from '@/types/appError'
import { EMPTY_METER, type RecordingMeter } from './recordingMeter'

/**
 * `interrupted` is a pause that a call caused. `stalled` means that the
 * microphone is started but delivers nothing.
 */
export type RecorderStatus =
  'idle' | 'starting' | 'recording' | 'paused' | 'interrupted' | 'stalled'

export interface RecorderSnapshot {
  status: RecorderStatus
  noteId: string | null
  meter: RecordingMeter
  isBluetoothConnected: boolean
  /** Set while audio cannot be written, and is only in memory. */
  writeErrorCode: ErrorCode | null
  /** Why the last recording stopped without a tap. */
  autoStopReason: 'timeLimit' | 'storage' | null
}

export const IDLE_RECORDER: RecorderSnapshot = {
  status: 'idle',
  noteId: null,
  meter: EMPTY_METER,
  isBluetoothConnected: false,
  writeErrorCode: null,
  autoStopReason: null,
}
