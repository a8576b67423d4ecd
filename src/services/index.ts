import type { AppLifecycle } from './appLifecycle'
import type { Authenticator } from './authenticator'
import type { Billing } from './billing'
import type { Camera, TextRecognizer } from './camera'
import type { Cipher, Codec, SecretStore } from './cipher'
import type { Clock } from './clock'
import type {
  Clipboard,
  DeviceInfo,
  DisplayController,
  Haptics,
} from './device'
import type { DocumentPicker, ShareSheet } from './documents'
import type { ArchiveExtractor, FileSystem } from './fileSystem'
import type { LanguageModel } from './languageModel'
import type { Microphone } from './microphone'
import type { HttpClient, NetworkMonitor } from './network'
import type {
  SpeakerEmbedder,
  SpeechRecognizer,
  SystemSpeechEngine,
  VoiceActivityDetector,
} from './speech'

/** Everything that the app needs from a device. An entry point hands it in. */
export interface Services {
  appLifecycle: AppLifecycle
  archiveExtractor: ArchiveExtractor
  authenticator: Authenticator
  billing: Billing
  camera: Camera
  cipher: Cipher
  clipboard: Clipboard
  clock: Clock
  codec: Codec
  deviceInfo: DeviceInfo
  displayController: DisplayController
  documentPicker: DocumentPicker
  fileSystem: FileSystem
  haptics: Haptics
  httpClient: HttpClient
  languageModel: LanguageModel
  microphone: Microphone
  networkMonitor: NetworkMonitor
  secretStore: SecretStore
  shareSheet: ShareSheet
  speakerEmbedder: SpeakerEmbedder
  speechRecognizer: SpeechRecognizer
  systemSpeechEngine: SystemSpeechEngine
  textRecognizer: TextRecognizer
  voiceActivityDetector: VoiceActivityDetector
}
