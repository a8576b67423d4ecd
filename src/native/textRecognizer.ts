import type { TextRecognizer } from '@/services/camera'
import { callNative } from './nativeError'
import type { Spec as TextRecognitionModule } from './specs/NativeTextRecognition'

export function createTextRecognizer(
  textRecognition: TextRecognitionModule
): TextRecognizer {
  return {
    async recognizeText(photo, language) {
      const lines = await callNative('unexpected', 'recognizeLines', () =>
        textRecognition.recognizeLines(photo.absolutePath, language)
      )
      return lines
        .map((line) => line.trim())
        .filter((line) => line !== '')
        .join('\n')
    },
  }
}
