import type { CameraHandle, TextRecognizer } from '@/services/camera'
import type { Language } from '@/types/language'
import { splitLines } from '@/types/soap'

/** Takes a photo and returns its text, or `''`. The photo is deleted even on failure. */
export async function captureDocumentText(
  camera: CameraHandle,
  textRecognizer: TextRecognizer,
  language: Language
): Promise<string> {
  const photo = await camera.capturePhoto()
  try {
    const text = await textRecognizer.recognizeText(photo, language)
    return splitLines(text).join('\n')
  } finally {
    await photo.remove()
  }
}
