import type {
  AudioDevicesInfo,
  AudioFocusType,
  PermissionStatus,
  SessionOptions,
} from 'react-native-audio-api'

/** The library reports most failures by resolving `error`, without rejecting. */
export interface AudioResult {
  status: 'success' | 'error'
}

export interface AudioReadyEvent {
  buffer: { getChannelData(channelIndex: number): Float32Array }
  numFrames: number
}

/** The part of react-native-audio-api's `AudioRecorder` that the adapter uses. */
export interface RecorderLibrary {
  onAudioReady(
    options: { sampleRate: number; bufferLength: number; channelCount: number },
    listener: (event: AudioReadyEvent) => void
  ): AudioResult
  clearOnAudioReady(): void
  onError(listener: () => void): void
  clearOnError(): void
  start(): Promise<AudioResult>
  stop(): Promise<AudioResult>
}

/** The part of react-native-audio-api's `AudioManager` that the adapter uses. */
export interface AudioManagerLibrary {
  setAudioSessionOptions(options: SessionOptions): void
  setAudioSessionActivity(isActive: boolean): Promise<void>
  observeAudioInterruptions(focusType: AudioFocusType | false): void
  addSystemEventListener(
    name: 'interruption',
    listener: (event: { type: 'began' | 'ended' }) => void
  ): { remove(): void }
  getDevicesInfo(): Promise<AudioDevicesInfo>
  setInputDevice(deviceId: string): Promise<void>
  checkRecordingPermissions(): Promise<PermissionStatus>
  requestRecordingPermissions(): Promise<PermissionStatus>
}
