import type { AudioManagerLibrary } from './audioLibrary'
import { findBuiltInInputId } from './inputRoute'

/** Activates recording and selects the built-in microphone, whatever is connected. */
export async function openAudioSession(
  audioManager: AudioManagerLibrary
): Promise<void> {
  audioManager.setAudioSessionOptions({
    iosCategory: 'record',
    iosMode: 'default',
    iosAllowHaptics: true,
  })
  await audioManager.setAudioSessionActivity(true)
  audioManager.observeAudioInterruptions('gainTransientExclusive')
  const inputId = findBuiltInInputId(await audioManager.getDevicesInfo())
  if (inputId !== null) await audioManager.setInputDevice(inputId)
}

export async function closeAudioSession(
  audioManager: AudioManagerLibrary
): Promise<void> {
  audioManager.observeAudioInterruptions(false)
  // The `record` category has no outputs, so it would hide a headset from the next start.
  audioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
  })
  await audioManager.setAudioSessionActivity(false)
}
