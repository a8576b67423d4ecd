import { TurboModuleRegistry, type TurboModule } from 'react-native'

/** Vision on iOS and Tesseract on Android. Neither uses the network. */
export interface Spec extends TurboModule {
  /** `language` is `en` or `ja`; Japanese includes Latin text. */
  recognizeLines(imagePath: string, language: string): Promise<string[]>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTextRecognition')
