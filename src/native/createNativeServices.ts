import SharedClipboard from '@react-native-clipboard/clipboard'
import NetInfo from '@react-native-community/netinfo'
import SherpaOnnx from '@siteed/sherpa-onnx.rn'
import { initLlama } from 'llama.rn'
import {
  AppState,
  Linking,
  PermissionsAndroid,
  Platform,
  Vibration,
} from 'react-native'
import { AudioManager, AudioRecorder } from 'react-native-audio-api'
import Biometrics from 'react-native-biometrics'
import BlobUtil from 'react-native-blob-util'
import BootSplash from 'react-native-bootsplash'
import { isPinOrFingerprintSet } from 'react-native-device-info'
import { trigger as triggerFeedback } from 'react-native-haptic-feedback'
import * as Keychain from 'react-native-keychain'
import { findBestLanguageTag } from 'react-native-localize'
import QuickCrypto from 'react-native-quick-crypto'
import type { Services } from '@/services'
import { systemClock } from '@/utils/systemClock'
import { createAppLifecycle } from './appLifecycle'
import { createAuthenticator } from './authenticator'
import { createBilling } from './billing'
import { camera } from './camera'
import { createCipher } from './cipher'
import { createClipboard } from './clipboard'
import { codec } from './codec'
import { deviceInfo } from './deviceInfo'
import { createDisplayController } from './displayController'
import { createFileServices, resolvePath } from './files/createFileServices'
import { createHaptics } from './haptics'
import { createHttpClient } from './httpClient'
import { createLanguageModel } from './llama/languageModel'
import { createMicrophone } from './microphone/microphone'
import { createNetworkMonitor } from './networkMonitor'
import { createSecretStore } from './secretStore'
import { createArchiveExtractor } from './sherpa/archiveExtractor'
import { createSpeakerEmbedder } from './sherpa/speakerEmbedder'
import { createSpeechRecognizer } from './sherpa/speechRecognizer'
import { createVoiceActivityDetector } from './sherpa/voiceActivityDetector'
import NativeBackgroundTask from './specs/NativeBackgroundTask'
import NativeBilling from './specs/NativeBilling'
import NativeDisplay from './specs/NativeDisplay'
import NativeHttpPost from './specs/NativeHttpPost'
import NativeLocalClipboard from './specs/NativeLocalClipboard'
import NativeSystemSpeech from './specs/NativeSystemSpeech'
import NativeTextRecognition from './specs/NativeTextRecognition'
import { createSystemSpeechEngine } from './systemSpeechEngine'
import { createTextRecognizer } from './textRecognizer'

/** The button is part of a system prompt, so it follows the device's language. */
function getPasscodeButtonLabel(): string {
  const isJapanese = findBestLanguageTag(['en', 'ja'])?.languageTag === 'ja'
  return isJapanese ? 'パスコードを入力' : 'Enter Passcode'
}

/** Call it once: the engines and the recorder behind these services are global. */
export function createNativeServices(): Services {
  const appLifecycle = createAppLifecycle({
    appState: AppState,
    linking: Linking,
    backgroundTask: NativeBackgroundTask,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  })

  return {
    ...createFileServices(),
    appLifecycle,
    archiveExtractor: createArchiveExtractor(SherpaOnnx, resolvePath),
    authenticator: createAuthenticator({
      Biometrics,
      isPasscodeSet: isPinOrFingerprintSet,
      passcodeButtonLabel: getPasscodeButtonLabel(),
    }),
    billing: createBilling(NativeBilling),
    camera,
    cipher: createCipher(QuickCrypto),
    clipboard: createClipboard(NativeLocalClipboard, SharedClipboard),
    clock: systemClock,
    codec,
    deviceInfo,
    displayController: createDisplayController(NativeDisplay),
    haptics: createHaptics({
      triggerFeedback,
      vibrate: () => Vibration.vibrate(),
    }),
    httpClient: createHttpClient(NativeHttpPost, BlobUtil, resolvePath),
    languageModel: createLanguageModel({
      initLlama,
      appLifecycle,
      resolvePath,
      // llama.rn's Android GPU backends cover only a few chips.
      usesGpu: Platform.OS === 'ios',
    }),
    microphone: createMicrophone({
      recorder: new AudioRecorder(),
      audioManager: AudioManager,
      androidPermissions: PermissionsAndroid,
      isAndroid: Platform.OS === 'android',
      renewBackgroundTask: () => NativeBackgroundTask.renewTask(),
    }),
    networkMonitor: createNetworkMonitor(NetInfo),
    secretStore: createSecretStore(Keychain),
    speakerEmbedder: createSpeakerEmbedder(SherpaOnnx, resolvePath),
    speechRecognizer: createSpeechRecognizer(SherpaOnnx, resolvePath),
    systemSpeechEngine: createSystemSpeechEngine(NativeSystemSpeech, codec),
    textRecognizer: createTextRecognizer(NativeTextRecognition),
    voiceActivityDetector: createVoiceActivityDetector(SherpaOnnx, resolvePath),
  }
}
