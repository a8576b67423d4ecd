import { concatenateSamples } from '@/features/speakers/audioClip'
import type { Services } from '@/services'
import { AppError } from '@/types/appError'
import type { StandInServices } from '../standIns/createStandInServices'
import { captureBrowserMicrophone, decodeAudioFile } from './browserAudio'
import { createPlayback, type Playback } from './playback'
import { getConditions, previewStore } from './previewStore'
import { synthesizeSampleVisit, synthesizeVoiceSample } from './sampleAudio'
import { readVisitLanguage } from './storedSettings'

async function loadSamples(services: StandInServices): Promise<Float32Array> {
  const { audioFile, conditions } = previewStore.getState()
  if (conditions.audioSource === 'audio file') {
    if (audioFile) return decodeAudioFile(audioFile)
    throw new AppError('microphoneFailed', 'No audio file is chosen')
  }
  const language = await readVisitLanguage(services)
  // Only a visit holds a background task; any other recording is a voice sample.
  if (services.appLifecycle.backgroundTaskCount > 0) {
    return synthesizeSampleVisit(language)
  }
  const voiceSample = synthesizeVoiceSample(language)
  return concatenateSamples([voiceSample, voiceSample, voiceSample])
}

/** Reports a headset that is connected during a recording. Returns the function that unsubscribes. */
function watchBluetooth(onConnected: () => void): () => void {
  return previewStore.subscribe(({ conditions }) => {
    if (conditions.bluetooth === 'connected') onConnected()
  })
}

/** Feeds the microphone stand-in from the audio source that the panel names. */
export function createPreviewMicrophone(
  services: StandInServices
): Pick<Services, 'microphone' | 'appLifecycle'> {
  const { appLifecycle, microphone } = services
  /** Kept while a visit is paused, so that resuming continues it. */
  let visitPlayback: Playback | null = null
  let stopSource: (() => void) | null = null
  let stopWatchingBluetooth: (() => void) | null = null

  async function startSource(): Promise<() => void> {
    const { audioSource, phoneCall } = getConditions()
    if (phoneCall === 'in progress') {
      throw new AppError('microphoneFailed', 'A phone call is in progress')
    }
    if (audioSource === 'microphone') {
      return captureBrowserMicrophone(microphone.emitSamples)
    }
    if (appLifecycle.backgroundTaskCount === 0) visitPlayback = null
    const playback =
      visitPlayback ?? createPlayback(await loadSamples(services))
    if (appLifecycle.backgroundTaskCount > 0) visitPlayback = playback
    return playback.play(microphone.emitSamples)
  }

  return {
    appLifecycle: {
      ...appLifecycle,
      async beginBackgroundTask(notification) {
        visitPlayback = null
        return appLifecycle.beginBackgroundTask(notification)
      },
    },
    microphone: {
      ...microphone,
      async start(listener) {
        await microphone.start(listener)
        try {
          stopSource = await startSource()
          stopWatchingBluetooth = watchBluetooth(listener.onBluetoothDetected)
        } catch (error) {
          await microphone.stop()
          previewStore.setState({ audioStatus: String(error) })
          throw new AppError('microphoneFailed', String(error))
        }
      },
      async stop() {
        stopWatchingBluetooth?.()
        stopSource?.()
        stopSource = null
        await microphone.stop()
      },
    },
  }
}
