import type { Microphone, MicrophoneListener } from '@/services/microphone'
import { AppError } from '@/types/appError'
import { convertMsToSamples, SAMPLE_RATE_HZ } from '@/types/audio'
import { createSerialQueue } from '@/utils/serialQueue'
import { toAppError } from '../nativeError'
import type {
  AudioManagerLibrary,
  AudioReadyEvent,
  AudioResult,
  RecorderLibrary,
} from './audioLibrary'
import { closeAudioSession, openAudioSession } from './audioSession'
import { hasBluetoothDevice } from './inputRoute'
import {
  createMicrophonePermission,
  type AndroidPermissions,
} from './microphonePermission'

const CALLBACK_OPTIONS = {
  sampleRate: SAMPLE_RATE_HZ,
  bufferLength: convertMsToSamples(100),
  channelCount: 1,
}

/** Android sends no route event and runs no background timer, so buffers pace a poll. */
const BUFFERS_PER_BLUETOOTH_CHECK = 50

interface MicrophoneLibraries {
  recorder: RecorderLibrary
  audioManager: AudioManagerLibrary
  androidPermissions: AndroidPermissions
  isAndroid: boolean
  renewBackgroundTask(): Promise<void>
}

function assertSuccess(result: AudioResult, operationName: string): void {
  if (result.status === 'error') {
    throw new AppError('microphoneFailed', `${operationName} returned an error`)
  }
}

/** For steps whose failure must not end a recording or lose its audio. */
function warnOfFailure(operationName: string): (error: unknown) => void {
  return (error) => {
    const { message } = toAppError(error, 'microphoneFailed', operationName)
    // eslint-disable-next-line no-console -- the message holds only a name and a code
    console.warn(message)
  }
}

/** Returns a function that notifies `listener` the first time it finds Bluetooth. */
function createBluetoothCheck(
  audioManager: AudioManagerLibrary,
  listener: MicrophoneListener
): () => Promise<void> {
  let isReported = false
  return async () => {
    if (isReported) return
    isReported = hasBluetoothDevice(await audioManager.getDevicesInfo())
    if (isReported) listener.onBluetoothDetected()
  }
}

export function createMicrophone({
  recorder,
  audioManager,
  androidPermissions,
  isAndroid,
  renewBackgroundTask,
}: MicrophoneLibraries): Microphone {
  const runSerially = createSerialQueue()
  let interruptionSubscription: { remove(): void } | null = null

  async function startRecorder(listener: MicrophoneListener): Promise<void> {
    const checkBluetooth = createBluetoothCheck(audioManager, listener)
    let bufferCount = 0
    const handleAudio = ({ buffer, numFrames }: AudioReadyEvent): void => {
      listener.onSamples(buffer.getChannelData(0).slice(0, numFrames))
      bufferCount += 1
      if (bufferCount % BUFFERS_PER_BLUETOOTH_CHECK === 0) {
        checkBluetooth().catch(warnOfFailure('getDevicesInfo'))
      }
    }

    await checkBluetooth()
    await openAudioSession(audioManager)
    interruptionSubscription = audioManager.addSystemEventListener(
      'interruption',
      ({ type }) => {
        if (type === 'began') listener.onInterruption()
      }
    )
    recorder.onError(() => listener.onInterruption())
    assertSuccess(
      recorder.onAudioReady(CALLBACK_OPTIONS, handleAudio),
      'onAudioReady'
    )
    assertSuccess(await recorder.start(), 'start')
  }

  async function releaseRecorder(): Promise<void> {
    interruptionSubscription?.remove()
    interruptionSubscription = null
    recorder.clearOnError()
    // The last buffer is queued behind `stop`; this native round trip lets it arrive.
    await closeAudioSession(audioManager).catch(
      warnOfFailure('closeAudioSession')
    )
    recorder.clearOnAudioReady()
  }

  async function start(listener: MicrophoneListener): Promise<void> {
    if (interruptionSubscription) {
      throw new AppError('microphoneBusy', 'The microphone is already started')
    }
    try {
      await startRecorder(listener)
    } catch (error) {
      await releaseRecorder()
      throw toAppError(error, 'microphoneFailed', 'Starting the microphone')
    }
  }

  async function stop(): Promise<void> {
    if (!interruptionSubscription) return
    // Once audio stops, iOS suspends a background app that holds no assertion.
    await renewBackgroundTask().catch(warnOfFailure('renewTask'))
    try {
      // With no file output, an error status means only that it had already stopped.
      await recorder.stop()
    } finally {
      await releaseRecorder()
    }
  }

  return {
    ...createMicrophonePermission(audioManager, androidPermissions, isAndroid),
    start: (listener) => runSerially(() => start(listener)),
    stop: () => runSerially(stop),
  }
}
