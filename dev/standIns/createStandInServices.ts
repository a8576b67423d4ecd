import type { Services } from '@/services'
import { systemClock } from '@/utils/systemClock'
import { createAppLifecycleStandIn } from './appLifecycle'
import { createBillingStandIn } from './billing'
import { createCameraStandIn, createTextRecognizerStandIn } from './camera'
import { createSecretStoreStandIn, createWebCipher, webCodec } from './cipher'
import {
  createAuthenticatorStandIn,
  createClipboardStandIn,
  createDeviceInfoStandIn,
  createDisplayControllerStandIn,
  createHapticsStandIn,
  createNetworkMonitorStandIn,
} from './device'
import {
  createDocumentPickerStandIn,
  createShareSheetStandIn,
} from './documents'
import { createMemoryFileSystem } from './fileSystem'
import { createHttpClientStandIn } from './httpClient'
import { createLanguageModelStandIn } from './languageModel'
import { createMicrophoneStandIn } from './microphone'
import { createModelHost } from './modelHost'
import { createScriptedSpeech } from './scriptedSpeech'

/**
 * Returns a stand-in for every service, with its controls. A second call with the
 * same `fileSystem` and `secretStore` is the same phone after a restart.
 */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- The inferred type keeps each stand-in's controls.
export function createStandInServices(
  fileSystem = createMemoryFileSystem(),
  secretStore = createSecretStoreStandIn()
) {
  const modelHost = createModelHost(fileSystem)
  const { synthesize, ...speechEngines } = createScriptedSpeech()
  const services = {
    ...speechEngines,
    appLifecycle: createAppLifecycleStandIn(),
    archiveExtractor: modelHost.archiveExtractor,
    authenticator: createAuthenticatorStandIn(),
    billing: createBillingStandIn(),
    camera: createCameraStandIn(),
    cipher: createWebCipher(),
    clipboard: createClipboardStandIn(),
    clock: systemClock,
    codec: webCodec,
    deviceInfo: createDeviceInfoStandIn(),
    displayController: createDisplayControllerStandIn(),
    documentPicker: createDocumentPickerStandIn(),
    fileSystem,
    haptics: createHapticsStandIn(),
    httpClient: createHttpClientStandIn(modelHost),
    languageModel: createLanguageModelStandIn(),
    microphone: createMicrophoneStandIn(),
    networkMonitor: createNetworkMonitorStandIn(),
    secretStore,
    shareSheet: createShareSheetStandIn(),
    textRecognizer: createTextRecognizerStandIn(),
  } satisfies Services
  return { ...services, modelHost, synthesize }
}

export type StandInServices = ReturnType<typeof createStandInServices>
