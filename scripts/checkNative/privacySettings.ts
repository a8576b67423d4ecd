import { readCode, type ProjectFiles } from './projectFiles'

interface RequiredSetting {
  filePath: string
  /** What the setting guarantees. */
  purpose: string
  pattern: RegExp
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const ANDROID_XML = 'android/app/src/main/res/xml'
const ANDROID_CODE = 'android/app/src/main/java/app/shinroku'
const AUDIO_ANDROID = 'node_modules/react-native-audio-api/android/src/main'
const SHERPA_RECOGNIZER =
  'node_modules/@siteed/sherpa-onnx.rn/android/src/main/kotlin/net/siteed/sherpaonnx/handlers/ASRHandler.kt'

// prettier-ignore
const SETTING_ROWS: [filePath: string, purpose: string, pattern: RegExp][] = [
  ['node_modules/llama.rn/cpp/rn-llama.cpp', 'the patch that stops prompt logging', /void log\([^)]*\)\s*\{\s*return;/],
  ['node_modules/llama.rn/cpp/common/log.cpp', 'the patch that stops output logging', /void common_log_add\([^)]*\) \{\s*return;/],
  ['ios/Podfile', 'the source build of llama.rn', /ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'/],
  ['android/gradle.properties', 'the source build of llama.rn', /^rnllamaBuildFromSource=true$/m],
  [`${AUDIO_ANDROID}/cpp/audioapi/android/core/AndroidAudioRecorder.cpp`, 'the patch that selects the microphone', /setDeviceId\(inputDeviceId/],
  [`${AUDIO_ANDROID}/java/com/swmansion/audioapi/AudioAPIModule.kt`, 'the patch that selects the microphone', /setInputDeviceId\(deviceId\?/],
  [MANIFEST, 'the backup opt-out', /android:allowBackup="false"/],
  [MANIFEST, 'the data extraction rules', /android:dataExtractionRules="@xml\/data_extraction_rules"/],
  [MANIFEST, 'the network security configuration', /android:networkSecurityConfig="@xml\/network_security_config"/],
  [MANIFEST, 'the microphone foreground service', /android:foregroundServiceType="microphone"/],
  [`${ANDROID_XML}/data_extraction_rules.xml`, 'the cloud backup exclusion', /<cloud-backup>\s*<exclude domain="root"/],
  [`${ANDROID_XML}/data_extraction_rules.xml`, 'the device transfer exclusion', /<device-transfer>\s*<exclude domain="root"/],
  [`${ANDROID_XML}/network_security_config.xml`, 'the refusal of cleartext', /<base-config cleartextTrafficPermitted="false"/],
  ['android/app/build.gradle', 'the install referrer exclusion', /exclude group: "com\.android\.installreferrer"/],
  [`${ANDROID_CODE}/MainActivity.kt`, 'FLAG_SECURE', /addFlags\(WindowManager\.LayoutParams\.FLAG_SECURE\)/],
  [`${ANDROID_CODE}/modules/HttpPostModule.kt`, 'the refusal of redirects', /\.followRedirects\(false\)/],
  [`${ANDROID_CODE}/modules/LocalClipboardModule.kt`, 'the sensitive clip flag', /putBoolean\(IS_SENSITIVE_EXTRA, true\)/],
  [`${ANDROID_CODE}/modules/SystemSpeechModule.kt`, 'the on-device recogniser', /createOnDeviceSpeechRecognizer\(/],
  ['ios/Shinroku/AppDelegate.swift', 'the empty URL cache', /URLCache\(memoryCapacity: 0, diskCapacity: 0/],
  ['ios/Shinroku/SceneDelegate.swift', 'the app switcher cover', /sceneWillResignActive[^]*addSubview\(coverView\)/],
  ['ios/Shinroku/Info.plist', 'the scene delegate', /\.SceneDelegate</],
  ['ios/Shinroku/Info.plist', 'App Transport Security', /NSAllowsArbitraryLoads<\/key>\s*<false\/>/],
  ['ios/Shinroku/Info.plist', 'the audio background mode', /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</],
  ['ios/Shinroku/PrivacyInfo.xcprivacy', 'the no-tracking declaration', /NSPrivacyTracking<\/key>\s*<false\/>/],
  ['ios/Shinroku/Modules/HttpReplyReader.swift', 'the refusal of redirects', /willPerformHTTPRedirection[^{]*\{\s*completionHandler\(nil\)/],
  ['ios/Shinroku/Modules/LocalClipboardModule.swift', 'the local-only clipboard option', /\.localOnly: true/],
]

export const REQUIRED_SETTINGS: RequiredSetting[] = SETTING_ROWS.map(
  ([filePath, purpose, pattern]) => ({ filePath, purpose, pattern })
)

/** Matches `Log.i(TAG, "… ${result?.text}")` and `Log.i(TAG, "… '$fullText'")`. */
const TRANSCRIPT_LOG_PATTERN = /Log\.\w\(.*\$\{?[\w?.]*[tT]ext[}'"]/

function checkTranscriptLogging(files: ProjectFiles): string[] {
  if (!files.hasFile(SHERPA_RECOGNIZER)) {
    return [`${SHERPA_RECOGNIZER} is missing; find where it logs transcripts`]
  }
  return TRANSCRIPT_LOG_PATTERN.test(readCode(files, SHERPA_RECOGNIZER))
    ? [`${SHERPA_RECOGNIZER} logs the transcript`]
    : []
}

/** Reads the installed libraries, so a patch that did not apply is reported too. */
export function checkPrivacySettings(files: ProjectFiles): string[] {
  const missingSettings = REQUIRED_SETTINGS.filter(
    ({ filePath, pattern }) => !pattern.test(readCode(files, filePath))
  )
  return [
    ...missingSettings.map(
      ({ filePath, purpose }) => `${filePath} lacks ${purpose}`
    ),
    ...checkTranscriptLogging(files),
  ]
}
