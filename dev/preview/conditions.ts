import { z } from 'zod'
import { BILLING_BEHAVIOURS } from '../standIns/billing'

/** The first option is the default, and replaces a stored value that is no longer valid. */
function defineCondition<const Option extends string>(
  label: string,
  options: readonly [Option, ...Option[]]
): z.ZodCatch<z.ZodEnum<{ [Key in Option]: Key }>> {
  return z.enum(options).catch(options[0]).describe(label)
}

const PERMISSION_OPTIONS = ['granted', 'denied', 'undetermined'] as const

export const conditionsSchema = z.object({
  audioSource: defineCondition('Source', [
    'sample visit',
    'microphone',
    'audio file',
  ]),
  playbackSpeed: defineCondition('Playback speed', ['1×', '4×']),
  display: defineCondition('Device', ['phone', 'small phone', 'tablet']),
  deviceLanguage: defineCondition('Device language', ['browser', 'en', 'ja']),
  appStatus: defineCondition('App', ['active', 'background']),
  phoneCall: defineCondition('Phone call', ['none', 'in progress']),
  bluetooth: defineCondition('Bluetooth headset', ['none', 'connected']),
  network: defineCondition('Network', ['online', 'offline']),
  clockOffsetHours: defineCondition('Clock ahead, hours', [
    '0',
    '25',
    '73',
    '169',
  ]),
  microphonePermission: defineCondition('Microphone', PERMISSION_OPTIONS),
  cameraPermission: defineCondition('Camera', PERMISSION_OPTIONS),
  unlockMethod: defineCondition('Unlock method', [
    'face',
    'fingerprint',
    'passcode',
    'none',
  ]),
  unlockResult: defineCondition('Unlock result', [
    'success',
    'cancelled',
    'failed',
  ]),
  freeMemoryGb: defineCondition('Free memory, GB', ['3.9', '6', '2', '1']),
  freeStorageGb: defineCondition('Free storage, GB', ['41', '1', '0']),
  systemSpeech: defineCondition('System speech', [
    'available',
    'assetsMissing',
    'unavailable',
  ]),
  appStore: defineCondition('App store', BILLING_BEHAVIOURS),
  summaryServer: defineCondition('Summary server', [
    'answering',
    'refusing the key',
    'silent',
  ]),
})
export type Conditions = z.infer<typeof conditionsSchema>
export type ConditionName = keyof Conditions

export function hasRealSpeechEngines({ audioSource }: Conditions): boolean {
  return audioSource !== 'sample visit'
}
