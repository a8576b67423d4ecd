import type { AudioDeviceInfo, PermissionStatus } from 'react-native-audio-api'
import type {
  AudioManagerLibrary,
  AudioReadyEvent,
  RecorderLibrary,
} from '@/native/microphone/audioLibrary'
import type { AndroidPermissions } from '@/native/microphone/microphonePermission'

function buildDevice(category: string): AudioDeviceInfo {
  return { id: `${category} id`, name: category, category }
}

/**
 * Copies react-native-audio-api 0.13.6: failures resolve, the last buffer arrives
 * after `stop`, an iOS interruption stops audio while the state stays "recording",
 * and the iOS `record` category lists no outputs.
 */
export function createFakeAudioLibrary(platform: 'ios' | 'android') {
  const builtInCategory =
    platform === 'ios' ? 'MicrophoneBuiltIn' : 'Built-in Mic'
  const interruptionListeners = new Set<(event: { type: 'began' }) => void>()
  let audioListener: ((event: AudioReadyEvent) => void) | null = null
  let errorListener: (() => void) | null = null
  let queuedEvents: (() => void)[] = []
  let category = 'playback'
  let isRecording = false
  let isEngineRunning = false

  const state = {
    inputCategories: [] as string[],
    outputCategories: [] as string[],
    selectedInputId: null as string | null,
    isSessionActive: false,
    isObservingInterruptions: false,
    isStartFailing: false,
    isDeactivationFailing: false,
    finalFrameCount: 0,
    checkedPermission: 'Undetermined' as PermissionStatus,
    requestedPermission: 'Granted' as PermissionStatus,
    androidPermissionRequests: [] as string[][],
  }

  function deliverBuffer(numFrames: number) {
    const samples = new Float32Array(1600).fill(0.25)
    audioListener?.({ buffer: { getChannelData: () => samples }, numFrames })
  }

  const recorder: RecorderLibrary = {
    onAudioReady(_options, listener) {
      audioListener = listener
      return { status: 'success' }
    },
    clearOnAudioReady: () => void (audioListener = null),
    onError: (listener) => void (errorListener = listener),
    clearOnError: () => void (errorListener = null),
    async start() {
      if (isRecording || state.isStartFailing) return { status: 'error' }
      isRecording = true
      isEngineRunning = state.isSessionActive && category === 'record'
      return { status: 'success' }
    },
    async stop() {
      if (!isRecording) return { status: 'error' }
      isRecording = isEngineRunning = false
      if (state.finalFrameCount > 0) {
        queuedEvents.push(() => deliverBuffer(state.finalFrameCount))
      }
      return { status: 'success' }
    },
  }

  const audioManager: AudioManagerLibrary = {
    setAudioSessionOptions(options) {
      if (options.iosOptions?.length) throw new Error('Unexpected iosOptions')
      category = options.iosCategory ?? ''
    },
    async setAudioSessionActivity(isActive) {
      await new Promise((resolve) => setImmediate(resolve))
      queuedEvents.forEach((deliverEvent) => deliverEvent())
      queuedEvents = []
      if (!isActive && state.isDeactivationFailing) throw new Error('isBusy')
      state.isSessionActive = isActive
    },
    observeAudioInterruptions(focusType) {
      state.isObservingInterruptions = focusType !== false
    },
    addSystemEventListener(_name, listener) {
      interruptionListeners.add(listener)
      return { remove: () => interruptionListeners.delete(listener) }
    },
    async getDevicesInfo() {
      const hasOutputs = platform === 'android' || category !== 'record'
      const hasInputs = platform === 'android' || category === 'record'
      const inputCategories = [...state.inputCategories, builtInCategory]
      return {
        availableInputs: hasInputs ? inputCategories.map(buildDevice) : [],
        availableOutputs: hasOutputs
          ? state.outputCategories.map(buildDevice)
          : [],
        currentInputs: [],
        currentOutputs: [],
      }
    },
    setInputDevice: async (id) => void (state.selectedInputId = id),
    checkRecordingPermissions: async () => state.checkedPermission,
    requestRecordingPermissions: async () => state.requestedPermission,
  }

  const androidPermissions: AndroidPermissions = {
    async requestMultiple(permissions) {
      state.androidPermissionRequests.push(permissions)
      // The declared type has every permission; the result has only the requested ones.
      return {
        'android.permission.RECORD_AUDIO':
          state.requestedPermission === 'Granted'
            ? 'granted'
            : 'never_ask_again',
        'android.permission.POST_NOTIFICATIONS': 'denied',
      } as Awaited<ReturnType<AndroidPermissions['requestMultiple']>>
    },
  }

  return {
    recorder,
    audioManager,
    androidPermissions,
    state,
    isCapturing: () => isEngineRunning,
    captureBuffers(bufferCount: number) {
      for (let index = 0; index < bufferCount && isEngineRunning; index++) {
        deliverBuffer(1600)
      }
    },
    beginCall() {
      if (platform === 'ios') isEngineRunning = state.isSessionActive = false
      if (!state.isObservingInterruptions) return
      interruptionListeners.forEach((listener) => listener({ type: 'began' }))
    },
    failStream() {
      isRecording = isEngineRunning = false
      errorListener?.()
    },
  }
}
