import type { Microphone } from '@/services/microphone'
import { AppError } from '@/types/appError'

/** Requests the permission, and rejects with `microphoneDenied` unless it is granted. */
export async function requireMicrophonePermission(
  microphone: Microphone
): Promise<void> {
  if ((await microphone.requestPermission()) !== 'granted') {
    throw new AppError(
      'microphoneDenied',
      'Microphone permission is not granted'
    )
  }
}
