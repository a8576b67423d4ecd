import type { Codec } from '@/services/cipher'
import type { SystemSpeechEngine, TimedText } from '@/services/speech'
import type { Language } from '@/types/language'
import { convertToInt16 } from '@/utils/pcm'
import { callNative } from './nativeError'
import type {
  SpeechWord,
  Spec as SystemSpeechModule,
} from './specs/NativeSystemSpeech'

const LOCALE_TAGS: Record<Language, string> = { en: 'en-US', ja: 'ja-JP' }

/** iOS attaches the space between two words to one of them. */
function trimWords(words: SpeechWord[]): TimedText[] {
  return words
    .map((word) => ({ ...word, text: word.text.trim() }))
    .filter((word) => word.text !== '')
}

export function createSystemSpeechEngine(
  speech: SystemSpeechModule,
  codec: Codec
): SystemSpeechEngine {
  return {
    getStatus: (language) => speech.getStatus(LOCALE_TAGS[language]),
    installAssets: (language) =>
      callNative('systemSpeechUnavailable', 'installAssets', () =>
        speech.installAssets(LOCALE_TAGS[language])
      ),
    startSession: (language) =>
      callNative('systemSpeechUnavailable', 'startSession', () =>
        speech.startSession(LOCALE_TAGS[language])
      ),
    async appendSamples(samples) {
      const pcmBytes = new Uint8Array(convertToInt16(samples).buffer)
      const update = await callNative(
        'transcriptionFailed',
        'appendAudio',
        () => speech.appendAudio(codec.encodeBase64(pcmBytes))
      )
      return {
        finalTexts: trimWords(update.finalTexts),
        partialText: update.partialText.trim(),
      }
    },
    async finishSession() {
      const update = await callNative(
        'transcriptionFailed',
        'finishSession',
        () => speech.finishSession()
      )
      return trimWords(update.finalTexts)
    },
    cancelSession: () => speech.cancelSession(),
  }
}
