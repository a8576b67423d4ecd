import { TurboModuleRegistry, type TurboModule } from 'react-native'

export type SpeechWord = {
  startMs: number
  endMs: number
  text: string
}

export type SpeechUpdate = {
  finalTexts: SpeechWord[]
  partialText: string
}

/** `SpeechAnalyzer` from iOS 26, and the on-device `SpeechRecognizer` from Android 14. */
export interface Spec extends TurboModule {
  getStatus(
    localeTag: string
  ): Promise<'available' | 'assetsMissing' | 'unavailable'>
  installAssets(localeTag: string): Promise<void>
  /** Cancels any earlier session. */
  startSession(localeTag: string): Promise<void>
  /** `pcmBase64` is 16 kHz mono, signed 16-bit, little-endian. */
  appendAudio(pcmBase64: string): Promise<SpeechUpdate>
  finishSession(): Promise<SpeechUpdate>
  cancelSession(): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSystemSpeech')
