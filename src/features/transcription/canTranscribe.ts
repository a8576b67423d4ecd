import type { ReadyModels } from '@/types/readyModels'
import type { SpeechEngine } from '@/types/settings'

/** Whether the downloaded models that `speechEngine` needs are ready. */
export function canTranscribe(
  speechEngine: SpeechEngine,
  readyModels: ReadyModels
): boolean {
  return (
    speechEngine === 'system' ||
    (readyModels.recognizer !== null && readyModels.voiceActivity !== null)
  )
}
